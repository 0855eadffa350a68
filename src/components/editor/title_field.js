import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_TITLE_LENGTH} from '../../utils/limits';
import {AppTextInput} from '../controls/app_text_input';
import {useEditor} from './editor_context';
import {TEXT_COLUMN_STYLE} from './text_column_style';
import {useIsBodyConstrained} from './use_is_body_constrained';

/** In a shorter window, the keyboard leaves too few lines to spare one for the title. */
const MIN_WINDOW_HEIGHT = 700;

export const TitleField = observer(function TitleField({onSubmit}) {
  const {t} = useTranslation();
  const {document} = useEditor();
  const isHidden = useIsBodyConstrained(MIN_WINDOW_HEIGHT);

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
      onSubmitEditing={onSubmit}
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
