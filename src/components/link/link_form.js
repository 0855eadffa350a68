import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseLinkUrl} from '../../utils/link_url';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';

/** Calls onEdit on each change, and onSubmit({text, url}) with a valid link. */
export function LinkForm({initialLink, onEdit, onSubmit}) {
  const {t} = useTranslation();
  const urlInputRef = useRef(null);
  const [text, setText] = useState(initialLink.text);
  const [urlText, setUrlText] = useState(initialLink.url ?? '');
  const [isUrlRejected, setIsUrlRejected] = useState(false);

  function changeText(nextText) {
    setText(nextText);
    onEdit();
  }

  function changeUrlText(nextUrlText) {
    setUrlText(nextUrlText);
    setIsUrlRejected(false);
    onEdit();
  }

  function submitLink() {
    const url = parseLinkUrl(urlText);
    if (url) {
      onSubmit({text: text.trim() === '' ? '' : text, url});
    } else {
      setIsUrlRejected(true);
    }
  }

  return (
    <>
      <TextField
        enterKeyHint="next"
        submitBehavior="submit"
        label={t('editor.link.text')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => urlInputRef.current.focus()}
      />
      <TextField
        ref={urlInputRef}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        inputMode="url"
        submitBehavior="submit"
        errorMessage={isUrlRejected ? t('editor.link.invalidUrl') : null}
        label={t('editor.link.url')}
        placeholder={t('editor.link.urlExample')}
        value={urlText}
        onChangeText={changeUrlText}
        onSubmitEditing={submitLink}
      />
      <Button label={t('common.save')} onPress={submitLink} />
    </>
  );
}
