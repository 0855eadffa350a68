import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '../controls/app_text';
import {ProgressBar} from '../controls/progress_bar';
import {Touchable} from '../controls/touchable';
import {useEditWordGoal} from './use_edit_word_goal';

/** Shows wordCount against the word goal of book. A tap edits the goal. */
export function WordGoalProgress({book, wordCount}) {
  const {t} = useTranslation();
  const editWordGoal = useEditWordGoal(book);
  const {wordGoal} = book;
  const description = t(
    wordCount >= wordGoal ? 'outline.goalReached' : 'outline.goalProgress',
    {count: wordGoal, percentage: Math.floor((100 * wordCount) / wordGoal)},
  );

  return (
    <Touchable
      aria-label={[t('outline.wordGoal'), description].join(
        t('common.listSeparator'),
      )}
      style={styles.container}
      onPress={editWordGoal}>
      <ProgressBar
        label={t('outline.wordGoal')}
        progress={wordCount / wordGoal}
      />
      <AppText variant="label" color="accent">
        {description}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: {gap: 8, justifyContent: 'center'},
});
