import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SCREEN_PADDING} from '../../theme/tokens';
import {CheckmarkCell} from '../cells/checkmark_cell';
import {getDisplayTitle, ICONS_BY_KIND} from '../record_display';
import {SheetList} from '../sheets/sheet_list';
import {useStores} from '../store_context';

const WHOLE_BOOK_ROW = {id: null};

/** onSelect receives the id of a chapter, or null for the whole book. */
export const ChapterList = observer(function ChapterList({
  bookId,
  chapterId,
  onSelect,
}) {
  const {t} = useTranslation();
  const {libraryStore} = useStores();
  const rows = [WHOLE_BOOK_ROW, ...libraryStore.getChapters(bookId)];

  const renderRow = ({item: row}) => (
    <CheckmarkCell
      icon={row.id ? ICONS_BY_KIND.chapter : ICONS_BY_KIND.book}
      label={row.id ? getDisplayTitle(t, row) : t('export.wholeBook')}
      isChecked={row.id === chapterId}
      style={styles.row}
      onPress={() => onSelect(row.id)}
    />
  );

  return (
    <SheetList
      data={rows}
      keyExtractor={row => row.id ?? ''}
      renderItem={renderRow}
    />
  );
});

const styles = StyleSheet.create({row: {paddingHorizontal: SCREEN_PADDING}});
