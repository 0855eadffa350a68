import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {EditorCommand} from '../../editor/protocol';
import {PermissionDeniedError} from '../../utils/errors';
import {useEditor} from '../editor/editor_context';
import {useStores} from '../store_context';
import {useAction} from '../use_action';

async function explainPhotoAccess(t, {dialog, permissions}) {
  const choice = await dialog.showDialog({
    title: t('editor.photoAccess.title'),
    message: t('editor.photoAccess.message'),
    buttons: [
      {id: 'cancel', label: t('common.cancel'), style: 'cancel'},
      {id: 'settings', label: t('editor.photoAccess.openSettings')},
    ],
  });
  if (choice === 'settings') {
    await permissions.openSystemSettings();
  }
}

/** Returns applyTool(tool), a stable function, for the tools of TOOL_GROUPS. */
export function useToolHandler() {
  const {t} = useTranslation();
  const {editorStore, mediaStore, services} = useStores();
  const {document, sendCommand} = useEditor();
  const runAction = useAction();

  const insertImage = useCallback(async () => {
    try {
      const media = await mediaStore.pickImage(document);
      if (media) {
        sendCommand({
          type: EditorCommand.INSERT_IMAGE,
          documentId: document.id,
          mediaId: media.id,
          width: media.width,
          height: media.height,
        });
      }
    } catch (error) {
      if (!(error instanceof PermissionDeniedError)) {
        throw error;
      }
      await explainPhotoAccess(t, services);
    }
  }, [document, mediaStore, sendCommand, services, t]);

  return useCallback(
    tool => {
      if (tool.name === 'image') {
        runAction(insertImage);
      } else if (tool.name === 'attach') {
        // The new chip is visible only while the keyboard is closed.
        sendCommand({type: EditorCommand.BLUR});
        runAction(() => mediaStore.pickAttachment(document));
      } else {
        if (tool.focusesBody && !editorStore.isBodyFocused) {
          sendCommand({type: EditorCommand.FOCUS});
        }
        sendCommand(tool.command);
      }
    },
    [document, editorStore, insertImage, mediaStore, runAction, sendCommand],
  );
}
