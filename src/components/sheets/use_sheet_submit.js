import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../error_message';
import {useCloseSheet} from './sheet';

/**
 * submitValue(value) awaits onSubmit(value) and closes the sheet, or sets
 * errorMessage if it rejects. A second submission during the first is ignored.
 */
export function useSheetSubmit(onSubmit) {
  const {t} = useTranslation();
  const closeSheet = useCloseSheet();
  const isSubmittedRef = useRef(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function submitValue(value) {
    if (isSubmittedRef.current) {
      return;
    }
    isSubmittedRef.current = true;
    try {
      await onSubmit(value);
      closeSheet();
    } catch (error) {
      isSubmittedRef.current = false;
      setErrorMessage(getErrorMessage(t, error));
    }
  }

  return {submitValue, errorMessage, clearError: () => setErrorMessage(null)};
}
