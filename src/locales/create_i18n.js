import {createInstance} from 'i18next';
import {DEFAULT_LANGUAGE} from '../utils/languages';
import english from './en';
import {formatNumber} from './format_number';

/** English is the fallback, so it is always loaded. The others load when selected. */
const TRANSLATION_LOADERS = {
  ar: () => import('./ar'),
  de: () => import('./de'),
  es: () => import('./es'),
  fr: () => import('./fr'),
  pt: () => import('./pt'),
  ru: () => import('./ru'),
  zh: () => import('./zh'),
};

const lazyBackend = {
  type: 'backend',
  init() {},
  async read(language, _namespace) {
    return (await TRANSLATION_LOADERS[language]()).default;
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
