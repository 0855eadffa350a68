import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {parseInteger} from '../../utils/parse_integer';
import {useStores} from '../store_context';

const WORD_GOAL_RANGE = {minValue: 1, maxValue: 10000000};

function parseWordGoal(text) {
  return text.trim() === '' ? null : parseInteger(text, WORD_GOAL_RANGE);
}

/** Returns editWordGoal(), which asks for the word goal of book. */
export function useEditWordGoal(book) {
  const {t} = useTranslation();
  const {bookStore} = useStores();

  return function editWordGoal() {
    return SheetManager.show('textPrompt', {
      payload: {
        title: t('outline.wordGoal'),
        label: t('outline.wordGoalLabel'),
        initialText: book.wordGoal ? String(book.wordGoal) : '',
        inputMode: 'numeric',
        submitLabel: t('common.save'),
        onSubmit: text => bookStore.setWordGoal(book.id, parseWordGoal(text)),
      },
    });
  };
}
