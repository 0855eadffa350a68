import {useTranslation} from 'react-i18next';
import {TRASH_RETENTION_DAYS} from '../utils/limits';
import {getDisplayTitle} from './record_display';
import {useServices, useStores} from './store_context';

const COUNTED_KINDS = ['folder', 'note', 'book', 'chapter', 'page'];

function describeContent(t, countsByKind) {
  const counts = COUNTED_KINDS.filter(kind => countsByKind[kind]).map(kind =>
    t(`common.counts.${kind}`, {count: countsByKind[kind]}),
  );
  return counts.length === 0
    ? null
    : t('trash.contains', {counts: counts.join(t('common.listSeparator'))});
}

/**
 * Returns confirmDelete(collectionName, id), which asks the user and then moves
 * the record to Trash or deletes it.
 */
export function useDeleteConfirmation() {
  const {t} = useTranslation();
  const {libraryStore, trashStore} = useStores();
  const {dialog, toast} = useServices();

  return async function confirmDelete(collectionName, id) {
    const record = libraryStore.requireRecord(collectionName, id);
    const canMoveToTrash = record.deletedAt === null;
    const sentences = [
      describeContent(t, trashStore.countContent(collectionName, id)),
      canMoveToTrash
        ? t('trash.deleteChoice', {count: TRASH_RETENTION_DAYS})
        : t('trash.cannotUndo'),
    ];
    const choice = await dialog.showDialog({
      title: t('trash.deleteTitle', {title: getDisplayTitle(t, record)}),
      message: sentences.filter(Boolean).join('\n\n'),
      buttons: [
        {id: 'cancel', label: t('common.cancel'), style: 'cancel'},
        {id: 'delete', label: t('trash.deleteNow'), style: 'destructive'},
        canMoveToTrash && {id: 'trash', label: t('trash.moveToTrash')},
      ].filter(Boolean),
    });
    if (choice === 'trash') {
      await trashStore.moveToTrash(collectionName, id);
      toast.showToast(t('trash.moved'));
    } else if (choice === 'delete') {
      await trashStore.deleteNow(collectionName, id);
    }
  };
}
