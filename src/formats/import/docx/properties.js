import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import {findChild, getChildValue} from './xml_elements';

const OFF_VALUES = ['0', 'false', 'off', 'none'];

function getToggle(parent, tagName) {
  const element = findChild(parent, tagName);
  return element && !OFF_VALUES.includes(element.attribs['w:val']);
}

/** Returns only the properties that a w:rPr element sets; element may be undefined. */
export function parseRunProperties(element) {
  const properties = {
    isBold: getToggle(element, 'w:b'),
    isItalic: getToggle(element, 'w:i'),
    // Pages writes a w:u that has only a colour on ordinary text.
    isUnderline: getChildValue(element, 'w:u') && getToggle(element, 'w:u'),
    isStrikethrough:
      getToggle(element, 'w:dstrike') || getToggle(element, 'w:strike'),
    verticalAlignment: getChildValue(element, 'w:vertAlign'),
  };
  return omitBy(properties, isUndefined);
}

/** Returns only the properties that a w:pPr element sets; element may be undefined. */
export function parseParagraphProperties(element) {
  const numbering = findChild(element, 'w:numPr');
  const properties = {
    alignment: getChildValue(element, 'w:jc'),
    isRightToLeft: getToggle(element, 'w:bidi'),
    numId: getChildValue(numbering, 'w:numId'),
    levelIndex: getChildValue(numbering, 'w:ilvl'),
  };
  return omitBy(properties, isUndefined);
}

/** True for the w:pPr of a drop cap, or of a paragraph whose end Track Changes removed. */
export function joinsNextParagraph(element) {
  const dropCap = findChild(element, 'w:framePr')?.attribs['w:dropCap'];
  const markProperties = findChild(element, 'w:rPr');
  return (
    ['drop', 'margin'].includes(dropCap) ||
    ['w:del', 'w:moveFrom'].some(tagName => findChild(markProperties, tagName))
  );
}
