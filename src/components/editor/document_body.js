import FileAlertIcon from 'lucide-react-native/icons/file-exclamation-point';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {EditorCommand} from '../../editor/protocol';
import {useStyles} from '../../theme/theme_context';
import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {Spinner} from '../controls/spinner';
import {useStores} from '../store_context';
import {BodyEditor} from './body_editor';
import {useEditor} from './editor_context';
import {ImageHandles} from './image_handles';
import {useEditorAppearance} from './use_editor_appearance';
import {useEventHandler} from './use_event_handler';

/** Bodies with fewer words load too quickly for a spinner to be of use. */
const MIN_SPINNER_WORD_COUNT = 10000;

/**
 * The body of the open document. One WebView serves every page of a book, so it
 * stays mounted, and is covered whenever it shows anything but the latest text.
 * A focusPosition waits until the body has loaded; onFocusSent then clears it.
 */
export const DocumentBody = observer(function DocumentBody({
  editorRef,
  focusPosition,
  onFocusSent,
}) {
  const {t} = useTranslation();
  const {editorStore} = useStores();
  const {document, sendCommand} = useEditor();
  const styles = useStyles(createStyles);
  const [readyCount, setReadyCount] = useState(0);
  const handleEvent = useEventHandler({
    onReady: () => setReadyCount(count => count + 1),
  });
  const {status, loadCount} = document;

  useEditorAppearance({
    sendCommand,
    readyCount,
    label: t('editor.body'),
    placeholder: t('editor.placeholder'),
  });

  useEffect(() => {
    if (readyCount === 0) {
      return;
    }
    if (status !== 'ready') {
      sendCommand({type: EditorCommand.BLUR});
      return;
    }
    const blocks = document.prepareEditorBlocks();
    sendCommand({
      type: EditorCommand.LOAD_DOCUMENT,
      documentId: document.id,
      blocks,
    });
    editorStore.resetViewState();
    if (document.isPage && blocks.length === 0) {
      sendCommand({type: EditorCommand.FOCUS});
    }
  }, [document, editorStore, loadCount, readyCount, sendCommand, status]);

  useEffect(() => {
    if (focusPosition && readyCount > 0 && status === 'ready') {
      sendCommand({type: EditorCommand.FOCUS, position: focusPosition});
      onFocusSent();
    }
  }, [focusPosition, onFocusSent, readyCount, sendCommand, status]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={status !== 'ready'} style={styles.fill}>
        <BodyEditor ref={editorRef} onEvent={handleEvent} />
        <ImageHandles />
      </View>
      {status === 'loading' && (
        <View style={[styles.cover, styles.centered]}>
          {document.record?.wordCount >= MIN_SPINNER_WORD_COUNT && (
            <Spinner label={t('editor.loading')} />
          )}
        </View>
      )}
      {status === 'unreadable' && (
        <ScrollView style={styles.cover}>
          <EmptyState
            icon={FileAlertIcon}
            title={t('editor.unreadable.title')}
            message={t('editor.unreadable.message')}>
            <Button
              label={t('common.retry')}
              onPress={() => document.loadContent()}
            />
          </EmptyState>
        </ScrollView>
      )}
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    fill: {flex: 1},
    cover: {backgroundColor: colors.background, inset: 0, position: 'absolute'},
    centered: {justifyContent: 'center'},
  });
