/** The backing data of a fake store: synchronous reads and atomic batch writes. */
export function createMemoryTable(initialEntries = []) {
  const valuesByKey = new Map(initialEntries);

  return {
    getValue: key => valuesByKey.get(key),

    getKeys: () => [...valuesByKey.keys()],

    async setEntries(entries) {
      entries.forEach(([key, value]) => valuesByKey.set(key, value));
    },

    async deleteKeys(keys) {
      keys.forEach(key => valuesByKey.delete(key));
    },
  };
}
