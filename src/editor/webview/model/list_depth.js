import {MAX_LIST_DEPTH} from '../../../utils/limits';
import {changeKind, setFormat} from './paragraphs';
import {getSelectedParagraphs, overwriteParagraphs} from './selection';

/** An item is at most one level deeper than the item above it. */
function getMaxDepth({format}, previous) {
  const continuesBlock =
    previous?.format.isQuoted === format.isQuoted &&
    !(format.isQuoted && format.startsQuote);
  return continuesBlock
    ? Math.min(previous.format.depth + 1, MAX_LIST_DEPTH)
    : 1;
}

/** Moves the selected items and their descendants by depthChange levels. */
function shiftItems(body, depthChange) {
  const {paragraphs, selection} = body;
  const selected = getSelectedParagraphs(body);
  const minDepth = selected.reduce(
    (depth, {format}) => Math.min(depth, format.depth || Infinity),
    Infinity,
  );
  let endIndex = selection.start.index + selected.length;
  while (paragraphs[endIndex]?.format.depth > minDepth) {
    endIndex += 1;
  }

  const shifted = paragraphs
    .slice(selection.start.index, endIndex)
    .map(paragraph => {
      const {format} = paragraph;
      if (format.depth === 0) {
        return paragraph;
      }
      const depth = format.depth + depthChange;
      return setFormat(
        paragraph,
        depth === 0 ? changeKind(format, 'text') : {depth, startsGroup: false},
      );
    });
  return overwriteParagraphs(selection, shifted);
}

export function canIndent({paragraphs, selection}) {
  const {index} = selection.start;
  const {depth} = paragraphs[index].format;
  return (
    depth > 0 && depth < getMaxDepth(paragraphs[index], paragraphs[index - 1])
  );
}

export function canOutdent({paragraphs, selection}) {
  return paragraphs[selection.start.index].format.depth > 0;
}

export function indentItems(body) {
  return canIndent(body) ? shiftItems(body, 1) : null;
}

/** An item of a top-level list becomes text. */
export function outdentItems(body) {
  return canOutdent(body) ? shiftItems(body, -1) : null;
}

/** Returns edit, extended to raise the items that it leaves without a parent. */
export function repairListDepths(paragraphs, edit) {
  const repaired = [];
  // The depths that the ancestors of the next item had before the repair.
  let ancestorDepths = null;

  function repairParagraph(paragraph) {
    const previous =
      repaired[repaired.length - 1] ?? paragraphs[edit.index - 1];
    const maxDepth = getMaxDepth(paragraph, previous);
    const {depth} = paragraph.format;
    ancestorDepths ??= Array.from(
      {length: maxDepth - 1},
      (_, index) => index + 1,
    );
    ancestorDepths = ancestorDepths
      .filter(ancestorDepth => ancestorDepth < depth)
      .slice(0, maxDepth - 1);
    if (depth > 0) {
      ancestorDepths.push(depth);
    }
    return depth === ancestorDepths.length
      ? paragraph
      : setFormat(paragraph, {depth: ancestorDepths.length});
  }

  edit.paragraphs.forEach(paragraph =>
    repaired.push(repairParagraph(paragraph)),
  );
  let endIndex = edit.index + edit.deleteCount;
  while (paragraphs[endIndex]?.format.depth > 1) {
    repaired.push(repairParagraph(paragraphs[endIndex]));
    endIndex += 1;
  }
  return {...edit, deleteCount: endIndex - edit.index, paragraphs: repaired};
}

/** Returns paragraphs as a body of their own, in which every item has a parent. */
export function normalizeListDepths(paragraphs) {
  return repairListDepths([], {index: 0, deleteCount: 0, paragraphs})
    .paragraphs;
}
