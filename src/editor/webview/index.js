/**
 * The entry point of the code that runs inside pell's document.
 *
 * model/ holds the body and its edits as plain data, view/ renders and reads
 * the DOM, and input/ turns browser events into edits. document.js applies an
 * edit to the model and the DOM, and posts it to the app.
 */
import {EditorEvent} from '../protocol';
import {listenForCommands, postEvent} from './bridge';
import {runCommand} from './commands';
import {listenForInput} from './input/before_input';
import {listenForBrowserChanges} from './input/browser_changes';
import {listenForClipboard} from './input/clipboard';
import {listenForComposition} from './input/composition';
import {listenForShortcuts} from './input/shortcuts';
import {listenForTaps} from './input/taps';
import {
  listenForFocusChanges,
  listenForViewportChanges,
} from './input/viewport';
import {installDocument, isDocumentInstalled} from './view/install_document';

// Android can report one page load twice, and injects the script each time.
if (!isDocumentInstalled()) {
  installDocument();
  listenForBrowserChanges();
  listenForInput();
  listenForComposition();
  listenForShortcuts();
  listenForClipboard();
  listenForTaps();
  listenForFocusChanges();
  listenForViewportChanges();
  listenForCommands(runCommand);
  postEvent(EditorEvent.READY);
}
