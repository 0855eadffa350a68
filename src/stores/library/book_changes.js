import {renumberRecords} from '../../utils/ordering';

/** Stores records as siblings in the given order, writing only those that changed. */
export function putSiblings(libraryStore, changes, collectionName, records) {
  for (const record of renumberRecords(records)) {
    if (record !== libraryStore.getRecord(collectionName, record.id)) {
      changes.put(collectionName, record);
    }
  }
}

/** Every change inside a book updates the book's updatedAt. */
export function touchBook(libraryStore, changes, bookId) {
  const book = libraryStore.requireRecord('items', bookId);
  changes.put('items', {...book, updatedAt: Date.now()});
}
