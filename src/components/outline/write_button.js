import {useNavigation} from '@react-navigation/native';
import maxBy from 'lodash/maxBy';
import PenLineIcon from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {Button} from '../controls/button';
import {useOutline} from './outline_context';

/** Opens the end of the page edited last, or the first page of a book without words. */
export function WriteButton() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {sections} = useOutline();
  const pages = sections.flatMap(section => section.pages);
  const hasWords = pages.some(page => page.wordCount > 0);

  function openPage() {
    const {id} = hasWords ? maxBy(pages, 'updatedAt') : pages[0];
    navigation.navigate('Editor', {documentId: id, focusPosition: 'end'});
  }

  return pages.length === 0 ? null : (
    <Button
      icon={PenLineIcon}
      label={t(hasWords ? 'outline.continueWriting' : 'outline.startWriting')}
      onPress={openPage}
    />
  );
}
