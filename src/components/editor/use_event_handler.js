import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {EditorCommand, EditorEvent} from '../../editor/protocol';
import {useServices, useStores} from '../store_context';
import {useAction} from '../use_action';
import {useEditor} from './editor_context';
import {sendImages} from './send_images';
import {useLinkSheet} from './use_link_sheet';

/** Returns handleEvent(event), which records each EditorEvent and answers it if due. */
export function useEventHandler({onReady}) {
  const {t} = useTranslation();
  const {editorStore, mediaStore} = useStores();
  const {toast} = useServices();
  const {document, sendCommand} = useEditor();
  const showLinkSheet = useLinkSheet();
  const runAction = useAction();

  async function insertPastedContent(event) {
    const {html, omittedImageCount} = await mediaStore.storePastedContent(
      document,
      event,
    );
    sendCommand({
      type: EditorCommand.INSERT_HTML,
      documentId: document.id,
      pasteId: event.pasteId,
      html,
    });
    if (omittedImageCount > 0) {
      toast.showToast(t('editor.image.omitted', {count: omittedImageCount}));
    }
  }

  async function sendRequestedImages({mediaIds}) {
    const count = await sendImages(mediaStore, sendCommand, mediaIds);
    if (count > 0) {
      toast.showToast(t('editor.image.unreadable', {count}));
    }
  }

  /** A keyboard can commit its last word after the autosave timer has been paused. */
  async function saveIfInBackground() {
    if (AppState.currentState === 'background') {
      await editorStore.savePendingEdits();
    }
  }

  const answersByType = {
    [EditorEvent.BLOCKS_CHANGED]: saveIfInBackground,
    [EditorEvent.READY]: onReady,
    [EditorEvent.BODY_LIMIT_REACHED]: () =>
      toast.showToast(t('errors.bodyTooLarge')),
    [EditorEvent.PASTED]: insertPastedContent,
    [EditorEvent.LINK_READ]: showLinkSheet,
    [EditorEvent.LINK_TAPPED]: showLinkSheet,
    [EditorEvent.IMAGES_REQUESTED]: sendRequestedImages,
  };

  return function handleEvent(event) {
    editorStore.receiveEvent(event);
    if (event.type in answersByType) {
      runAction(() => answersByType[event.type](event));
    }
  };
}
