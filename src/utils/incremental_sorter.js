function findInsertionIndex(sortedRecords, record, compare, startIndex) {
  let low = startIndex;
  let high = sortedRecords.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sortedRecords[middle], record) <= 0) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/**
 * Returns sortRecords(records) for immutable records. It compares only those
 * absent from its previous call: on Android, each Intl.Collator comparison is a
 * call into Java, and a full sort of 10,000 titles makes about 120,000.
 */
export function createIncrementalSorter(compare) {
  let sortedRecords = [];

  return function sortRecords(records) {
    const previousRecords = new Set(sortedRecords);
    const addedRecords = records.filter(
      record => !previousRecords.delete(record),
    );
    const keptRecords = sortedRecords.filter(
      record => !previousRecords.has(record),
    );

    sortedRecords = [];
    let keptIndex = 0;
    for (const record of addedRecords.sort(compare)) {
      const insertionIndex = findInsertionIndex(
        keptRecords,
        record,
        compare,
        keptIndex,
      );
      while (keptIndex < insertionIndex) {
        sortedRecords.push(keptRecords[keptIndex++]);
      }
      sortedRecords.push(record);
    }
    sortedRecords = sortedRecords.concat(keptRecords.slice(keptIndex));
    return sortedRecords;
  };
}
