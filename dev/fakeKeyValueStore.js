import {assertValueSizes} from '../src/utils/assert_value_sizes';

/** SQLite before 3.32 binds at most 999 variables, two for each entry. */
const MAX_KEYS_PER_CALL = 499;

function assertKeyCount(keyCount) {
  if (keyCount > MAX_KEYS_PER_CALL) {
    throw new Error(`${keyCount} keys exceed ${MAX_KEYS_PER_CALL} per call`);
  }
}

function assertStringValue([key, value]) {
  if (typeof value !== 'string') {
    throw new TypeError(`The value of ${key} is not a string`);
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
      entries.forEach(assertStringValue);
      assertValueSizes(valuesByKey);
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
