import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MAX_TITLE_LENGTH} from '../../utils/limits';
import {AppTextInput} from '../controls/app_text_input';
import {Button} from '../controls/button';
import {ErrorText} from '../controls/error_text';
import {getErrorMessage} from '../error_message';
import {useStores} from '../store_context';
import {useConfirmation} from '../use_confirmation';

/**
 * Saves each change at once, so no edit is pending when the user leaves the
 * screen or the app. After a failed save, leaving needs a confirmation.
 */
export function BookTitleField({book, autoFocus}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {libraryStore} = useStores();
  const confirmAction = useConfirmation();
  // The stored title is trimmed, so the field shows draftTitle during an edit.
  const [draftTitle, setDraftTitle] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  /** Resolves to whether title was saved. */
  async function saveTitle(title) {
    try {
      await libraryStore.renameItem(book.id, title);
      setErrorMessage(null);
      return true;
    } catch (error) {
      setErrorMessage(getErrorMessage(t, error));
      return false;
    }
  }

  function changeTitle(title) {
    setDraftTitle(title);
    saveTitle(title);
  }

  async function finishEdit() {
    if (draftTitle !== null && (await saveTitle(draftTitle))) {
      setDraftTitle(title => (title === draftTitle ? null : title));
    }
  }

  usePreventRemove(errorMessage !== null, async ({data}) => {
    const canLeave =
      (await saveTitle(draftTitle)) ||
      (await confirmAction({
        title: t('outline.unsavedTitle'),
        message: errorMessage,
        confirmLabel: t('outline.discard'),
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return (
    <>
      <AppTextInput
        multiline
        aria-label={t('common.title')}
        autoFocus={autoFocus}
        enterKeyHint="done"
        maxLength={MAX_TITLE_LENGTH}
        placeholder={t('common.untitled')}
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        style={styles.input}
        value={draftTitle ?? book.title}
        onBlur={finishEdit}
        onChangeText={changeTitle}
      />
      <ErrorText message={errorMessage} />
      {errorMessage !== null && (
        <Button
          variant="secondary"
          label={t('common.retry')}
          style={styles.retryButton}
          onPress={finishEdit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {fontSize: 28, fontWeight: '700', paddingVertical: 4},
  retryButton: {marginVertical: 8},
});
