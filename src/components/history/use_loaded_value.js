import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../error_message';

/** Calls loadValue once, on mounting, and returns {isLoaded, value, errorMessage}. */
export function useLoadedValue(loadValue) {
  const {t} = useTranslation();
  const [initialLoadValue] = useState(() => loadValue);
  const [{isLoaded, value, error}, setResult] = useState({isLoaded: false});

  useEffect(() => {
    initialLoadValue().then(
      loadedValue => setResult({isLoaded: true, value: loadedValue}),
      loadError => setResult({isLoaded: false, error: loadError}),
    );
  }, [initialLoadValue]);

  return {isLoaded, value, errorMessage: error && getErrorMessage(t, error)};
}
