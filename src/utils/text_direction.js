/** The Unicode blocks of right-to-left scripts, from Hebrew to Arabic Extended-A. */
export const RTL_RANGES = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';
export const RTL_CHARACTER = new RegExp(`[${RTL_RANGES}]`);

const LETTER = /\p{L}/u;

/** Returns 'ltr' or 'rtl' by the first letter of text, or null if it has none. */
export function getTextDirection(text) {
  const letter = LETTER.exec(text)?.[0];
  if (!letter) {
    return null;
  }
  return RTL_CHARACTER.test(letter) ? 'rtl' : 'ltr';
}
