import memoize from 'lodash/memoize';

/**
 * The soft hyphen, combining accents, and the optional vowel marks of Hebrew
 * and Arabic. The marks of Indic scripts and kana are part of the spelling.
 */
const IGNORED_RANGES =
  '\\u0300-\\u036f\\u00ad\\u0591-\\u05bd\\u05c1-\\u05c2\\u0640\\u064b-\\u065f\\u0670';

/** Accented Latin and Greek letters, ё, and alef with hamza. й is a letter of its own. */
const ACCENTED_RANGES =
  '\\u00e0-\\u024f\\u0390\\u03ac-\\u03b0\\u03ca-\\u03ce\\u0451\\u0622\\u0623\\u0625\\u1e00-\\u1fff';

/** Variants that Unicode does not decompose, by the character that they fold to. */
const VARIANTS = {
  ' ': '\u00a0\u202f',
  "'": '‘’‚‛ʼ‹›',
  '"': '“”„‟«»',
  d: 'đ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  σ: 'ς',
};

/* eslint-disable no-misleading-character-class -- Marks match on their own. */
const IGNORED_CHARACTER = new RegExp(`[${IGNORED_RANGES}]`, 'g');
const FOLDABLE_CHARACTER = new RegExp(
  `[${IGNORED_RANGES}${ACCENTED_RANGES}${Object.values(VARIANTS).join('')}]`,
  'g',
);
/* eslint-enable no-misleading-character-class */

const foldCharacter = memoize(character => {
  if (character.match(IGNORED_CHARACTER)) {
    return '';
  }
  const [base] = character.normalize('NFD');
  return (
    Object.keys(VARIANTS).find(key => VARIANTS[key].includes(base)) ?? base
  );
});

/**
 * Returns text without case, accents and quote style. Each code unit becomes
 * one code unit, except that ignored characters are removed.
 */
export function foldText(text) {
  return text.toLowerCase().replace(FOLDABLE_CHARACTER, foldCharacter);
}

/** Returns a function that maps ascending indexes of foldedText to indexes of text. */
export function createIndexMapper(text, foldedText) {
  const ignoredMatches =
    text.length > foldedText.length
      ? [...text.matchAll(IGNORED_CHARACTER)]
      : [];
  let ignoredCount = 0;

  return function mapIndex(foldedIndex) {
    while (ignoredMatches[ignoredCount]?.index <= foldedIndex + ignoredCount) {
      ignoredCount += 1;
    }
    return foldedIndex + ignoredCount;
  };
}

/**
 * Returns the {start, end} in text of each occurrence of query, without
 * overlaps. query is literal text, compared through foldText. A range includes
 * the combining accents of its last letter.
 */
export function findMatchRanges(text, query) {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') {
    return [];
  }
  const foldedText = foldText(text);
  const mapIndex = createIndexMapper(text, foldedText);
  const ranges = [];
  let startIndex = foldedText.indexOf(foldedQuery);
  while (startIndex !== -1) {
    const endIndex = startIndex + foldedQuery.length;
    ranges.push({start: mapIndex(startIndex), end: mapIndex(endIndex)});
    startIndex = foldedText.indexOf(foldedQuery, endIndex);
  }
  return ranges;
}
