import {getRunsLength, sliceRuns} from '../../../formats/html/runs';

/**
 * @typedef {{index: number, offset: number}} Position In paragraph `index`.
 * @typedef {{start: Position, end: Position, isBackward: boolean}} Selection
 */

export function comparePositions(first, second) {
  return first.index - second.index || first.offset - second.offset;
}

export function createSelection(anchor, focus) {
  return comparePositions(anchor, focus) > 0
    ? {start: focus, end: anchor, isBackward: true}
    : {start: anchor, end: focus, isBackward: false};
}

export function selectOffsets(index, startOffset, endOffset) {
  return createSelection(
    {index, offset: startOffset},
    {index, offset: endOffset},
  );
}

export function createCaret(index, offset) {
  return selectOffsets(index, offset, offset);
}

export function isCaret({start, end}) {
  return comparePositions(start, end) === 0;
}

export function spansParagraphs({start, end}) {
  return start.index !== end.index;
}

export function isSameSelection(first, second) {
  return (
    comparePositions(first.start, second.start) === 0 &&
    comparePositions(first.end, second.end) === 0
  );
}

export function getEndPosition(paragraphs, index = paragraphs.length - 1) {
  return {index, offset: getRunsLength(paragraphs[index].runs)};
}

/** Returns the nearest position that exists in paragraphs. */
export function clampPosition(paragraphs, position) {
  const end = getEndPosition(
    paragraphs,
    Math.min(position.index, paragraphs.length - 1),
  );
  return comparePositions(position, end) > 0 ? end : position;
}

export function selectAll(paragraphs) {
  return createSelection({index: 0, offset: 0}, getEndPosition(paragraphs));
}

/** Selects the break between paragraph index and the one above it. */
export function selectBreakBefore(paragraphs, index) {
  return createSelection(getEndPosition(paragraphs, index - 1), {
    index,
    offset: 0,
  });
}

/** Returns the [startOffset, endOffset] that are selected in paragraph index. */
export function getSelectedOffsets({start, end}, index) {
  return [
    index === start.index ? start.offset : 0,
    index === end.index ? end.offset : Infinity,
  ];
}

/** Returns the selected part of each selected paragraph. */
export function sliceSelection({paragraphs, selection}) {
  const {start, end} = selection;
  return paragraphs
    .slice(start.index, end.index + 1)
    .map(({format, runs}, count) => ({
      format,
      runs: sliceRuns(
        runs,
        ...getSelectedOffsets(selection, start.index + count),
      ),
    }));
}

/**
 * Returns the whole paragraphs that a block format applies to. A selection that
 * ends at the start of a paragraph, as after a triple tap, excludes it.
 */
export function getSelectedParagraphs({paragraphs, selection}) {
  const {start, end} = selection;
  const excludesLast = spansParagraphs(selection) && end.offset === 0;
  return paragraphs.slice(
    start.index,
    excludesLast ? end.index : end.index + 1,
  );
}

/** Returns the edit that overwrites paragraphs from index and keeps selection. */
export function overwriteParagraphs(
  selection,
  paragraphs,
  index = selection.start.index,
) {
  return {index, deleteCount: paragraphs.length, paragraphs, selection};
}
