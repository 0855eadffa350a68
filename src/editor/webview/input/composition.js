import {editText} from '../actions';
import {TAGS_BY_FORMAT} from '../model/inline_formats';
import {deleteSelection} from '../model/replace_selection';
import {spansParagraphs} from '../model/selection';
import {state} from '../state';
import {content} from '../view/elements';
import {expectInput, readBrowserChanges} from './browser_changes';

let hasComposedText = false;

/**
 * Composed text cannot be inserted by script, so the browser's own commands set
 * its formats. Removals go first: subscript and superscript exclude each other.
 */
function setTypingStyle(marks) {
  state.isSettingTypingStyle = true;
  for (const isActive of [false, true]) {
    for (const [command, tag] of Object.entries(TAGS_BY_FORMAT)) {
      if (
        Boolean(marks[tag]) === isActive &&
        document.queryCommandState(command) !== isActive
      ) {
        document.execCommand(command);
      }
    }
  }
  state.isSettingTypingStyle = false;
}

/** replacedText is '' when an Android keyboard only marks an existing word. */
function handleCompositionStart({data: replacedText}) {
  readBrowserChanges();
  if (replacedText && spansParagraphs(state.selection)) {
    editText(deleteSelection, 'insert');
  }
  state.isComposing = true;
  hasComposedText = false;
  if (state.pendingMarks) {
    setTypingStyle(state.pendingMarks);
  }
}

/** Makes all updates of one composition part of one undo step. */
export function handleCompositionInput() {
  expectInput(hasComposedText ? 'compose' : 'insert');
  hasComposedText = true;
}

function handleCompositionEnd() {
  state.isComposing = false;
  // The browser may still insert the final text or start the next composition.
  setTimeout(readBrowserChanges);
}

export function listenForComposition() {
  content.addEventListener('compositionstart', handleCompositionStart);
  content.addEventListener('compositionend', handleCompositionEnd);
}
