import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {MAX_TITLE_LENGTH} from '../../utils/limits';
import {useStores} from '../store_context';
import {useOutline} from './outline_context';

/** Returns addChapter(index), which asks for a title. Without index, the chapter is last. */
export function useAddChapter() {
  const {t} = useTranslation();
  const {bookStore} = useStores();
  const {bookId, revealRecord} = useOutline();

  return function addChapter(index) {
    return SheetManager.show('textPrompt', {
      payload: {
        title: t('outline.newChapter'),
        label: t('outline.chapterTitle'),
        maxLength: MAX_TITLE_LENGTH,
        submitLabel: t('outline.createChapter'),
        async onSubmit(title) {
          revealRecord(await bookStore.addChapter(bookId, {title, index}));
        },
      },
    });
  };
}
