import {useTranslation} from 'react-i18next';
import {useStores} from '../store_context';
import {useRecordActions} from './use_record_actions';

/** Returns the ActionMenu actions of a note or book. */
export function useItemActions(item) {
  const {t} = useTranslation();
  const {libraryStore} = useStores();
  const {getRenameAction, getMoveAction, getExportAction, getDeleteAction} =
    useRecordActions();

  return [
    {
      label: t(item.isPinned ? 'library.unpin' : 'library.pin'),
      symbolName: item.isPinned ? 'pin.slash' : 'pin',
      onSelect: () => libraryStore.setItemPinned(item.id, !item.isPinned),
    },
    getRenameAction(item, title => libraryStore.renameItem(item.id, title)),
    getMoveAction('items', item),
    getExportAction({itemId: item.id}),
    getDeleteAction('items', item),
  ];
}
