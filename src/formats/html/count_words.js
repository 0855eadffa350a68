/** Kana and Han: these scripts put no space between words. */
const IDEOGRAPHS =
  '\\u3041-\\u3096\\u30a1-\\u30fa\\u30fc\\u3400-\\u9fff\\uf900-\\ufaff\\u{20000}-\\u{323af}';

/** White space, dashes, the ellipsis and full-width punctuation. */
const SEPARATORS =
  '\\s\\u200b\\u2012-\\u2015\\u2026\\u2e3a\\u2e3b\\u3001-\\u3011\\uff01\\uff0c\\uff1a\\uff1b\\uff1f';

/** Matching the white space after a word spares it the slow Unicode property test. */
const WORD = new RegExp(
  `[${IDEOGRAPHS}]|[\\p{L}\\p{N}][^${SEPARATORS}${IDEOGRAPHS}]*\\s*`,
  'gu',
);

const UNCOUNTED_CODE_UNIT = /[\n\udc00-\udfff]/g;

/**
 * Counts each Chinese or Japanese character as a word. A hyphen or apostrophe
 * joins two parts; a dash, also when typed as two hyphens, separates them.
 */
export function countWords(text) {
  return text.replace(/--/g, ' ').match(WORD)?.length ?? 0;
}

/** Counts code points, including spaces and excluding line breaks. */
export function countCharacters(text) {
  return text.length - (text.match(UNCOUNTED_CODE_UNIT)?.length ?? 0);
}
