/**
 * Runs in a blank page and does what pell's component and react-native-webview
 * do on a phone: loads pell's document and injects the editor's script.
 */
import {createHTML} from 'react-native-pell-rich-editor/src/editor';
import {EDITOR_SCRIPT} from '../../../src/editor/generated/editor_script';
import {PELL_OPTIONS} from '../../../src/editor/pell_options';

window.host = {messages: [], errors: []};
window.ReactNativeWebView = {
  postMessage: data => window.host.messages.push(data),
};

document.open();
document.write(createHTML({...PELL_OPTIONS, ...PELL_OPTIONS.editorStyle}));
document.close();

window.addEventListener('error', ({error, message}) =>
  window.host.errors.push(`${message}\n${error?.stack}`),
);
const script = document.createElement('script');
script.textContent = EDITOR_SCRIPT;
document.head.append(script);
