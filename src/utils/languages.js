export const DEFAULT_LANGUAGE = 'en';

/** `name` is the language's own name. `fontSubset` is its script in the font catalog. */
export const LANGUAGES = [
  {code: 'en', name: 'English', direction: 'ltr', fontSubset: 'latin'},
  {code: 'es', name: 'Español', direction: 'ltr', fontSubset: 'latin'},
  {code: 'fr', name: 'Français', direction: 'ltr', fontSubset: 'latin'},
  {code: 'de', name: 'Deutsch', direction: 'ltr', fontSubset: 'latin'},
  {code: 'pt', name: 'Português', direction: 'ltr', fontSubset: 'latin'},
  {code: 'ru', name: 'Русский', direction: 'ltr', fontSubset: 'cyrillic'},
  {
    code: 'zh',
    name: '简体中文',
    direction: 'ltr',
    fontSubset: 'chinese-simplified',
  },
  {code: 'ar', name: 'العربية', direction: 'rtl', fontSubset: 'arabic'},
];

/** Returns the supported language of a tag such as "pt-BR", or undefined. */
export function findLanguage(languageTag) {
  const [code] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find(language => language.code === code);
}

/** Returns the code of the first supported tag of languageTags, or English. */
export function selectLanguageCode(languageTags) {
  return languageTags.map(findLanguage).find(Boolean)?.code ?? DEFAULT_LANGUAGE;
}
