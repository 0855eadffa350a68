import {
  editParagraphs,
  editText,
  redoEdit,
  toggleFormat,
  undoEdit,
} from '../actions';
import {revealSelection} from '../document';
import {
  deleteParagraphStart,
  insertLineBreak,
  insertParagraph,
  joinParagraph,
} from '../model/key_edits';
import {deleteSelection, insertText} from '../model/replace_selection';
import {
  getEndPosition,
  isCaret,
  isSameSelection,
  selectAll,
  selectBreakBefore,
  spansParagraphs,
} from '../model/selection';
import {state} from '../state';
import {content} from '../view/elements';
import {
  expectInput,
  lockSelection,
  readBrowserChanges,
} from './browser_changes';
import {postPaste} from './clipboard';
import {handleCompositionInput} from './composition';

/**
 * Input is handled in beforeinput, not keydown, because on-screen keyboards
 * report no usable key. The browser edits inside a paragraph; whatever splits,
 * joins or formats is done in the model.
 */

const FORMATS_BY_INPUT_TYPE = {
  formatBold: 'bold',
  formatItalic: 'italic',
  formatUnderline: 'underline',
  formatStrikeThrough: 'strikethrough',
  formatSubscript: 'subscript',
  formatSuperscript: 'superscript',
  insertUnorderedList: 'bulletList',
  insertOrderedList: 'numberedList',
};

function pressEnter() {
  editParagraphs(insertParagraph);
  revealSelection();
}

/** Browsers remove a paragraph's element along with the last of the body's text. */
function isStructuralSelection() {
  const {paragraphs, selection} = state;
  return (
    spansParagraphs(selection) ||
    (!isCaret(selection) && isSameSelection(selection, selectAll(paragraphs)))
  );
}

/** On-screen keyboards select the paragraph break in order to delete it. */
function isAtParagraphStart() {
  const {paragraphs, selection} = state;
  const {index, offset} = selection.end;
  return (
    offset === 0 &&
    (isCaret(selection) ||
      isSameSelection(selection, selectBreakBefore(paragraphs, index)))
  );
}

function pressBackspaceAtStart(index) {
  const isBreakSelected = !isCaret(state.selection);
  editText(body => deleteParagraphStart(body, index));
  // Android ignores the cancellation and moves the caret to the line above.
  if (isBreakSelected) {
    lockSelection();
  }
}

function getDeleteAction(inputType) {
  const {paragraphs, selection} = state;
  const {index, offset} = selection.end;
  if (inputType.endsWith('Backward') && isAtParagraphStart()) {
    return () => pressBackspaceAtStart(index);
  }
  if (isStructuralSelection()) {
    return () => editText(deleteSelection);
  }
  const isAtParagraphEnd =
    isCaret(selection) && offset === getEndPosition(paragraphs, index).offset;
  if (inputType.endsWith('Forward') && isAtParagraphEnd) {
    return () => editText(body => joinParagraph(body, index + 1));
  }
  return null;
}

function getInsertAction(text) {
  if (text === '\n') {
    return pressEnter;
  }
  if (/[\r\n]/.test(text) || state.pendingMarks || isStructuralSelection()) {
    return () => editText(body => insertText(body, text), 'insert');
  }
  return null;
}

/** Returns the function that replaces the browser's action, or null to keep it. */
function getAction({inputType, data, dataTransfer}) {
  switch (inputType) {
    case 'insertText':
      return getInsertAction(data ?? dataTransfer?.getData('text/plain') ?? '');
    case 'insertParagraph':
      return pressEnter;
    case 'insertLineBreak':
      return () => editText(insertLineBreak);
    case 'insertFromPaste':
      return () => postPaste(dataTransfer);
    case 'historyUndo':
      return undoEdit;
    case 'historyRedo':
      return redoEdit;
  }
  if (inputType in FORMATS_BY_INPUT_TYPE) {
    return () => toggleFormat(FORMATS_BY_INPUT_TYPE[inputType]);
  }
  return inputType.startsWith('delete') ? getDeleteAction(inputType) : null;
}

/** An autocorrection is a step of its own, so that undo rejects only it. */
function getTypingKind(inputType) {
  if (inputType.startsWith('delete')) {
    return 'delete';
  }
  return inputType === 'insertText' ? 'insert' : null;
}

function handleBeforeInput(event) {
  const {inputType} = event;
  if (state.isSettingTypingStyle) {
    return;
  }
  if (inputType.includes('Composition')) {
    handleCompositionInput();
    return;
  }

  // iOS corrects the last word on the next key, after a format has been chosen.
  const keptMarks =
    inputType === 'insertReplacementText' ? state.pendingMarks : null;
  readBrowserChanges();
  expectInput(getTypingKind(inputType), keptMarks);
  const action = getAction(event);
  // A format with no action, such as a colour, is one that a body cannot hold.
  if (event.cancelable && (action || inputType.startsWith('format'))) {
    event.preventDefault();
    action?.();
  }
}

export function listenForInput() {
  content.addEventListener('beforeinput', handleBeforeInput);
}
