import {createInstance} from 'i18next';
import {DEFAULT_LANGUAGE} from '../utils/languages';
import {formatNumber} from './format_number';
import english from './translations/en.json';

/** Each loads a language's text and date formats. English, the fallback, is always loaded. */
const TRANSLATION_LOADERS = {
  ar: () => [import('./translations/ar.json'), import('moment/locale/ar-ly')],
  de: () => [import('./translations/de.json'), import('moment/locale/de')],
  es: () => [import('./translations/es.json'), import('moment/locale/es')],
  fr: () => [import('./translations/fr.json'), import('moment/locale/fr')],
  pt: () => [import('./translations/pt.json'), import('moment/locale/pt-br')],
  ru: () => [import('./translations/ru.json'), import('moment/locale/ru')],
  zh: () => [import('./translations/zh.json'), import('moment/locale/zh-cn')],
};

const lazyBackend = {
  type: 'backend',
  init() {},
  async read(language, _namespace) {
    const [translation] = await Promise.all(TRANSLATION_LOADERS[language]());
    return translation.default;
  },
};

export function createI18n() {
  const i18n = createInstance().use(lazyBackend);
  i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React renders strings as text, so HTML escaping would show up as entities.
    interpolation: {escapeValue: false},
    partialBundledLanguages: true,
    resources: {[DEFAULT_LANGUAGE]: {translation: english}},
  });
  i18n.services.formatter.add('number', formatNumber);
  return i18n;
}
