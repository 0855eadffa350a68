import {useState} from 'react';
import {Button} from '../controls/button';
import {TextField} from '../controls/text_field';
import {Sheet} from './sheet';
import {useSheetSubmit} from './use_sheet_submit';

/** Asks for one line of text. The sheet stays open while payload.onSubmit(text) rejects. */
export function TextPromptSheet({payload}) {
  const {
    title,
    label,
    submitLabel,
    inputMode,
    maxLength,
    initialText = '',
  } = payload;
  const [text, setText] = useState(initialText);
  const {submitValue, errorMessage, clearError} = useSheetSubmit(
    payload.onSubmit,
  );

  function changeText(nextText) {
    setText(nextText);
    clearError();
  }

  return (
    <Sheet title={title} hasEdits={text !== initialText}>
      <TextField
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        errorMessage={errorMessage}
        inputMode={inputMode}
        label={label}
        maxLength={maxLength}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitValue(text)}
      />
      <Button label={submitLabel} onPress={() => submitValue(text)} />
    </Sheet>
  );
}
