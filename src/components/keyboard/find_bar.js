import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import XIcon from 'lucide-react-native/icons/x';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EditorCommand} from '../../editor/protocol';
import {useStyles} from '../../theme/theme_context';
import {IconButton} from '../controls/icon_button';
import {LiveText} from '../controls/live_text';
import {useEditor} from '../editor/editor_context';
import {useStores} from '../store_context';
import {useBackHandler} from '../use_back_handler';
import {FindField} from './find_field';
import {ReplaceRow} from './replace_row';

/** With an initialQuery, as from a search result, it leaves the keyboard closed. */
export const FindBar = observer(function FindBar({initialQuery, onClose}) {
  const {t} = useTranslation();
  const {isBodyFocused, matchCount, matchIndex, viewLoadCount} =
    useStores().editorStore;
  const {sendCommand} = useEditor();
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState(initialQuery);
  const findNext = () => sendCommand({type: EditorCommand.FIND_NEXT});

  useBackHandler(true, onClose);

  // LOAD_DOCUMENT ends the search, so each load repeats it.
  useEffect(() => {
    sendCommand({type: EditorCommand.FIND, query});
  }, [query, sendCommand, viewLoadCount]);

  useEffect(
    () => () => sendCommand({type: EditorCommand.FIND, query: ''}),
    [sendCommand],
  );

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <FindField
          autoFocus={initialQuery === ''}
          enterKeyHint="search"
          label={t('editor.find.query')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={findNext}>
          {query !== '' && (
            <LiveText variant="caption" color="secondaryText">
              {t('editor.find.position', {
                position: matchIndex + 1,
                total: matchCount,
              })}
            </LiveText>
          )}
        </FindField>
        <IconButton
          icon={ChevronUpIcon}
          label={t('editor.find.previous')}
          disabled={matchCount === 0}
          onPress={() => sendCommand({type: EditorCommand.FIND_PREVIOUS})}
        />
        <IconButton
          icon={ChevronDownIcon}
          label={t('editor.find.next')}
          disabled={matchCount === 0}
          onPress={findNext}
        />
        <IconButton
          icon={XIcon}
          label={t('editor.find.close')}
          onPress={onClose}
        />
      </View>
      {/* While the user edits the body, the toolbar takes this row's space. */}
      <ReplaceRow style={[styles.row, isBodyFocused && styles.hidden]} />
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    bar: {
      borderColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      gap: 4,
      paddingStart: 8,
      paddingVertical: 4,
    },
    row: {alignItems: 'center', flexDirection: 'row'},
    hidden: {display: 'none'},
  });
