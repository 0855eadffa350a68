import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parseLinkUrl} from '../../utils/link_url';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {Sheet, useCloseSheet} from './sheet';

/** Edits payload, {text, url}, and closes with the result. url is null for a new link. */
export function LinkSheet({payload}) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const urlInputRef = useRef(null);
  const [text, setText] = useState(payload.text);
  const [urlText, setUrlText] = useState(payload.url ?? '');
  const [isUrlRejected, setIsUrlRejected] = useState(false);

  function changeUrlText(nextUrlText) {
    setUrlText(nextUrlText);
    setIsUrlRejected(false);
  }

  function submitLink() {
    const url = parseLinkUrl(urlText);
    if (url) {
      closeSheet({text: text.trim() === '' ? '' : text, url});
    } else {
      setIsUrlRejected(true);
    }
  }

  return (
    <Sheet
      title={t(payload.url ? 'editor.link.edit' : 'editor.link.add')}
      hasEdits={text !== payload.text || urlText !== (payload.url ?? '')}>
      <TextField
        enterKeyHint="next"
        submitBehavior="submit"
        label={t('editor.link.text')}
        value={text}
        onChangeText={setText}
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
    </Sheet>
  );
}
