import {formatFileSize} from '../../src/locales/format_file_size';
import {loadLanguage} from '../support/load_language';

it.each([
  ['en', 0, '0 B'],
  ['en', 1536, '1.5 KB'],
  ['en', 50 * 1024 ** 2, '50 MB'],
  ['en', 2 * 1024 ** 3, '2 GB'],
  ['fr', 1536, '1,5 Ko'],
])('in %s, formats %i bytes as %s', async (language, sizeBytes, expected) => {
  const {t} = await loadLanguage(language);

  expect(formatFileSize(t, sizeBytes)).toBe(expected);
});
