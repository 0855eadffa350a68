import {useNavigation} from '@react-navigation/native';
import PaperclipIcon from 'lucide-react-native/icons/paperclip';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {getRecordKind} from '../../stores/library/get_record_kind';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {Touchable} from '../controls/touchable';
import {formatPath, getDisplayTitle, ICONS_BY_KIND} from '../record_display';
import {useStores} from '../store_context';
import {useColumnStyle} from '../use_column_style';
import {useFocusedValue} from '../use_focused_value';
import {HighlightedText} from './highlighted_text';

function getRoute(kind, record, snippet) {
  switch (kind) {
    case 'book':
      return ['Outline', {bookId: record.id}];
    case 'chapter':
      return ['Outline', {bookId: record.bookId, chapterId: record.id}];
    default:
      return [
        'Editor',
        {documentId: record.id, searchQuery: snippet?.matchedText},
      ];
  }
}

export const SearchResultCell = observer(function SearchResultCell({entry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {libraryStore, searchStore} = useStores();
  const styles = useStyles(createStyles);
  const columnStyle = useColumnStyle();

  const {collectionName, record} = entry;
  const {terms} = searchStore.parsedQuery;
  const {snippet, attachmentNames} = searchStore.describeMatch(entry);
  const ancestors = useFocusedValue(() =>
    libraryStore.listAncestors(collectionName, record),
  );

  const kind = getRecordKind(entry);
  const title = getDisplayTitle(t, record);
  const excerpt = snippet?.text ?? record.previewText;
  const fileNames = attachmentNames.join(t('common.listSeparator'));
  const location =
    formatPath(
      t,
      ancestors.map(ancestor => ancestor.record),
    ) || t('library.allItems');
  const spokenParts = [
    title,
    t(`common.kinds.${kind}`),
    location,
    excerpt,
    fileNames,
  ].filter(Boolean);

  function openResult() {
    Keyboard.dismiss();
    navigation.navigate(...getRoute(kind, record, snippet));
  }

  return (
    <View style={columnStyle}>
      <Touchable
        testID="search-result"
        aria-label={spokenParts.join(t('common.listSeparator'))}
        style={styles.card}
        onPress={openResult}>
        <View style={styles.line}>
          <Icon icon={ICONS_BY_KIND[kind]} color="accent" size={20} />
          <HighlightedText
            variant="heading"
            numberOfLines={2}
            text={title}
            terms={record.title ? terms : []}
            style={styles.lineText}
          />
        </View>
        <View style={styles.details}>
          {Boolean(excerpt) && (
            <HighlightedText
              variant="detail"
              numberOfLines={2}
              text={excerpt}
              terms={terms}
            />
          )}
          {fileNames !== '' && (
            <View style={styles.attachmentLine}>
              <Icon icon={PaperclipIcon} color="secondaryText" size={14} />
              <HighlightedText
                variant="detail"
                numberOfLines={2}
                text={fileNames}
                terms={terms}
                style={styles.lineText}
              />
            </View>
          )}
          <AppText
            variant="caption"
            color="secondaryText"
            ellipsizeMode="head"
            numberOfLines={1}>
            {location}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderRadius: CARD_RADIUS,
      gap: 4,
      marginBottom: 8,
      padding: 12,
    },
    line: {alignItems: 'center', flexDirection: 'row', gap: 12},
    attachmentLine: {alignItems: 'center', flexDirection: 'row', gap: 4},
    lineText: {flex: 1},
    details: {gap: 4, paddingStart: 32},
  });
