import {loadLanguage} from '../support/load_language';

it.each([
  ['en', 1, '1 word'],
  ['en', 12000, '12,000 words'],
  ['de', 12000, '12.000 Wörter'],
  ['ru', 21, '21 слово'],
  ['ru', 22, '22 слова'],
  ['ru', 25, '25 слов'],
  ['zh', 2, '2 字'],
  ['ar', 2, 'كلمتان'],
  ['ar', 3, '3 كلمات'],
])('in %s, formats %i words as %s', async (language, count, expected) => {
  const i18n = await loadLanguage(language);

  expect(i18n.t('common.counts.word', {count})).toBe(expected);
});

it('falls back to English for a missing key', async () => {
  const i18n = await loadLanguage('de');

  i18n.removeResourceBundle('de', 'translation');

  expect(i18n.t('library.newNote')).toBe('New note');
});

it('loads only English and the selected language', async () => {
  const i18n = await loadLanguage('de');

  expect(Object.keys(i18n.store.data)).toEqual(['en', 'de']);
});

it.each(['<b>&"x"', '$t(common.back)', '{{title}}', '$& $1'])(
  'inserts the title %s as text',
  async title => {
    const i18n = await loadLanguage('en');

    expect(i18n.t('trash.deleteTitle', {title})).toBe(`Delete “${title}”?`);
  },
);
