import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose, utf8toString} from '@exodus/bytes/utf8.js';

export function encodeBase64(bytes) {
  return toBase64(bytes);
}

export function decodeBase64(base64) {
  return fromBase64(base64);
}

/** A lone surrogate in text is encoded as U+FFFD. */
export function encodeUtf8(text) {
  return utf8fromStringLoose(text);
}

/** Throws if bytes is not valid UTF-8. */
export function decodeUtf8(bytes) {
  return utf8toString(bytes);
}

export function getUtf8ByteLength(text) {
  return encodeUtf8(text).length;
}
