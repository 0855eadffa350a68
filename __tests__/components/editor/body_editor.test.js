import {act, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Linking} from 'react-native';
import {RichEditor} from 'react-native-pell-rich-editor';
import {BodyEditor} from '../../../src/components/editor/body_editor';
import {StoreContext} from '../../../src/components/store_context';
import {EditorCommand, EditorEvent} from '../../../src/editor/protocol';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

/** Renders pell's own component, and returns what it passes to the WebView. */
function renderBodyEditor() {
  const onEvent = jest.fn();
  const postMessage = jest.fn();
  render(
    <StoreContext value={{services: {views: {RichEditor}}}}>
      <BodyEditor onEvent={onEvent} />
    </StoreContext>,
    {createNodeMock: () => ({postMessage})},
  );
  const webViewProps = screen.UNSAFE_getByType('WebView').props;
  return {onEvent, postMessage, webViewProps};
}

it("loads the editor's document", () => {
  const {webViewProps} = renderBodyEditor();

  expect(webViewProps.onShouldStartLoadWithRequest({url: 'about:blank'})).toBe(
    true,
  );
});

it('neither loads nor opens another URL', () => {
  const {webViewProps} = renderBodyEditor();

  const isLoaded = webViewProps.onShouldStartLoadWithRequest({
    url: 'https://a.example/',
  });

  expect(isLoaded).toBe(false);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it("keeps the system's font size from moving text off the rules", () => {
  expect(renderBodyEditor().webViewProps.textZoom).toBe(100);
});

it("passes on the protocol's events and not pell's messages", () => {
  const {onEvent, webViewProps} = renderBodyEditor();

  for (const type of ['CONTENT_CHANGE', EditorEvent.READY]) {
    webViewProps.onMessage({nativeEvent: {data: JSON.stringify({type})}});
  }

  expect(onEvent.mock.calls).toEqual([[{type: EditorEvent.READY}]]);
});

it('tells the WebView that the keyboard has closed', () => {
  const {postMessage} = renderBodyEditor();

  act(() => DeviceEventEmitter.emit('keyboardDidHide'));

  expect(JSON.parse(postMessage.mock.lastCall[0])).toEqual({
    type: EditorCommand.SET_KEYBOARD_VISIBLE,
    isVisible: false,
  });
});
