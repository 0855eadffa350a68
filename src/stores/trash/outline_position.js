import {putSiblings, touchBook} from '../library/book_changes';

function isOutlineEntry({collectionName}) {
  return collectionName === 'chapters' || collectionName === 'pages';
}

/** Returns the id of the book that contains a chapter or page entry. */
export function getBookId(libraryStore, {collectionName, record}) {
  return collectionName === 'chapters'
    ? record.bookId
    : libraryStore.requireRecord('chapters', record.chapterId).bookId;
}

function listSiblings(libraryStore, {collectionName, record}) {
  const records =
    collectionName === 'chapters'
      ? libraryStore.getChapters(record.bookId)
      : libraryStore.getPages(record.chapterId);
  return records.filter(({id}) => id !== record.id);
}

/** Closes the gap in `order` that a chapter or page leaves. Other entries have none. */
export function removeFromOutline(libraryStore, changes, entry) {
  if (isOutlineEntry(entry) && entry.record.deletedAt === null) {
    const siblings = listSiblings(libraryStore, entry);
    putSiblings(libraryStore, changes, entry.collectionName, siblings);
    touchBook(libraryStore, changes, getBookId(libraryStore, entry));
  }
}

/** Stores a chapter or page among its siblings, at the index that its `order` gives. */
export function insertIntoOutline(libraryStore, changes, entry) {
  const siblings = listSiblings(libraryStore, entry);
  siblings.splice(entry.record.order, 0, entry.record);
  putSiblings(libraryStore, changes, entry.collectionName, siblings);
}
