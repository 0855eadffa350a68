import FolderIcon from 'lucide-react-native/icons/folder';
import LibraryBigIcon from 'lucide-react-native/icons/library-big';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../../theme/tokens';
import {listDescendants} from '../../utils/folder_tree';
import {CheckmarkCell} from '../cells/checkmark_cell';
import {ErrorText} from '../controls/error_text';
import {getDisplayTitle} from '../record_display';
import {useServices, useStores} from '../store_context';
import {Sheet} from './sheet';
import {SheetList} from './sheet_list';
import {useSheetSubmit} from './use_sheet_submit';

const INDENT_WIDTH = 16;
const TOP_LEVEL_ROW = {folder: null, depth: -1};

/** Moves payload.record, of payload.collectionName 'folders' or 'items', to a folder. */
export const MoveSheet = observer(function MoveSheet({
  payload: {collectionName, record},
}) {
  const {t} = useTranslation();
  const {libraryStore, sidebarStore} = useStores();
  const {toast} = useServices();
  const isFolder = collectionName === 'folders';
  const currentFolderId = isFolder ? record.parentId : record.folderId;
  const getName = folder => folder?.name ?? t('library.topLevel');

  const {submitValue, errorMessage} = useSheetSubmit(async folder => {
    const moveRecord = isFolder
      ? libraryStore.moveFolder
      : libraryStore.moveItem;
    await moveRecord(record.id, folder?.id ?? null);
    toast.showToast(t('library.moved', {name: getName(folder)}));
  });

  const rows = [
    TOP_LEVEL_ROW,
    ...listDescendants(sidebarStore.sortedFoldersByParentId, null),
  ];

  const renderRow = ({item: {folder, depth}}) => (
    <CheckmarkCell
      icon={folder ? FolderIcon : LibraryBigIcon}
      label={getName(folder)}
      isChecked={(folder?.id ?? null) === currentFolderId}
      style={[
        styles.row,
        {paddingStart: SCREEN_PADDING + (depth + 1) * INDENT_WIDTH},
      ]}
      onPress={() => submitValue(folder)}
    />
  );

  return (
    <Sheet
      isScrollable={false}
      title={t('library.moveTitle', {title: getDisplayTitle(t, record)})}>
      <ErrorText message={errorMessage} style={styles.error} />
      <SheetList
        data={rows}
        keyExtractor={({folder}) => folder?.id ?? ''}
        renderItem={renderRow}
      />
    </Sheet>
  );
});

const styles = StyleSheet.create({
  error: {paddingBottom: 8, paddingHorizontal: SCREEN_PADDING},
  row: {paddingEnd: SCREEN_PADDING},
});
