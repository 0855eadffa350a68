import {useTranslation} from 'react-i18next';
import {useServices} from './store_context';

/** Returns confirmAction(), which resolves to whether the user confirms a destructive action. */
export function useConfirmation() {
  const {t} = useTranslation();
  const {dialog} = useServices();

  return async function confirmAction({title, message, confirmLabel}) {
    const choice = await dialog.showDialog({
      title,
      message,
      buttons: [
        {id: 'cancel', label: t('common.cancel'), style: 'cancel'},
        {id: 'confirm', label: confirmLabel, style: 'destructive'},
      ],
    });
    return choice === 'confirm';
  };
}
