import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../error_message';
import {useServices} from '../store_context';
import {useEditor} from './editor_context';

/**
 * Returns leaveDocument(leave), which saves and then calls leave. After a
 * failed save it asks first. A second call during the first is ignored.
 */
export function useLeaveConfirmation() {
  const {t} = useTranslation();
  const {clipboard, dialog, toast} = useServices();
  const {document} = useEditor();
  const isLeavingRef = useRef(false);

  async function confirmLeaving(saveError) {
    const choice = await dialog.showDialog({
      title: getErrorMessage(t, saveError),
      message: t('editor.unsaved.leaveMessage'),
      buttons: [
        {id: 'stay', label: t('editor.unsaved.stay'), style: 'cancel'},
        {id: 'leave', label: t('editor.unsaved.leave'), style: 'destructive'},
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
      const canLeave = await document
        .saveEdits()
        .then(() => true, confirmLeaving);
      if (canLeave) {
        await leave();
      }
    } finally {
      isLeavingRef.current = false;
    }
  };
}
