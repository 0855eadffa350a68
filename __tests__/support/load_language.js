import {createI18n} from '../../src/locales/create_i18n';

/** Resolves to an i18next instance that has switched to language. */
export async function loadLanguage(language) {
  const i18n = createI18n();
  await i18n.changeLanguage(language);
  return i18n;
}
