import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../error_message';
import {useServices, useStores} from '../store_context';
import {useEditor} from './editor_context';

function getLeaveButtons(t) {
  return [
    {id: 'stay', label: t('editor.unsaved.stay'), style: 'cancel'},
    {id: 'leave', label: t('editor.unsaved.leave'), style: 'destructive'},
  ];
}

/**
 * Returns leaveDocument(leave), which saves and then calls leave. It asks first
 * during an insertion and after a failed save. A second call during the first
 * is ignored.
 */
export function useLeaveConfirmation() {
  const {t} = useTranslation();
  const {clipboard, dialog, toast} = useServices();
  const {mediaStore} = useStores();
  const {document} = useEditor();
  const isLeavingRef = useRef(false);

  async function confirmIfInserting() {
    if (document.isRemoved || !mediaStore.hasPendingInsertion(document)) {
      return true;
    }
    const choice = await dialog.showDialog({
      title: t('editor.insertion.leaveTitle'),
      message: t('editor.insertion.leaveMessage'),
      buttons: getLeaveButtons(t),
    });
    return choice === 'leave';
  }

  async function confirmAfterFailedSave(saveError) {
    const choice = await dialog.showDialog({
      title: getErrorMessage(t, saveError),
      message: t('editor.unsaved.leaveMessage'),
      buttons: [
        ...getLeaveButtons(t),
        {id: 'copy', label: t('editor.unsaved.copyAndLeave')},
      ],
    });
    if (choice === 'copy') {
      await clipboard.copyText(document.getText());
      toast.showToast(t('editor.unsaved.copied'));
    }
    return choice === 'leave' || choice === 'copy';
  }

  return async function leaveDocument(leave) {
    if (isLeavingRef.current) {
      return;
    }
    isLeavingRef.current = true;
    try {
      const canLeave =
        (await confirmIfInserting()) &&
        (await document.saveEdits().then(() => true, confirmAfterFailedSave));
      if (canLeave) {
        await leave();
      }
    } finally {
      isLeavingRef.current = false;
    }
  };
}
