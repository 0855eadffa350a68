import memoize from 'lodash/memoize';
import {ensureNearestChapter} from './ensure_nearest_chapter';
import {listSubtree} from './list_subtree';

/**
 * Splits everything under rootEntries into the entries to remove, by id, and
 * the separately trashed descendants that stay in Trash. Chapters and pages
 * cannot outlive their book, so they are removed with it.
 */
function partitionEntries(libraryStore, rootEntries) {
  const removedEntriesById = new Map();
  const trashedDescendants = [];

  const isInRemovedBook = ({collectionName, record}) =>
    libraryStore
      .listAncestors(collectionName, record)
      .some(
        ancestor =>
          ancestor.collectionName === 'items' &&
          removedEntriesById.has(ancestor.record.id),
      );

  function addSubtree(rootEntry) {
    const {entries, trashedEntries} = listSubtree(libraryStore, rootEntry);
    entries.forEach(entry => removedEntriesById.set(entry.record.id, entry));
    for (const entry of trashedEntries) {
      if (isInRemovedBook(entry)) {
        addSubtree(entry);
      } else {
        trashedDescendants.push(entry);
      }
    }
  }

  rootEntries.forEach(addSubtree);
  const orphanEntries = trashedDescendants.filter(
    ({record}) => !removedEntriesById.has(record.id),
  );
  return {removedEntriesById, orphanEntries};
}

function reattachOrphans(
  libraryStore,
  changes,
  {orphanEntries, removedEntriesById},
) {
  // Keyed by book, so that one commit adds at most one new chapter to a book.
  const getNewChapter = memoize(
    chapter => ensureNearestChapter(libraryStore, changes, chapter),
    chapter => chapter.bookId,
  );

  for (const {collectionName, record} of orphanEntries) {
    const ancestors = libraryStore
      .listAncestors(collectionName, record)
      .map(ancestor => ancestor.record);
    if (collectionName === 'pages') {
      const chapter = getNewChapter(ancestors.at(-1));
      changes.put('pages', {...record, chapterId: chapter.id});
    } else {
      const folder = ancestors.findLast(({id}) => !removedEntriesById.has(id));
      const fieldName = collectionName === 'folders' ? 'parentId' : 'folderId';
      changes.put(collectionName, {...record, [fieldName]: folder?.id ?? null});
    }
  }
}

/** Removes rootEntries permanently, with their content, media and versions. */
export function deleteEntries(libraryStore, changes, rootEntries) {
  const partition = partitionEntries(libraryStore, rootEntries);
  reattachOrphans(libraryStore, changes, partition);

  const {removedEntriesById} = partition;
  for (const {collectionName, record} of removedEntriesById.values()) {
    changes.remove(collectionName, record);
  }
  for (const collectionName of ['media', 'versions']) {
    libraryStore
      .listRecords(collectionName)
      .filter(record => removedEntriesById.has(record.ownerId))
      .forEach(record => changes.remove(collectionName, record));
  }
}
