import {serializeRuns} from '../../../formats/html/serialize_runs';
import {getDirection, getStoredAlignment} from '../model/alignment';
import {getGroupTag} from '../model/nesting';
import {parseInertHtml} from './elements';
import {prepareImage} from './images';

/** The number of bullet and numbering styles in editor.css. */
const MARKER_STYLE_COUNT = 3;
const TEXT_TAGS = {text: 'p', codeBlock: 'pre'};

/**
 * @typedef {object} ParagraphView
 * @property {Paragraph} paragraph
 * @property {?string} direction That of its text: 'ltr', 'rtl' or null.
 * @property {Element} textElement The p, li or pre that holds the runs.
 * @property {Element} element textElement, or the list or quote around it. Each
 *   paragraph has its own, so changing one never rebuilds its neighbours.
 */

function wrapElement(element, tag) {
  const wrapper = document.createElement(tag);
  wrapper.append(element);
  return wrapper;
}

/** Records a paragraph that the view's DOM shows already. */
export function setViewParagraph(view, paragraph) {
  view.paragraph = paragraph;
  view.direction = getDirection(paragraph);
  if (paragraph.format.alignment) {
    view.textElement.style.textAlign = getStoredAlignment(paragraph);
  }
}

/** Returns a ParagraphView. */
export function renderParagraph(paragraph) {
  const {format, runs} = paragraph;
  const inlineContent = parseInertHtml(serializeRuns(runs));
  inlineContent.querySelectorAll('img').forEach(prepareImage);

  const textElement = document.createElement(TEXT_TAGS[format.kind] ?? 'li');
  textElement.append(inlineContent);
  if (format.kind === 'taskList') {
    textElement.dataset.checked = format.isChecked;
  }

  let element = textElement;
  if (format.depth > 0) {
    element = wrapElement(element, getGroupTag(format));
    element.style.setProperty('--depth', format.depth);
    element.dataset.marker = (format.depth - 1) % MARKER_STYLE_COUNT;
  }
  if (format.isQuoted) {
    element = wrapElement(element, 'blockquote');
  }
  const view = {element, textElement};
  setViewParagraph(view, paragraph);
  return view;
}
