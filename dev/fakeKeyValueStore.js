import {getUtf8ByteLength} from '../src/utils/bytes';
import {MEGABYTE} from '../src/utils/limits';

/** Android's CursorWindow cannot read a larger row. */
const MAX_VALUE_BYTES = 2 * MEGABYTE;
/** SQLite before 3.32 binds at most 999 variables, two for each entry. */
const MAX_KEYS_PER_CALL = 499;

function assertKeyCount(keyCount) {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new Error(`${keyCount} keys exceed ${MAX_KEYS_PER_CALL} per call`);
  }
}

function assertValidEntry([key, value]) {
  if (typeof value !== 'string') {
    throw new TypeError(`The value of ${key} is not a string`);
  }
  // A UTF-16 code unit takes at most 3 bytes, so short values need no encoding.
  const canExceedLimit = value.length * 3 > MAX_VALUE_BYTES;
  if (canExceedLimit && getUtf8ByteLength(value) > MAX_VALUE_BYTES) {
    throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes`);
  }
}

export function createFakeKeyValueStore({table, writeFaults}) {
  return {
    async getMany(keys) {
      assertKeyCount(keys.length);
      return Object.fromEntries(
        keys.map(key => [key, table.getValue(key) ?? null]),
      );
    },

    async setMany(valuesByKey) {
      const entries = Object.entries(valuesByKey);
      assertKeyCount(entries.length);
      entries.forEach(assertValidEntry);
      writeFaults.recordAllocatingWrite();
      await table.setEntries(entries);
    },

    async removeMany(keys) {
      assertKeyCount(keys.length);
      writeFaults.recordWrite();
      await table.deleteKeys(keys);
    },

    async getAllKeys() {
      return table.getKeys();
    },
  };
}
