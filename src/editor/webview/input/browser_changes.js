import {
  isEmptyEdit,
  recordEdit,
  renderDocument,
  revealSelection,
  showEdit,
} from '../document';
import {isSameSelection, overwriteParagraphs} from '../model/selection';
import {reportState} from '../report_state';
import {state} from '../state';
import {readDomSelection, writeDomSelection} from '../view/dom_selection';
import {content, isContentFocused} from '../view/elements';
import {observeMutations, takeMutations} from '../view/mutations';
import {getViews} from '../view/paragraph_views';
import {findEditedView, readBodyEdit, readParagraphEdit} from './read_dom_edit';

/**
 * Typing inside a paragraph is left to the browser, because autocorrect,
 * dictation and IME composition break if a script does it. This module reads
 * the result back into the model.
 */

/** What browsers insert while editing, and the model does not hold. */
const FOREIGN_SELECTOR = 'span, font, img:not([data-src]), [style]:not(img)';

let expectedInput = {typingKind: null, pendingMarks: null};
let hasChangedElements = false;
let isSelectionLocked = false;

/**
 * Describes the change that the browser makes next: its Step.typingKind, and
 * the state.pendingMarks that outlast it.
 */
export function expectInput(typingKind, pendingMarks = null) {
  expectedInput = {typingKind, pendingMarks};
}

/** Reverts any move of the selection that the browser makes after this event. */
export function lockSelection() {
  isSelectionLocked = true;
}

function unlockSelection() {
  if (isSelectionLocked) {
    isSelectionLocked = false;
    writeDomSelection(state.selection);
  }
}

/** Renders again what differs from the model, unless an IME is composing in it. */
function repairDom() {
  if (state.isComposing || !hasChangedElements) {
    return;
  }
  hasChangedElements = false;
  const {paragraphs, selection} = state;
  const {index} = selection.start;
  if (state.areViewsStale) {
    renderDocument();
    revealSelection();
  } else if (getViews()[index].textElement.querySelector(FOREIGN_SELECTOR)) {
    showEdit(overwriteParagraphs(selection, [{...paragraphs[index]}]));
  }
}

function readMutations(mutations) {
  isSelectionLocked = false;
  const view = state.areViewsStale ? null : findEditedView(mutations);
  const edit = view ? readParagraphEdit(view) : readBodyEdit(state.paragraphs);
  state.areViewsStale = !view;
  hasChangedElements ||=
    !view || mutations.some(({type}) => type === 'childList');

  const isEmpty = isEmptyEdit(edit);
  if (isEmpty || recordEdit(edit, expectedInput.typingKind)) {
    state.selection = edit.selection;
    state.pendingMarks = (isEmpty ? state : expectedInput).pendingMarks;
    repairDom();
    reportState();
  } else {
    renderDocument();
    revealSelection();
  }
}

function readSelection() {
  // Without focus, the model keeps the selection that a dialog will act on.
  const isCurrent = state.isReadOnly
    ? content.hasChildNodes()
    : isContentFocused();
  const selection = isCurrent && !state.areViewsStale && readDomSelection();
  if (selection && !isSameSelection(selection, state.selection)) {
    state.selection = selection;
    state.pendingMarks = null;
    reportState();
  }
}

/** Reads changes of the text and the selection whose events are still queued. */
export function readBrowserChanges() {
  const mutations = takeMutations();
  if (mutations.length > 0) {
    readMutations(mutations);
  } else {
    unlockSelection();
    readSelection();
    repairDom();
  }
}

export function focusContent() {
  content.focus({preventScroll: true});
  writeDomSelection(state.selection);
}

export function blurContent() {
  readBrowserChanges();
  content.blur();
  state.isComposing = false;
  // WebKit goes on accepting keys while the selection is in editable text.
  window.getSelection().removeAllRanges();
}

/** Call before rendering an edit: the DOM must not change under a composition. */
export function prepareForEdit() {
  readBrowserChanges();
  if (state.isComposing) {
    // Losing focus is the only way for a page to make an IME commit its text.
    content.blur();
    state.isComposing = false;
    readBrowserChanges();
    focusContent();
  }
}

export function listenForBrowserChanges() {
  observeMutations(readMutations);
  content.addEventListener('keydown', unlockSelection);
  document.addEventListener('selectionchange', readBrowserChanges);
}
