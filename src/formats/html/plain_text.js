import unescape from 'lodash/unescape';

/** A br at the end of a paragraph or item only keeps its last line visible. */
const LINE_START = /<(?:p|li|pre)\b[^>]*>|<br ?\/?>(?!<\/(?:p|li)>|<[uo]l>)/g;
const TAG = /<[^>]*>/g;

/**
 * Returns the text of canonicalHtml with one line per paragraph, list item and
 * line break. Canonical HTML escapes every literal angle bracket, so no parser
 * is needed.
 */
export function getPlainText(canonicalHtml) {
  const text = canonicalHtml.replace(LINE_START, '\n').replace(TAG, '');
  return unescape(text.startsWith('\n') ? text.slice(1) : text);
}
