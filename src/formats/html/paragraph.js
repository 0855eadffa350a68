/**
 * The flat form of a body that lies between parsing and serializing. Adjacent
 * paragraphs with the same quote, codeBlock or item share that element.
 *
 * @typedef {object} Paragraph
 * @property {Run[]} runs
 * @property {?string} alignment 'left', 'center', 'right' or 'justify'
 * @property {?number} headingLevel
 * @property {?object} quote
 * @property {?object} codeBlock
 * @property {?ListItem} item
 * @property {?{row: object, index: number}} cell
 *
 * @typedef {object} Run Has either text, where \n is a line break, or an image.
 * @property {object} marks Keyed by tag name: the URL for `a`, otherwise a boolean.
 * @property {string} [text]
 * @property {{src, width, height, alt}} [image]
 *
 * @typedef {object} ListItem
 * @property {*} list Identifies the list; null continues the preceding list.
 * @property {number} depth 1 for an item of a top-level list.
 * @property {boolean} isOrdered
 * @property {?boolean} isChecked null unless the item is a task.
 */
import {getTextDirection} from '../../utils/text_direction';

export const NO_MARKS = Object.freeze({});

export function getParagraphText(paragraph) {
  return paragraph.runs.map(run => run.text ?? '').join('');
}

/** Returns null for 'left' unless the text of paragraph is right-to-left. */
export function getCanonicalAlignment(paragraph, alignment) {
  const isDefault =
    alignment === 'left' &&
    getTextDirection(getParagraphText(paragraph)) !== 'rtl';
  return isDefault ? null : alignment;
}

export function hasImage(paragraph) {
  return paragraph.runs.some(run => run.image);
}

export function isBlankParagraph(paragraph) {
  return paragraph.runs.every(run => run.text?.trim() === '');
}
