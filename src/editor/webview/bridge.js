import {state} from './state';

const lastMessagesByType = new Map();

function createMessage(type, fields) {
  return JSON.stringify({type, documentId: state.documentId, ...fields});
}

export function postEvent(type, fields) {
  window.ReactNativeWebView.postMessage(createMessage(type, fields));
}

/** Posts an event unless it repeats the last one of its type. */
export function postIfChanged(type, fields) {
  const message = createMessage(type, fields);
  if (lastMessagesByType.get(type) !== message) {
    lastMessagesByType.set(type, message);
    window.ReactNativeWebView.postMessage(message);
  }
}

/** Makes the next postIfChanged of each type post. */
export function forgetPostedEvents() {
  lastMessagesByType.clear();
}

/** iOS dispatches messages on window and Android on document: capture gets both. */
export function listenForCommands(onCommand) {
  window.addEventListener(
    'message',
    event => {
      // Pell's own listener would parse each message a second time.
      event.stopImmediatePropagation();
      onCommand(JSON.parse(event.data));
    },
    true,
  );
}
