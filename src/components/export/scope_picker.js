import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CheckmarkCell} from '../cells/checkmark_cell';
import {getDisplayTitle} from '../record_display';
import {useStores} from '../store_context';

/**
 * The choice between a whole book and one chapter. chapterId is the selected
 * chapter, or null for the book. currentChapterId is the chapter that the sheet
 * was opened from; without one, onChooseChapter asks the user for a chapter.
 */
export const ScopePicker = observer(function ScopePicker({
  bookId,
  chapterId,
  currentChapterId,
  onSelect,
  onChooseChapter,
}) {
  const {t} = useTranslation();
  const {libraryStore} = useStores();
  const chapters = libraryStore.getChapters(bookId);
  const chapter = chapters.find(
    ({id}) => id === (chapterId ?? currentChapterId),
  );
  if (chapters.length === 0) {
    return null;
  }

  return (
    <View role="radiogroup" aria-label={t('export.scope')}>
      <CheckmarkCell
        label={t('export.wholeBook')}
        detail={t('common.counts.chapter', {count: chapters.length})}
        isChecked={chapterId === null}
        style={styles.row}
        onPress={() => onSelect(null)}
      />
      <CheckmarkCell
        label={
          currentChapterId ? t('export.currentChapter') : t('export.oneChapter')
        }
        detail={
          chapter ? getDisplayTitle(t, chapter) : t('export.chooseChapter')
        }
        isChecked={chapterId !== null}
        style={styles.row}
        onPress={
          currentChapterId ? () => onSelect(currentChapterId) : onChooseChapter
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({row: {paddingVertical: 8}});
