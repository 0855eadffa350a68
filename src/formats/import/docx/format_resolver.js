import memoize from 'lodash/memoize';
import {createListLevelResolver} from './numbering';
import {
  joinsNextParagraph,
  parseParagraphProperties,
  parseRunProperties,
} from './properties';
import {createStyleResolver, findDefaultStyleId} from './styles';
import {getChildValue} from './xml_elements';

const EMUS_PER_PIXEL = 9525;

const convertToPixels = emus => Math.round(emus / EMUS_PER_PIXEL) || null;

/** Returns functions that resolve the references of propertyTable to formats. */
export function createFormatResolver({styles, numbering}, propertyTable) {
  const getStyle = createStyleResolver(styles.xml);
  const defaultStyleId = findDefaultStyleId(styles.xml);
  const getListLevel = createListLevelResolver(numbering.xml);

  return {
    getParagraphFormat: memoize(reference => {
      const element = propertyTable.findElement(reference, 'w:pPr');
      const format = {
        ...getStyle(getChildValue(element, 'w:pStyle') ?? defaultStyleId),
        ...parseParagraphProperties(element),
      };
      return {
        ...format,
        listLevel: getListLevel(format.numId, format.levelIndex),
        joinsNext: joinsNextParagraph(element),
      };
    }),

    getRunFormat: memoize(reference => {
      const element = propertyTable.findElement(reference, 'w:rPr');
      return {
        style: getStyle(getChildValue(element, 'w:rStyle')),
        direct: parseRunProperties(element),
      };
    }),

    /** A VML image has its alt text in place of a reference. */
    getImageFormat(reference) {
      const extent = propertyTable.findElement(reference, 'wp:extent');
      const names = propertyTable.findElement(reference, 'wp:docPr')?.attribs;
      return {
        width: convertToPixels(extent?.attribs.cx),
        height: convertToPixels(extent?.attribs.cy),
        alt: (names ? names.descr || names.title : reference) ?? null,
      };
    },
  };
}
