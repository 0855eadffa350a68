import {formatDateTime, formatUpdatedTime} from '../../src/locales/format_time';
import {loadLanguage} from '../support/load_language';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const TIME = new Date(2026, 2, 5, 14, 30).getTime();

it.each([
  ['en', '5 minutes ago'],
  ['es', 'hace 5 minutos'],
  ['fr', 'il y a 5 minutes'],
  ['de', 'vor 5 Minuten'],
  ['pt', 'há 5 minutos'],
  ['ru', '5 минут назад'],
  ['zh', '5 分钟前'],
  ['ar', 'منذ 5 دقائق'],
])('in %s, formats a recent time as %s', async (language, expected) => {
  await loadLanguage(language);

  expect(formatUpdatedTime(TIME, language, TIME + 5 * MINUTE_MS)).toBe(
    expected,
  );
});

it('formats a time of a week ago as a date', () => {
  expect(formatUpdatedTime(TIME, 'en', TIME + 7 * DAY_MS)).toBe('Mar 5, 2026');
});

it('formats a future time as the present', () => {
  expect(formatUpdatedTime(TIME + DAY_MS, 'en', TIME)).toBe(
    'a few seconds ago',
  );
});

it('formats a date and time by the rules of the language', async () => {
  await loadLanguage('de');

  expect(formatDateTime(TIME, 'de')).toBe('5. März 2026 14:30');
});
