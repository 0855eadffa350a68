import {createParagraph} from './model/paragraphs';
import {createCaret} from './model/selection';

/** The open document. It is the `body` that the functions in model/ take. */
export const state = {
  documentId: null,
  isReadOnly: true,
  paragraphs: [createParagraph()],
  selection: createCaret(0, 0),
  /** The marks of the next typed text, if they were chosen at a caret. */
  pendingMarks: null,
  isComposing: false,
  /** Android's back button closes the keyboard and leaves the body focused. */
  isKeyboardDismissed: false,
  /** WebKit reports our own execCommand calls as input. */
  isSettingTypingStyle: false,
  /** The browser has added or removed paragraphs, and no render has followed. */
  areViewsStale: false,
  history: null,
  postedBody: null,
};
