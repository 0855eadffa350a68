import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {SORT_ORDERS} from '../../utils/settings';
import {useFolderActions} from '../library/use_folder_actions';
import {useStores} from '../store_context';
import {MoreButton} from './more_button';

export const LibraryMenuButton = observer(function LibraryMenuButton() {
  const {t} = useTranslation();
  const {libraryListStore, settingsStore} = useStores();
  const {currentFolderId, currentPath} = libraryListStore;
  const {getFolderActions} = useFolderActions();

  const sortActions = SORT_ORDERS.map(sortOrder => ({
    label: t(`library.sortBy.${sortOrder}`),
    isChecked: settingsStore.sortOrder === sortOrder,
    onSelect: () => settingsStore.updateSettings({sortOrder}),
  }));
  const importAction = {
    label: t('library.import'),
    symbolName: 'square.and.arrow.down',
    onSelect: () =>
      SheetManager.show('import', {payload: {folderId: currentFolderId}}),
  };
  const folderActions =
    currentFolderId === null ? [] : getFolderActions(currentPath.at(-1));

  return (
    <MoreButton actions={[...sortActions, importAction, ...folderActions]} />
  );
});
