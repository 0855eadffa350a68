import isUndefined from 'lodash/isUndefined';
import memoize from 'lodash/memoize';
import omitBy from 'lodash/omitBy';
import unescape from 'lodash/unescape';
import {findChild, parseElements} from './xml_elements';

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

const getValue = (element, tagName) =>
  findChild(element, tagName)?.attribs['w:val'];

function getToggle(runProperties, tagName) {
  const element = findChild(runProperties, tagName);
  return (
    element && !['0', 'false', 'off', 'none'].includes(element.attribs['w:val'])
  );
}

/** Title is level 1, so Heading 1, whose outline level is 0, is level 2. */
function getHeadingLevel(name, outlineLevel) {
  if (name === 'title') {
    return TITLE_LEVEL;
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
  const name = (getValue(element, 'w:name') ?? styleId).toLowerCase();
  const paragraphProperties = findChild(element, 'w:pPr');
  const runProperties = findChild(element, 'w:rPr');
  const properties = {
    role: Object.keys(ROLE_PATTERNS).find(role =>
      ROLE_PATTERNS[role].test(name),
    ),
    headingLevel: getHeadingLevel(
      name,
      getValue(paragraphProperties, 'w:outlineLvl'),
    ),
    alignment: getValue(paragraphProperties, 'w:jc'),
    isBold: getToggle(runProperties, 'w:b'),
    isItalic: getToggle(runProperties, 'w:i'),
    isUnderline: getToggle(runProperties, 'w:u'),
    isStrikethrough: getToggle(runProperties, 'w:strike'),
    verticalAlignment: getValue(runProperties, 'w:vertAlign'),
  };
  return omitBy(properties, isUndefined);
}

/**
 * Returns getStyle(styleId), which gives a style's own and inherited properties.
 * mammoth reads only style names, so it misses italics set by Emphasis.
 */
export function createStyleResolver(stylesXml) {
  // Most styles are unused, so each is parsed on first use.
  const xmlById = new Map(
    stylesXml
      .split('<w:style ')
      .map(xml => [unescape(xml.match(STYLE_ID)?.[1]), `<w:style ${xml}`]),
  );
  const getElement = memoize(
    id => parseElements(xmlById.get(id) ?? '', 'w:style')[0],
  );

  return memoize(styleId => {
    const visitedIds = new Set();
    let style = {};
    let id = styleId;
    while (id && !visitedIds.has(id)) {
      visitedIds.add(id);
      const properties = getOwnProperties(id, getElement(id));
      // Subtitle and Author are often based on Title, but are no titles.
      if (id !== styleId && properties.headingLevel === TITLE_LEVEL) {
        properties.headingLevel = null;
      }
      style = {...properties, ...style};
      id = getValue(getElement(id), 'w:basedOn');
    }
    return style;
  });
}
