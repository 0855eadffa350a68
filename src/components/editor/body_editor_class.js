import memoize from 'lodash/memoize';
import {cloneElement} from 'react';
import {EditorCommand, EditorEvent} from '../../editor/protocol';

const EVENT_TYPES = new Set(Object.values(EditorEvent));

function isEditorDocument(request) {
  return request.url === 'about:blank';
}

/** Returns the subclass of pell's RichEditor that speaks editor/protocol.js. */
export const getBodyEditorClass = memoize(
  RichEditor =>
    class ProtocolRichEditor extends RichEditor {
      sendCommand(command) {
        if (command.type === EditorCommand.FOCUS) {
          this.showAndroidKeyboard();
        }
        this.webviewBridge?.postMessage(JSON.stringify(command));
      }

      /** Pell's version swallows exceptions that a listener throws. */
      onMessage({nativeEvent}) {
        const event = JSON.parse(nativeEvent.data);
        if (EVENT_TYPES.has(event.type)) {
          this.props.onEvent(event);
        }
      }

      /** Pell's version blurs the body, which would cancel an early FOCUS. */
      init() {}

      /** Pell's version passes the URL of any navigation to Linking.openURL. */
      renderWebView() {
        const [webView, keyboardInput] = super.renderWebView().props.children;
        return (
          <>
            {cloneElement(webView, {
              onShouldStartLoadWithRequest: isEditorDocument,
            })}
            {keyboardInput &&
              cloneElement(keyboardInput, {importantForAccessibility: 'no'})}
          </>
        );
      }
    },
);
