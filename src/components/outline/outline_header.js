import sumBy from 'lodash/sumBy';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {useColumnStyle} from '../use_column_style';
import {BookTitleField} from './book_title_field';
import {useOutline} from './outline_context';
import {WordGoalProgress} from './word_goal_progress';
import {WriteButton} from './write_button';

export function OutlineHeader({book, isNew}) {
  const {t} = useTranslation();
  const {sections} = useOutline();
  const columnStyle = useColumnStyle();

  const wordCount = sumBy(sections, 'wordCount');
  const totals = [
    t('common.counts.chapter', {count: sections.length}),
    t('common.counts.word', {count: wordCount}),
  ];

  return (
    <View style={[columnStyle, styles.header]}>
      <View>
        <BookTitleField book={book} autoFocus={isNew} />
        <AppText variant="detail" color="secondaryText">
          {totals.join(' · ')}
        </AppText>
      </View>
      {Boolean(book.wordGoal) && (
        <WordGoalProgress book={book} wordCount={wordCount} />
      )}
      <WriteButton />
    </View>
  );
}

const styles = StyleSheet.create({header: {gap: 12, paddingBottom: 12}});
