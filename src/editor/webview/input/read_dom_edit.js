import isEqual from 'lodash/isEqual';
import {getRunsLength} from '../../../formats/html/runs';
import {repairListDepths} from '../model/list_depth';
import {
  continueFormat,
  createParagraph,
  PLAIN_FORMAT,
} from '../model/paragraphs';
import {createCaret, getEndPosition} from '../model/selection';
import {findChangedRange} from '../model/splice';
import {setDirections} from '../view/decorate_views';
import {readDomSelection} from '../view/dom_selection';
import {content} from '../view/elements';
import {findView, getViews} from '../view/paragraph_views';
import {readRuns} from '../view/read_runs';
import {setViewParagraph} from '../view/render_paragraph';
import {BLOCK_SELECTOR, walkParagraphs} from '../view/walk_paragraphs';

/** Returns the view whose inline content is all that mutations changed, or null. */
export function findEditedView(mutations) {
  // A detached target has a second record, for its removal from its parent.
  const attached = mutations.filter(({target}) => target.isConnected);
  const view = findView(attached[0]?.target);
  const isInlineChange = ({target, type}) =>
    findView(target) === view &&
    (type === 'characterData' || !target.querySelector(BLOCK_SELECTOR));
  return view && attached.every(isInlineChange) ? view : null;
}

/** Returns the Edit that the browser has made inside one paragraph. */
export function readParagraphEdit(view) {
  const index = getViews().indexOf(view);
  const paragraph = createParagraph(
    view.paragraph.format,
    readRuns(view.textElement.childNodes),
  );
  const oldDirection = view.direction;
  setViewParagraph(view, paragraph);
  if (view.direction !== oldDirection) {
    setDirections(getViews());
  }
  return {
    index,
    deleteCount: 1,
    paragraphs: [paragraph],
    selection:
      readDomSelection() ?? createCaret(index, getRunsLength(paragraph.runs)),
  };
}

/** A paragraph that the browser created continues the one above it. */
function readParagraphs(root) {
  const paragraphs = [];
  let format = PLAIN_FORMAT;
  walkParagraphs(root, (element, inlineNodes) => {
    format = findView(element)?.paragraph.format ?? continueFormat(format);
    paragraphs.push(createParagraph(format, readRuns(inlineNodes)));
  });
  return paragraphs;
}

/** Locates the caret by what follows it, which works in a DOM of any shape. */
function readCaret(paragraphs) {
  const {focusNode, focusOffset} = window.getSelection();
  const range = document.createRange();
  range.selectNodeContents(content);
  if (content.contains(focusNode)) {
    range.setStart(focusNode, focusOffset);
  }
  const following = readParagraphs(range.cloneContents());
  const {index, offset} = getEndPosition(
    paragraphs,
    Math.max(paragraphs.length - following.length, 0),
  );
  return createCaret(
    index,
    Math.max(offset - getRunsLength(following[0].runs), 0),
  );
}

/**
 * Returns the Edit that turns oldParagraphs into what the whole DOM shows. It
 * is needed when input that cannot be cancelled splits or joins paragraphs.
 */
export function readBodyEdit(oldParagraphs) {
  const paragraphs = readParagraphs(content);
  const {index, deleteCount, inserted} = findChangedRange(
    oldParagraphs,
    paragraphs,
    isEqual,
  );
  return repairListDepths(oldParagraphs, {
    index,
    deleteCount,
    paragraphs: inserted,
    selection: readCaret(paragraphs),
  });
}
