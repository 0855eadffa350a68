import range from 'lodash/range';
import {LIST_INDENT, convertToTwips} from './units';

export const NUMBERING_PART = 'word/numbering.xml';

const LEVEL_COUNT = 9;

/** Markers alternate by level, as in the editor. */
const BULLETS = ['•', '◦', '▪'];
const NUMBER_FORMATS = ['decimal', 'lowerLetter', 'lowerRoman'];

/** The index of each marker type is its abstractNumId. */
const MARKER_TYPES = ['bullet', 'number', 'task'];

function renderMarker(markerType, level) {
  switch (markerType) {
    case 'number': {
      const format = NUMBER_FORMATS[level % NUMBER_FORMATS.length];
      const text = `%${level + 1}.`;
      return `<w:numFmt w:val="${format}"/><w:lvlText w:val="${text}"/>`;
    }
    case 'task':
      // The item's checkbox stands where the marker would.
      return '<w:numFmt w:val="bullet"/><w:suff w:val="nothing"/><w:lvlText w:val="\u200B"/>';
    default: {
      const bullet = BULLETS[level % BULLETS.length];
      return `<w:numFmt w:val="bullet"/><w:lvlText w:val="${bullet}"/>`;
    }
  }
}

/** Indents an item's text by indent points, with its marker hanging before it. */
export function renderListIndent(indent) {
  const hanging = convertToTwips(LIST_INDENT * 0.75);
  return `<w:ind w:left="${convertToTwips(indent)}" w:hanging="${hanging}"/>`;
}

function renderDefinition(markerType, abstractNumId) {
  const levels = range(LEVEL_COUNT).map(
    level =>
      `<w:lvl w:ilvl="${level}"><w:start w:val="1"/>` +
      renderMarker(markerType, level) +
      '<w:lvlJc w:val="left"/>' +
      `<w:pPr>${renderListIndent((level + 1) * LIST_INDENT)}</w:pPr></w:lvl>`,
  );
  return (
    `<w:abstractNum w:abstractNumId="${abstractNumId}">` +
    `<w:multiLevelType w:val="multilevel"/>${levels.join('')}</w:abstractNum>`
  );
}

/** Collects the body's lists. Each has its own w:num, so its numbers start at 1. */
export function createNumbering() {
  const instances = [];

  return {
    /** Returns the numId of a new list. markerType is 'bullet', 'number' or 'task'. */
    addList(markerType, level) {
      const numId = instances.length + 1;
      instances.push(
        `<w:num w:numId="${numId}">` +
          `<w:abstractNumId w:val="${MARKER_TYPES.indexOf(markerType)}"/>` +
          `<w:lvlOverride w:ilvl="${level}"><w:startOverride w:val="1"/></w:lvlOverride>` +
          '</w:num>',
      );
      return numId;
    },

    renderPart: () =>
      '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>' +
      '<w:numbering xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main">' +
      MARKER_TYPES.map(renderDefinition).join('') +
      instances.join('') +
      '</w:numbering>',
  };
}
