import {getUtf8ByteLength} from './bytes';

/** Below the 2 MiB of Android's CursorWindow, which also holds the key. */
const MAX_VALUE_BYTES = 2000000;

/** Throws for a value that Android might store but could never read again. */
export function assertValueSizes(valuesByKey) {
  for (const [key, value] of Object.entries(valuesByKey)) {
    // A UTF-16 code unit takes at most 3 bytes, so short values need no encoding.
    const canExceedLimit = value.length * 3 > MAX_VALUE_BYTES;
    if (canExceedLimit && getUtf8ByteLength(value) > MAX_VALUE_BYTES) {
      throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
    }
  }
}
