import {getSubtreeHeight} from '../../utils/folder_tree';
import {groupByField} from '../../utils/record_index';
import {canHoldSubtree} from '../library/folder_rules';
import {ensureNearestChapter} from './ensure_nearest_chapter';
import {getBookId, insertIntoOutline} from './outline_position';

/** Returns the nearest live ancestor with room for subtreeHeight levels, or null. */
function findNearestFolderId(
  libraryStore,
  {collectionName, record},
  subtreeHeight,
) {
  const {liveFoldersById} = libraryStore;
  const folderId = libraryStore
    .listAncestors(collectionName, record)
    .map(ancestor => ancestor.record.id)
    .findLast(
      id =>
        liveFoldersById.has(id) &&
        canHoldSubtree(liveFoldersById, id, subtreeHeight),
    );
  return folderId ?? null;
}

function restoreFolder(libraryStore, changes, entry) {
  const folders = libraryStore
    .listRecords('folders')
    .filter(folder => folder.deletedAt === null);
  const height = getSubtreeHeight(
    groupByField(folders, 'parentId'),
    entry.record.id,
  );
  changes.put('folders', {
    ...entry.record,
    parentId: findNearestFolderId(libraryStore, entry, height),
    deletedAt: null,
    updatedAt: Date.now(),
  });
}

function restoreItem(libraryStore, changes, entry) {
  changes.put('items', {
    ...entry.record,
    folderId: findNearestFolderId(libraryStore, entry, 0),
    deletedAt: null,
  });
}

/** A chapter or page needs its book, so a trashed book is restored with it. */
function restoreOutlineEntry(libraryStore, changes, entry) {
  const record = {...entry.record, deletedAt: null};
  if (entry.collectionName === 'pages') {
    const chapter = libraryStore.requireRecord('chapters', record.chapterId);
    if (chapter.deletedAt !== null) {
      record.chapterId = ensureNearestChapter(
        libraryStore,
        changes,
        chapter,
      ).id;
      record.order = libraryStore.getPages(record.chapterId).length;
    }
  }
  insertIntoOutline(libraryStore, changes, {...entry, record});

  const book = libraryStore.requireRecord(
    'items',
    getBookId(libraryStore, entry),
  );
  restoreItem(libraryStore, changes, {
    collectionName: 'items',
    record: {...book, updatedAt: Date.now()},
  });
}

const RESTORE_FUNCTIONS = {
  folders: restoreFolder,
  items: restoreItem,
  chapters: restoreOutlineEntry,
  pages: restoreOutlineEntry,
};

/** Returns a trashed entry to its parent, or to the nearest live one. */
export function restoreEntry(libraryStore, changes, entry) {
  RESTORE_FUNCTIONS[entry.collectionName](libraryStore, changes, entry);
}
