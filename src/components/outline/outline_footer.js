import PlusIcon from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/button';
import {EmptyState} from '../controls/empty_state';
import {ICONS_BY_KIND} from '../record_display';
import {useColumnStyle} from '../use_column_style';
import {useOutline} from './outline_context';
import {useAddChapter} from './use_add_chapter';

export function OutlineFooter() {
  const {t} = useTranslation();
  const {sections} = useOutline();
  const columnStyle = useColumnStyle();
  const addChapter = useAddChapter();
  const isEmpty = sections.length === 0;
  const addButton = (
    <Button
      variant={isEmpty ? 'primary' : 'secondary'}
      icon={PlusIcon}
      label={t('outline.addChapter')}
      onPress={() => addChapter()}
    />
  );

  return isEmpty ? (
    <EmptyState
      icon={ICONS_BY_KIND.chapter}
      title={t('outline.emptyTitle')}
      message={t('outline.emptyMessage')}>
      {addButton}
    </EmptyState>
  ) : (
    <View style={[columnStyle, styles.footer]}>{addButton}</View>
  );
}

const styles = StyleSheet.create({footer: {paddingTop: 12}});
