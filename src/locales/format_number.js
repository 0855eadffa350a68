import memoize from 'lodash/memoize';

// Systems disagree on the default digits for Arabic, so the app always uses 0-9.
const getNumberFormat = memoize(
  language => new Intl.NumberFormat(`${language}-u-nu-latn`),
);

export function formatNumber(value, language) {
  return getNumberFormat(language).format(value);
}
