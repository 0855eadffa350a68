import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EDITOR_SCRIPT} from '../../editor/generated/editor_script';
import {PELL_OPTIONS} from '../../editor/pell_options';
import {useServices} from '../store_context';
import {getBodyEditorClass} from './body_editor_class';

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
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
