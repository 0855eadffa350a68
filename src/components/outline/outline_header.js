import {useNavigation} from '@react-navigation/native';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Button} from '../controls/button';
import {useColumnStyle} from '../use_column_style';
import {BookTitleField} from './book_title_field';
import {useOutline} from './outline_context';
import {WordGoalProgress} from './word_goal_progress';

export function OutlineHeader({book, isNew}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sections} = useOutline();
  const columnStyle = useColumnStyle();

  const wordCount = sumBy(sections, 'wordCount');
  const totals = [
    t('common.counts.chapter', {count: sections.length}),
    t('common.counts.word', {count: wordCount}),
  ];

  function openLastEditedPage() {
    const pages = sections.flatMap(section => section.pages);
    navigation.navigate('Editor', {documentId: maxBy(pages, 'updatedAt').id});
  }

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
      {wordCount > 0 && (
        <Button
          variant="secondary"
          icon={PenLineIcon}
          label={t('outline.continueWriting')}
          onPress={openLastEditedPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({header: {gap: 12, paddingBottom: 12}});
