import {createStore, delMany, entries, setMany} from 'idb-keyval';
import {createMemoryTable} from './memoryTable';

/** A memory table that also keeps the keys starting with keyPrefix in IndexedDB. */
export async function openIndexedDbTable(databaseName, keyPrefix = '') {
  const store = createStore(databaseName, 'entries');
  const memoryTable = createMemoryTable(await entries(store));

  return {
    ...memoryTable,

    async setEntries(newEntries) {
      const persistentEntries = newEntries.filter(([key]) =>
        key.startsWith(keyPrefix),
      );
      await setMany(persistentEntries, store);
      await memoryTable.setEntries(newEntries);
    },

    async deleteKeys(keys) {
      await delMany(keys, store);
      await memoryTable.deleteKeys(keys);
    },
  };
}
