import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {EditorCommand} from '../../editor/protocol';
import {MAX_TITLE_LENGTH} from '../../utils/limits';
import {AppTextInput} from '../controls/app_text_input';
import {useKeyboardVisible} from '../keyboard/use_keyboard_visible';
import {useStores} from '../store_context';
import {useEditor} from './editor_context';
import {TEXT_COLUMN_STYLE} from './text_column_style';

/** In a shorter window, the keyboard leaves too few lines to spare one for the title. */
const MIN_TALL_WINDOW_HEIGHT = 700;

export const TitleField = observer(function TitleField() {
  const {t} = useTranslation();
  const {editorStore} = useStores();
  const {document, sendCommand} = useEditor();
  const isKeyboardVisible = useKeyboardVisible();
  const isShort = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const isHidden = isShort && isKeyboardVisible && editorStore.isBodyFocused;

  return (
    <AppTextInput
      multiline
      aria-label={t('common.title')}
      autoFocus={!document.isStored && !document.isRemoved}
      enterKeyHint="next"
      maxLength={MAX_TITLE_LENGTH}
      placeholder={t('common.title')}
      style={[TEXT_COLUMN_STYLE, styles.input, isHidden && styles.hidden]}
      submitBehavior="submit"
      value={document.title}
      onChangeText={document.setTitle}
      onSubmitEditing={() =>
        sendCommand({type: EditorCommand.FOCUS, position: 'start'})
      }
    />
  );
});

const styles = StyleSheet.create({
  input: {
    fontSize: 24,
    fontWeight: '700',
    maxHeight: '25%',
    paddingVertical: 4,
  },
  hidden: {display: 'none'},
});
