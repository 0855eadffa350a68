import {
  editParagraphs,
  editText,
  redoEdit,
  toggleFormat,
  undoEdit,
} from '../actions';
import {deleteParagraphStart} from '../model/key_edits';
import {canOutdent, indentItems, outdentItems} from '../model/list_depth';
import {createCaret, isSameSelection} from '../model/selection';
import {state} from '../state';
import {content} from '../view/elements';
import {readBrowserChanges} from './browser_changes';

const FORMATS_BY_KEY = {b: 'bold', i: 'italic', u: 'underline'};

/** On a layout that is not Latin, the key's position identifies a shortcut. */
function getShortcutLetter({key, code}) {
  return (/^[a-z]$/i.test(key) ? key : code.replace('Key', '')).toLowerCase();
}

/** WebKit sends no beforeinput for Backspace when nothing precedes the caret. */
function getBackspaceAction() {
  readBrowserChanges();
  return !state.isComposing &&
    isSameSelection(state.selection, createCaret(0, 0))
    ? () => editText(body => deleteParagraphStart(body, 0))
    : null;
}

function getAction(event) {
  if (event.key === 'Backspace') {
    return getBackspaceAction();
  }
  if (event.key === 'Tab') {
    readBrowserChanges();
    return canOutdent(state)
      ? () => editParagraphs(event.shiftKey ? outdentItems : indentItems)
      : null;
  }
  if (!(event.ctrlKey || event.metaKey) || event.altKey) {
    return null;
  }
  const letter = getShortcutLetter(event);
  // Browsers send historyUndo only while their own undo stack has entries.
  if (letter === 'z' || letter === 'y') {
    return event.shiftKey || letter === 'y' ? redoEdit : undoEdit;
  }
  return letter in FORMATS_BY_KEY
    ? () => toggleFormat(FORMATS_BY_KEY[letter])
    : null;
}

/** Handles the keys that beforeinput does not report reliably. */
export function listenForShortcuts() {
  content.addEventListener('keydown', event => {
    const action = getAction(event);
    if (action) {
      event.preventDefault();
      action();
    }
  });
}
