import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../locales/create_i18n';
import {useStores} from './store_context';

/** Renders children once the first language has loaded, and follows later changes. */
export const LanguageProvider = observer(function LanguageProvider({children}) {
  const {language} = useStores().settingsStore;
  const [i18n] = useState(createI18n);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    i18n.changeLanguage(language).then(() => setIsLoaded(true));
  }, [i18n, language]);

  return isLoaded && <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
});
