import isUndefined from 'lodash/isUndefined';
import memoize from 'lodash/memoize';
import omitBy from 'lodash/omitBy';
import {parseParagraphProperties, parseRunProperties} from './properties';
import {findChild, getChildValue, indexElements} from './xml_elements';

/** Style names that Word, LibreOffice, pandoc and Quirelet use for each role. */
const ROLE_PATTERNS = {
  quote: /^((intense |block ?)?quote|quotations|block text)$/,
  code: /^((inline |source |html )code|code( block)?|html preformatted|preformatted text|source text|verbatim char)$/,
  link: /^(hyperlink|internet link)$/,
  pageSeparator: /^page separator$/,
};

const OUTLINE_LEVEL_COUNT = 9;
const TITLE_LEVEL = 1;
const STYLE_ID = /w:styleId="([^"]*)"/;
const DEFAULT_STYLE_TAG =
  /<w:style (?=[^<>]*w:type="paragraph")(?=[^<>]*w:default="(?:1|true|on)")[^<>]*/;

/** Title is level 1, so Heading 1, whose outline level is 0, is level 2. */
function getHeadingLevel(name, outlineLevel) {
  if (name === 'title') {
    return TITLE_LEVEL;
  }
  if (name === 'subtitle') {
    return null;
  }
  if (/^heading ?\d$/.test(name)) {
    return TITLE_LEVEL + Number(name.at(-1));
  }
  if (outlineLevel !== undefined) {
    return outlineLevel < OUTLINE_LEVEL_COUNT
      ? TITLE_LEVEL + 1 + Number(outlineLevel)
      : null;
  }
  return undefined;
}

/** Returns the properties that a style sets itself. element is undefined for a missing style. */
function getOwnProperties(styleId, element) {
  const name = (getChildValue(element, 'w:name') ?? styleId).toLowerCase();
  const paragraphProperties = findChild(element, 'w:pPr');
  const properties = {
    role: Object.keys(ROLE_PATTERNS).find(role =>
      ROLE_PATTERNS[role].test(name),
    ),
    headingLevel: getHeadingLevel(
      name,
      getChildValue(paragraphProperties, 'w:outlineLvl'),
    ),
    ...parseParagraphProperties(paragraphProperties),
    ...parseRunProperties(findChild(element, 'w:rPr')),
  };
  return omitBy(properties, isUndefined);
}

/** Returns the id of the style of paragraphs that name none. */
export function findDefaultStyleId(stylesXml) {
  return stylesXml.match(DEFAULT_STYLE_TAG)?.[0].match(STYLE_ID)?.[1];
}

/**
 * Returns getStyle(styleId), which gives a style's own and inherited properties.
 * mammoth reads only style names, so it misses italics set by Emphasis.
 */
export function createStyleResolver(stylesXml) {
  const findStyle = indexElements(stylesXml, 'w:style', STYLE_ID);

  return memoize(styleId => {
    const visitedIds = new Set();
    let style = {};
    let id = styleId;
    while (id && !visitedIds.has(id)) {
      visitedIds.add(id);
      const properties = getOwnProperties(id, findStyle(id));
      // Subtitle and Author are often based on Title, but are no titles.
      if (id !== styleId && properties.headingLevel === TITLE_LEVEL) {
        properties.headingLevel = null;
      }
      style = {...properties, ...style};
      id = getChildValue(findStyle(id), 'w:basedOn');
    }
    return style;
  });
}
