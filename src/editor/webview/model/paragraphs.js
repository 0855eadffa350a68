import {hasImage, NO_MARKS} from '../../../formats/html/paragraph';
import {mergeRuns} from '../../../formats/html/runs';

/**
 * The editor holds a body as a flat, non-empty array of immutable paragraphs.
 * A list item and a line of a code block are paragraphs too.
 *
 * @typedef {{format: Format, runs: Run[]}} Paragraph
 *
 * @typedef {object} Format
 * @property {string} kind 'text', 'codeBlock' or one of LIST_KINDS.
 * @property {number} depth 1 for an item of a top-level list, 0 outside lists.
 * @property {?string} alignment
 * @property {boolean} isQuoted
 * @property {boolean} isChecked
 * @property {boolean} startsGroup Does not continue the list or code above it.
 * @property {boolean} startsQuote Does not continue the quote above it.
 *
 * Functions in this directory use no DOM. Most take a body, `{paragraphs,
 * selection}`, and return an Edit, or null if there is nothing to change.
 *
 * @typedef {object} Edit Replaces one or more paragraphs with one or more.
 * @property {number} index
 * @property {number} deleteCount
 * @property {Paragraph[]} paragraphs
 * @property {Selection} selection The selection after the edit.
 */

const LIST_KINDS = ['bulletList', 'numberedList', 'taskList'];

export const PLAIN_FORMAT = Object.freeze({
  kind: 'text',
  depth: 0,
  alignment: null,
  isQuoted: false,
  isChecked: false,
  startsGroup: false,
  startsQuote: false,
});

export function isPlainFormat(format) {
  return format.kind === 'text' && !format.isQuoted;
}

export function changeKind(format, kind) {
  if (kind === format.kind) {
    return format;
  }
  const depth = LIST_KINDS.includes(kind) ? Math.max(format.depth, 1) : 0;
  return {...format, kind, depth, isChecked: false, startsGroup: false};
}

/** Returns the format of a new paragraph below one that has format. */
export function continueFormat(format) {
  return {...format, isChecked: false, startsGroup: false, startsQuote: false};
}

/** Code has no marks or alignment, and a paragraph with an image cannot be code. */
export function createParagraph(format = PLAIN_FORMAT, runs = []) {
  if (format.kind !== 'codeBlock') {
    return {format, runs: mergeRuns(runs)};
  }
  if (hasImage({runs})) {
    return createParagraph(changeKind(format, 'text'), runs);
  }
  return {
    format: format.alignment ? {...format, alignment: null} : format,
    runs: mergeRuns(runs.map(run => ({...run, marks: NO_MARKS}))),
  };
}

export function setFormat(paragraph, changes) {
  return createParagraph({...paragraph.format, ...changes}, paragraph.runs);
}
