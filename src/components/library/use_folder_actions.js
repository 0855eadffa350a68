import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {useStores} from '../store_context';
import {useRecordActions} from './use_record_actions';

/** Returns builders of the ActionMenu actions for folders. */
export function useFolderActions() {
  const {t} = useTranslation();
  const {libraryStore, sidebarStore} = useStores();
  const {getRenameAction, getMoveAction, getDeleteAction} = useRecordActions();

  function getNewFolderAction(label, parentId) {
    async function createFolder(name) {
      await libraryStore.createFolder({name, parentId});
      sidebarStore.expandPath(parentId);
    }
    const payload = {
      title: label,
      label: t('library.folderName'),
      submitLabel: t('library.createFolder'),
      onSubmit: createFolder,
    };
    return {
      label,
      symbolName: 'folder.badge.plus',
      onSelect: () => SheetManager.show('textPrompt', {payload}),
    };
  }

  function getFolderActions(folder) {
    return [
      getRenameAction(folder, name =>
        libraryStore.renameFolder(folder.id, name),
      ),
      getNewFolderAction(t('library.newSubfolder'), folder.id),
      getMoveAction('folders', folder),
      getDeleteAction('folders', folder),
    ];
  }

  return {getNewFolderAction, getFolderActions};
}
