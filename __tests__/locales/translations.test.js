import uniq from 'lodash/uniq';
import {LANGUAGES} from '../../src/utils/languages';
import {loadLanguage} from '../support/load_language';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Arabic expresses one and two by the noun's form, without a digit. */
const ARABIC_NOUN_FORM_SUFFIX = /_(one|two)$/;

function listEntries(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

async function loadTextsByKey(language) {
  const i18n = await loadLanguage(language);
  return new Map(listEntries(i18n.getResourceBundle(language, 'translation')));
}

function listPlaceholders(text) {
  return uniq(text.match(/{{.*?}}/g)).sort();
}

describe.each(LANGUAGES.map(({code}) => code))('%s', language => {
  it('has every English key, in each of its own plural forms', async () => {
    const {pluralCategories} = new Intl.PluralRules(language).resolvedOptions();
    const englishKeys = [...(await loadTextsByKey('en')).keys()];
    const expectedKeys = englishKeys.flatMap(key =>
      pluralCategories.map(category =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    const keys = [...(await loadTextsByKey(language)).keys()];

    expect(keys.sort()).toEqual(uniq(expectedKeys).sort());
  });

  it('has the placeholders of the English text', async () => {
    const englishTextsByKey = await loadTextsByKey('en');

    for (const [key, text] of await loadTextsByKey(language)) {
      const englishText = englishTextsByKey.get(
        key.replace(PLURAL_SUFFIX, '_other'),
      );
      const impliedCount =
        language === 'ar' && ARABIC_NOUN_FORM_SUFFIX.test(key)
          ? '{{count, number}}'
          : '';

      expect([key, listPlaceholders(text + impliedCount)]).toEqual([
        key,
        listPlaceholders(englishText),
      ]);
    }
  });
});
