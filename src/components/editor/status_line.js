import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';
import {useStores} from '../store_context';
import {useEditor} from './editor_context';
import {TEXT_COLUMN_STYLE} from './text_column_style';
import {useIsBodyConstrained} from './use_is_body_constrained';

/** Above the keyboard, a phone in landscape has room for only a few lines. */
const MIN_WINDOW_HEIGHT = 480;

/**
 * Shows a pending insertion, or else the counts of the selection or the
 * document, with children at the end.
 */
export const StatusLine = observer(function StatusLine({children}) {
  const {t} = useTranslation();
  const {editorStore, mediaStore} = useStores();
  const {selectionCounts} = editorStore;
  const {document} = useEditor();
  const {wordCount, characterCount} = selectionCounts ?? document.counts;

  const isConstrained = useIsBodyConstrained(MIN_WINDOW_HEIGHT);

  if (isConstrained && !children) {
    return null;
  }

  const countsText = t(
    selectionCounts ? 'editor.selectionCounts' : 'editor.counts',
    {
      words: t('common.counts.word', {count: wordCount}),
      characters: t('common.counts.character', {count: characterCount}),
    },
  );

  return (
    <View style={[TEXT_COLUMN_STYLE, styles.line]}>
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {mediaStore.hasPendingInsertion(document)
          ? t('editor.insertion.status')
          : countsText}
      </AppText>
      {children}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {alignItems: 'center', flexDirection: 'row', gap: 8},
  text: {flex: 1, fontVariant: ['tabular-nums'], paddingVertical: 4},
});
