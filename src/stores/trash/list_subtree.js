const CHILD_COLLECTION_NAMES = {
  folders: ['folders', 'items'],
  items: ['chapters'],
  chapters: ['pages'],
  pages: [],
};

/**
 * An entry is {collectionName, record}. `entries` holds rootEntry and all that
 * it contains. `trashedEntries` holds the descendants that were trashed
 * separately; their own content is in neither list.
 */
export function listSubtree(libraryStore, rootEntry) {
  const entries = [];
  const trashedEntries = [];

  function addEntry(entry) {
    entries.push(entry);
    for (const collectionName of CHILD_COLLECTION_NAMES[entry.collectionName]) {
      for (const record of libraryStore.listChildren(
        collectionName,
        entry.record.id,
      )) {
        if (record.deletedAt === null) {
          addEntry({collectionName, record});
        } else {
          trashedEntries.push({collectionName, record});
        }
      }
    }
  }

  addEntry(rootEntry);
  return {entries, trashedEntries};
}
