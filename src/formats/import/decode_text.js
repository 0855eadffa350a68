import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {UnsupportedEncodingError} from './errors';

/** UTF-32, UTF-16 without a BOM and ISO-2022-JP all decode without an error. */
const MISDECODED_SEQUENCES = ['\0', '\x1b$B'];

function decodeUnicode(bytes) {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {
    fatal: true,
  });
  try {
    return decoder.decode(bytes);
  } catch (cause) {
    throw new UnsupportedEncodingError(
      `bytes is not valid ${decoder.encoding}`,
      {cause},
    );
  }
}

/** Decodes UTF-8, or UTF-16 with a BOM. Every line of the result ends in \n. */
export function decodeText(bytes) {
  const text = decodeUnicode(bytes);
  if (MISDECODED_SEQUENCES.some(sequence => text.includes(sequence))) {
    throw new UnsupportedEncodingError(
      'bytes contains NUL or an ISO-2022 escape',
    );
  }
  return text.replace(/\r\n?/g, '\n');
}
