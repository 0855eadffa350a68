import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {EDITOR_SCRIPT} from '../../editor/generated/editor_script';
import {PELL_OPTIONS} from '../../editor/pell_options';
import {EditorCommand} from '../../editor/protocol';
import {useServices} from '../store_context';
import {getBodyEditorClass} from './body_editor_class';

/** By default Android scales the text by the system's font size, and not its rules. */
const TEXT_ZOOM_PERCENT = 100;

/**
 * The rich-text body. It fills its parent and scrolls itself.
 *
 * `onEvent(event)` receives each EditorEvent, and `ref.current.sendCommand`
 * takes an EditorCommand. If the system ends the WebView's process, a new
 * WebView is mounted and posts READY again.
 */
export function BodyEditor({ref, onEvent, nestedScrollEnabled = true}) {
  const RichEditor = getBodyEditorClass(useServices().views.RichEditor);
  const editorRef = useRef(null);
  const [mountCount, setMountCount] = useState(0);

  useImperativeHandle(
    ref,
    () => ({sendCommand: command => editorRef.current?.sendCommand(command)}),
    [],
  );

  useEffect(() => {
    const forwardEvent = (eventName, isVisible) =>
      Keyboard.addListener(eventName, () =>
        editorRef.current?.sendCommand({
          type: EditorCommand.SET_KEYBOARD_VISIBLE,
          isVisible,
        }),
      );
    const subscriptions = [
      forwardEvent('keyboardDidShow', true),
      forwardEvent('keyboardDidHide', false),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  const remountEditor = () => setMountCount(count => count + 1);

  return (
    <View style={styles.container}>
      <RichEditor
        key={mountCount}
        ref={editorRef}
        {...PELL_OPTIONS}
        allowsLinkPreview={false}
        injectedJavaScript={EDITOR_SCRIPT}
        nestedScrollEnabled={nestedScrollEnabled}
        onContentProcessDidTerminate={remountEditor}
        onEvent={onEvent}
        onRenderProcessGone={remountEditor}
        textZoom={TEXT_ZOOM_PERCENT}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
