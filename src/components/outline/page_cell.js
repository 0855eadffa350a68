import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {MenuTouchable} from '../controls/menu_touchable';
import {getDisplayTitle, ICONS_BY_KIND} from '../record_display';
import {DragHandle} from './drag_handle';
import {usePageActions} from './use_page_actions';

export const PageCell = memo(function PageCell({row}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {actions, stepActions} = usePageActions(row);

  const page = row.record;
  const title = getDisplayTitle(t, page);
  const wordCountText = t('common.counts.word', {count: page.wordCount});
  const spokenParts = [
    title,
    t('common.kinds.page'),
    wordCountText,
    page.previewText,
  ].filter(Boolean);

  return (
    <>
      <MenuTouchable
        testID="page-cell"
        aria-label={spokenParts.join(t('common.listSeparator'))}
        actions={actions}
        containerStyle={styles.fill}
        style={styles.content}
        onPress={() => navigation.navigate('Editor', {documentId: page.id})}>
        <Icon icon={ICONS_BY_KIND.page} color="secondaryText" size={16} />
        <View style={styles.fill}>
          <AppText numberOfLines={2}>{title}</AppText>
          <View style={styles.details}>
            <AppText variant="caption" color="secondaryText">
              {page.previewText ? `${wordCountText} ·` : wordCountText}
            </AppText>
            {/* Its own element, because its direction can differ from the interface's. */}
            <AppText
              variant="caption"
              color="secondaryText"
              numberOfLines={1}
              style={styles.fill}>
              {page.previewText}
            </AppText>
          </View>
        </View>
      </MenuTouchable>
      <DragHandle title={title} stepActions={stepActions} />
    </>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  details: {flexDirection: 'row', gap: 4},
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 16,
    paddingStart: 16,
    paddingVertical: 8,
  },
});
