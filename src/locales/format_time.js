import moment from 'moment';

/** The moment locales whose name differs from the language code. */
const MOMENT_LOCALES = {ar: 'ar-ly', pt: 'pt-br', zh: 'zh-cn'};

const MAX_RELATIVE_DAYS = 7;

function createMoment(timestamp, language) {
  return moment(timestamp).locale(MOMENT_LOCALES[language] ?? language);
}

/** Returns a relative time for the last week, and a date before that. */
export function formatUpdatedTime(
  timestamp,
  language,
  currentTime = Date.now(),
) {
  const time = createMoment(Math.min(timestamp, currentTime), language);
  return moment(currentTime).diff(time, 'days') < MAX_RELATIVE_DAYS
    ? time.from(currentTime)
    : time.format('ll');
}

export function formatDateTime(timestamp, language) {
  return createMoment(timestamp, language).format('lll');
}
