import isEqual from 'lodash/isEqual';
import {changeMarks} from '../../formats/html/runs';
import {
  applyEdit,
  applyHistoryEdit,
  revealSelection,
  setSelection,
} from './document';
import {prepareForEdit} from './input/browser_changes';
import {toggleBlockFormat} from './model/block_formats';
import {
  changeSelectionMarks,
  getSelectionMarks,
  getToggleChanges,
  TAGS_BY_FORMAT,
} from './model/inline_formats';
import {isCaret} from './model/selection';
import {state} from './state';

/** What commands, keys and taps share. createEdit takes the body. */

/** Applies an edit that moves the caret, and scrolls to the caret. */
export function editText(createEdit, typingKind = null) {
  prepareForEdit();
  applyEdit(createEdit(state), typingKind);
  revealSelection();
}

function setTypingMarks(marks) {
  const {paragraphs, selection} = state;
  const isCode = paragraphs[selection.start.index].format.kind === 'codeBlock';
  const isInherited = isEqual(
    marks,
    getSelectionMarks({paragraphs, selection}),
  );
  setSelection(selection, isCode || isInherited ? null : marks);
}

/** Applies an edit after which typing continues with the same inline formats. */
export function editParagraphs(createEdit) {
  prepareForEdit();
  const marks = getSelectionMarks(state);
  const isInherited = !state.pendingMarks;
  applyEdit(createEdit(state));
  const {paragraphs, selection} = state;
  const isEmptyLine = paragraphs[selection.start.index].runs.length === 0;
  if (isCaret(selection) && (isEmptyLine || !isInherited)) {
    setTypingMarks(marks);
  }
}

function toggleInlineFormat(format) {
  prepareForEdit();
  const changes = getToggleChanges(state, format);
  if (isCaret(state.selection)) {
    setTypingMarks(changeMarks(getSelectionMarks(state), changes));
  } else {
    applyEdit(changeSelectionMarks(state, changes));
  }
}

export function toggleFormat(format) {
  if (format in TAGS_BY_FORMAT) {
    toggleInlineFormat(format);
  } else {
    editParagraphs(body => toggleBlockFormat(body, format));
  }
}

export function undoEdit() {
  prepareForEdit();
  applyHistoryEdit(state.history.takeUndoEdit());
}

export function redoEdit() {
  prepareForEdit();
  applyHistoryEdit(state.history.takeRedoEdit());
}
