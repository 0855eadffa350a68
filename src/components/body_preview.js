import {observer} from 'mobx-react';
import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EditorCommand, EditorEvent} from '../editor/protocol';
import {splitBlocks} from '../formats/html/split_blocks';
import {useStyles} from '../theme/theme_context';
import {CARD_RADIUS} from '../theme/tokens';
import {BodyEditor} from './editor/body_editor';
import {sendImages} from './editor/send_images';
import {useEditorAppearance} from './editor/use_editor_appearance';
import {useStores} from './store_context';

/** Shows canonical html in a read-only editor, so both look the same. */
export const BodyPreview = observer(function BodyPreview({html, label, style}) {
  const {mediaStore} = useStores();
  const styles = useStyles(createStyles);
  const editorRef = useRef(null);
  const [readyCount, setReadyCount] = useState(0);
  const sendCommand = useCallback(
    command => editorRef.current?.sendCommand(command),
    [],
  );

  useEditorAppearance({sendCommand, readyCount, label});

  useEffect(() => {
    if (readyCount > 0) {
      sendCommand({
        type: EditorCommand.LOAD_DOCUMENT,
        documentId: 'preview',
        blocks: splitBlocks(html),
        isReadOnly: true,
      });
    }
  }, [html, readyCount, sendCommand]);

  function handleEvent(event) {
    if (event.type === EditorEvent.READY) {
      setReadyCount(count => count + 1);
    } else if (event.type === EditorEvent.IMAGES_REQUESTED) {
      sendImages(mediaStore, sendCommand, event.mediaIds);
    }
  }

  return (
    <View style={[styles.frame, style]}>
      <BodyEditor ref={editorRef} onEvent={handleEvent} />
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    frame: {
      borderColor: colors.border,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      overflow: 'hidden',
    },
  });
