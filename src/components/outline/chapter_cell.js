import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';
import {MenuButton} from '../controls/menu_button';
import {MenuTouchable} from '../controls/menu_touchable';
import {getDisplayTitle} from '../record_display';
import {describeDestination} from './describe_destination';
import {DragHandle} from './drag_handle';
import {useOutline} from './outline_context';
import {useChapterActions} from './use_chapter_actions';

export const ChapterCell = memo(function ChapterCell({row}) {
  const {t} = useTranslation();
  const {sections, toggleChapter} = useOutline();
  const {actions, stepActions} = useChapterActions(row);

  const {record: chapter, section, chapterIndex} = row;
  const isExpanded = !row.isLastInSection;
  const title = getDisplayTitle(t, chapter);
  const totals = [
    t('common.counts.page', {count: section.pages.length}),
    t('common.counts.word', {count: section.wordCount}),
  ];
  const spokenParts = [
    title,
    t('common.kinds.chapter'),
    describeDestination(t, {index: chapterIndex}, sections.length),
    ...totals,
  ];

  return (
    <>
      <MenuTouchable
        testID="chapter-cell"
        aria-label={spokenParts.join(t('common.listSeparator'))}
        aria-expanded={isExpanded}
        actions={actions}
        containerStyle={styles.fill}
        style={styles.content}
        onPress={() => toggleChapter(chapter.id)}>
        <View style={styles.marker}>
          <AppText variant="heading" color="accent">
            {chapterIndex + 1}
          </AppText>
          <Icon
            isDirectional
            icon={isExpanded ? ChevronDownIcon : ChevronRightIcon}
            color="secondaryText"
            size={16}
          />
        </View>
        <View style={styles.fill}>
          <AppText variant="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {totals.join(' · ')}
          </AppText>
        </View>
      </MenuTouchable>
      <View style={styles.menu}>
        <MenuButton
          actions={actions}
          icon={EllipsisIcon}
          label={t('outline.chapterActions', {title})}
          color="secondaryText"
          size={20}
        />
      </View>
      <DragHandle title={title} stepActions={stepActions} />
    </>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexDirection: 'row', paddingVertical: 12},
  marker: {alignItems: 'center', minWidth: 48, paddingHorizontal: 8},
  menu: {justifyContent: 'center'},
});
