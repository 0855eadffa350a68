import {useNavigation} from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import PinIcon from 'lucide-react-native/icons/pin';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatUpdatedTime} from '../../locales/format_time';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {useItemActions} from '../library/use_item_actions';
import {getDisplayTitle, ICONS_BY_KIND} from '../record_display';
import {useStores} from '../store_context';
import {useFocusedValue} from '../use_focused_value';
import {RecordCard} from './record_card';

function describeBook(t, sections) {
  return [
    t('common.counts.chapter', {count: sections.length}),
    t('common.counts.word', {count: sumBy(sections, 'wordCount')}),
  ].join(t('common.listSeparator'));
}

/** currentTime is the reference for the "updated" time. */
export const ItemCell = observer(function ItemCell({item, currentTime}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {bookStore, libraryListStore, libraryStore} = useStores();
  const actions = useItemActions(item);
  const sections = useFocusedValue(
    () => item.kind === 'book' && bookStore.getSections(item.id),
  );

  const summary = sections ? describeBook(t, sections) : item.previewText;
  const title = getDisplayTitle(t, item);
  const showsFolder = libraryListStore.currentFolderId === null;
  const details = [
    formatUpdatedTime(item.updatedAt, i18n.language, currentTime),
    showsFolder && libraryStore.liveFoldersById.get(item.folderId)?.name,
  ].filter(Boolean);
  const spokenParts = [
    title,
    t(`common.kinds.${item.kind}`),
    item.isPinned && t('library.pinned'),
    ...details,
    summary,
  ].filter(Boolean);

  function openItem() {
    if (item.kind === 'book') {
      navigation.navigate('Outline', {bookId: item.id});
    } else {
      navigation.navigate('Editor', {documentId: item.id});
    }
  }

  return (
    <RecordCard
      testID="item-cell"
      aria-label={spokenParts.join(t('common.listSeparator'))}
      actions={actions}
      onPress={openItem}>
      <View style={styles.icon}>
        <Icon icon={ICONS_BY_KIND[item.kind]} color="accent" size={20} />
      </View>
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(summary) && (
          <AppText variant="detail" numberOfLines={2}>
            {summary}
          </AppText>
        )}
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {details.join(' · ')}
        </AppText>
      </View>
      {item.isPinned && (
        <View style={styles.icon}>
          <Icon icon={PinIcon} color="secondaryText" size={16} />
        </View>
      )}
    </RecordCard>
  );
});

const styles = StyleSheet.create({
  icon: {height: 24, justifyContent: 'center'},
  text: {flex: 1, gap: 4},
});
