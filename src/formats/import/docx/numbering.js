import {findChild, getChildValue, indexElements} from './xml_elements';

const NUM_ID = /^[^<>]*w:numId="([^"]*)"/;
const ABSTRACT_NUM_ID = /^[^<>]*w:abstractNumId="([^"]*)"/;
const LINKED_STYLE_ID = /<w:styleLink w:val="([^"<]*)"/;

function findLevelChild(element, levelIndex) {
  return element?.children.find(
    child => child.attribs?.['w:ilvl'] === levelIndex,
  );
}

/**
 * Returns getListLevel(numId, levelIndex), which describes a level of a list, or
 * gives null if it is undefined. In markerText, %1 to %9 stand for the numbers
 * of the levels.
 */
export function createListLevelResolver(numberingXml) {
  const findNum = indexElements(numberingXml, 'w:num', NUM_ID);
  const [findDefinition, findLinkedDefinition] = [
    ABSTRACT_NUM_ID,
    LINKED_STYLE_ID,
  ].map(idPattern => indexElements(numberingXml, 'w:abstractNum', idPattern));

  return function getListLevel(numId, levelIndex = '0') {
    const num = findNum(numId);
    const definitionId = getChildValue(num, 'w:abstractNumId');
    const ownDefinition = findDefinition(definitionId);
    const definition =
      findLinkedDefinition(getChildValue(ownDefinition, 'w:numStyleLink')) ??
      ownDefinition;
    const override = findLevelChild(num, levelIndex);
    const level =
      findChild(override, 'w:lvl') ?? findLevelChild(definition, levelIndex);
    if (!level) {
      return null;
    }
    return {
      numId,
      definitionId,
      isRestart: Boolean(findChild(override, 'w:startOverride')),
      depth: Number(levelIndex) + 1,
      isOrdered: getChildValue(level, 'w:numFmt') !== 'bullet',
      markerText: getChildValue(level, 'w:lvlText') ?? '%1',
    };
  };
}
