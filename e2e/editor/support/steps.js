import {EditorCommand} from '../../../src/editor/protocol';

/** Builders of the steps that EditorSession.runSteps takes. */

/** A `\n` in text presses Enter. */
export function typeText(text) {
  return {
    keys: Array.from(text, character =>
      character === '\n' ? 'Enter' : character,
    ),
  };
}

export function pressKey(key, count = 1) {
  return {keys: Array(count).fill(key)};
}

export function sendCommand(type, fields) {
  return {command: {type, ...fields}};
}

export function toggleFormat(format) {
  return sendCommand(EditorCommand.TOGGLE_FORMAT, {format});
}

export function toggleAlignment(alignment) {
  return sendCommand(EditorCommand.TOGGLE_ALIGNMENT, {alignment});
}

export function insertHtml(html) {
  return sendCommand(EditorCommand.INSERT_HTML, {html});
}

export function setLink(text, url) {
  return sendCommand(EditorCommand.SET_LINK, {text, url});
}

export function findText(query) {
  return sendCommand(EditorCommand.FIND, {query});
}

export function replaceMatch(replacement) {
  return sendCommand(EditorCommand.REPLACE_MATCH, {replacement});
}

export function replaceAllMatches(replacement) {
  return sendCommand(EditorCommand.REPLACE_ALL_MATCHES, {replacement});
}

export function tapElement(tapSelector) {
  return {tapSelector};
}

export function tapCheckbox(checkboxSelector = 'li[data-checked]') {
  return {checkboxSelector};
}

export const SELECT_ALL = pressKey('Control+a');
export const GO_TO_START = pressKey('Control+Home');
export const FOCUS = sendCommand(EditorCommand.FOCUS);
export const BLUR = sendCommand(EditorCommand.BLUR);
export const UNDO = sendCommand(EditorCommand.UNDO);
export const REDO = sendCommand(EditorCommand.REDO);
export const INDENT = sendCommand(EditorCommand.INDENT);
export const OUTDENT = sendCommand(EditorCommand.OUTDENT);
