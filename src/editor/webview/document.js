import isEqual from 'lodash/isEqual';
import {EditorEvent} from '../protocol';
import {forgetPostedEvents, postEvent} from './bridge';
import {repairCodeLines} from './model/code_lines';
import {repairListDepths} from './model/list_depth';
import {PostedBody} from './model/posted_body';
import {createCaret} from './model/selection';
import {replaceRange} from './model/splice';
import {UndoHistory} from './model/undo_history';
import {reportState} from './report_state';
import {state} from './state';
import {writeDomSelection} from './view/dom_selection';
import {content, isContentFocused, scroller} from './view/elements';
import {releaseImages} from './view/images';
import {takeMutations} from './view/mutations';
import {renderBody, renderEdit} from './view/paragraph_views';
import {parseBody} from './view/parse_body';
import {revealPosition} from './view/scrolling';

export function loadDocument({documentId, blocks, isReadOnly = false}) {
  const paragraphs = parseBody(blocks.join(''));
  Object.assign(state, {
    documentId,
    isReadOnly,
    paragraphs,
    selection: createCaret(0, 0),
    history: new UndoHistory(),
    postedBody: new PostedBody(paragraphs, blocks),
  });
  content.contentEditable = !isReadOnly;
  content.setAttribute('aria-readonly', isReadOnly);
  forgetPostedEvents();
  releaseImages();
  scroller.scrollTop = 0;
  renderDocument();
}

/** Rebuilds the whole DOM from the model, which ends any composition. */
export function renderDocument() {
  renderBody(state.paragraphs);
  takeMutations();
  state.areViewsStale = false;
  state.isComposing = false;
  setSelection(state.selection);
}

export function setSelection(selection, pendingMarks = null) {
  state.selection = selection;
  state.pendingMarks = pendingMarks;
  // Selecting in an unfocused body would focus it and open the keyboard.
  if (isContentFocused()) {
    writeDomSelection(selection);
  }
  reportState();
}

export function revealSelection() {
  const {start, end, isBackward} = state.selection;
  revealPosition(isBackward ? start : end);
}

/** Updates the model and the app. Returns false if the body would be too large. */
function commitEdit(edit) {
  const paragraphs = replaceRange(
    state.paragraphs,
    edit.index,
    edit.deleteCount,
    edit.paragraphs,
  );
  const splice = state.postedBody.applyEdit(edit, paragraphs);
  if (!splice) {
    postEvent(EditorEvent.BODY_LIMIT_REACHED);
    return false;
  }
  state.paragraphs = paragraphs;
  postEvent(EditorEvent.BLOCKS_CHANGED, {splice});
  return true;
}

function getReplacedParagraphs({index, deleteCount}) {
  return state.paragraphs.slice(index, index + deleteCount);
}

export function isEmptyEdit(edit) {
  return isEqual(edit.paragraphs, getReplacedParagraphs(edit));
}

/** Commits edit as an undo step, without rendering it. Returns false if refused. */
export function recordEdit(edit, typingKind) {
  const removed = getReplacedParagraphs(edit);
  if (!commitEdit(edit)) {
    return false;
  }
  state.history.recordStep({
    index: edit.index,
    removed,
    inserted: edit.paragraphs,
    selectionBefore: state.selection,
    selectionAfter: edit.selection,
    time: Date.now(),
    typingKind,
  });
  return true;
}

export function showEdit(edit) {
  renderEdit(edit);
  takeMutations();
  setSelection(edit.selection);
}

/** Applies an Edit, or null, as one undo step. It does not scroll. */
export function applyEdit(proposedEdit, typingKind = null) {
  if (!proposedEdit) {
    return;
  }
  const edit = repairListDepths(
    state.paragraphs,
    repairCodeLines(proposedEdit),
  );
  if (isEmptyEdit(edit)) {
    setSelection(edit.selection);
  } else if (recordEdit(edit, typingKind)) {
    showEdit(edit);
  }
}

/** Applies the Edit, or null, that undo or redo returned. */
export function applyHistoryEdit(edit) {
  if (edit) {
    commitEdit(edit);
    showEdit(edit);
    const {start, end} = edit.selection;
    // A tick or a replacement can lie far from the selection.
    const isSelectionEdited =
      end.index >= edit.index &&
      start.index < edit.index + edit.paragraphs.length;
    revealPosition(isSelectionEdited ? start : {index: edit.index, offset: 0});
  }
}
