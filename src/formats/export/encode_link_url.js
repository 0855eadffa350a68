/**
 * A stray percent sign, an ASCII character that URIs forbid, a bracket after
 * the host, or a second number sign.
 */
const INVALID_CHARACTER =
  /%(?![\da-f]{2})|["<>\\^`{|}]|[[\]](?<=\/\/[^/?#]*[/?#].*)|#(?<=#.*#)/gi;

/** Browsers tolerate these characters; EPUB validators and Office libraries do not. */
export function encodeLinkUrl(url) {
  return url.replace(INVALID_CHARACTER, encodeURIComponent);
}
