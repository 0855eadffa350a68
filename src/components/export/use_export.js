import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCloseSheet} from '../sheets/sheet';
import {useServices, useStores} from '../store_context';
import {useAction} from '../use_action';
import {createExportLabels} from './export_labels';

/**
 * Returns startExport(request), and the activeFormat from its start until the
 * share sheet closes. The enclosing sheet stays open that long, because iOS
 * cannot present a share sheet from a modal that is closing.
 */
export function useExport() {
  const {t} = useTranslation();
  const {exportStore} = useStores();
  const {dialog, shareSheet} = useServices();
  const closeSheet = useCloseSheet();
  const runAction = useAction();
  const [activeFormat, setActiveFormat] = useState(null);

  async function confirmMissingImages(fileNames) {
    const choice = await dialog.showDialog({
      title: t('export.missingImages.title', {count: fileNames.length}),
      message: t('export.missingImages.message', {
        fileNames: fileNames.join(t('common.listSeparator')),
      }),
      buttons: [
        {id: 'cancel', label: t('common.cancel'), style: 'cancel'},
        {id: 'share', label: t('export.missingImages.share')},
      ],
    });
    return choice === 'share';
  }

  async function exportAndShare(request) {
    const {path, mime, missingImageNames} = await exportStore.exportItem({
      ...request,
      labels: createExportLabels(t),
    });
    const isConfirmed =
      missingImageNames.length === 0 ||
      (await confirmMissingImages(missingImageNames));
    if (isConfirmed && (await shareSheet.shareFile({path, mime}))) {
      closeSheet();
    }
  }

  async function startExport(request) {
    setActiveFormat(request.format);
    await runAction(() => exportAndShare(request));
    setActiveFormat(null);
  }

  return {activeFormat, startExport};
}
