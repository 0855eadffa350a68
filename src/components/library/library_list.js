import FolderOpenIcon from 'lucide-react-native/icons/folder-open';
import NotebookPenIcon from 'lucide-react-native/icons/notebook-pen';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {SCREEN_PADDING} from '../../theme/tokens';
import {FolderCell} from '../cells/folder_cell';
import {ItemCell} from '../cells/item_cell';
import {EmptyState} from '../controls/empty_state';
import {ScreenList} from '../controls/screen_list';
import {useStores} from '../store_context';
import {useFocusedValue} from '../use_focused_value';
import {Breadcrumbs} from './breadcrumbs';
import {CREATE_BUTTON_SIZE} from './create_button';
import {UnsavedDocuments} from './unsaved_documents';
import {useCurrentTime} from './use_current_time';

const getRowType = record => record.kind ?? 'folder';

export const LibraryList = observer(function LibraryList() {
  const {t} = useTranslation();
  const {libraryListStore} = useStores();
  const currentTime = useCurrentTime();
  const rows = useFocusedValue(() => libraryListStore.rows);
  const {currentFolderId} = libraryListStore;
  const isAllItems = currentFolderId === null;

  const renderRow = ({item: record}) =>
    getRowType(record) === 'folder' ? (
      <FolderCell folder={record} />
    ) : (
      <ItemCell item={record} currentTime={currentTime} />
    );

  return (
    <ScreenList
      key={currentFolderId}
      data={rows}
      getItemType={getRowType}
      keyExtractor={record => record.id}
      renderItem={renderRow}
      bottomPadding={CREATE_BUTTON_SIZE + 2 * SCREEN_PADDING}
      ListHeaderComponent={
        <>
          <UnsavedDocuments />
          <Breadcrumbs />
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon={isAllItems ? NotebookPenIcon : FolderOpenIcon}
          title={t(isAllItems ? 'library.emptyLibrary' : 'library.emptyFolder')}
          message={t('library.emptyMessage')}
        />
      }
    />
  );
});
