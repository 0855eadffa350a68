import {types} from 'mobx-state-tree';
import {
  EMPTY_COLLECTION,
  findRecord,
  findVersions,
  getShardIndex,
  getShardKey,
  listRecords,
} from '../../storage/collections';
import {RecordNotFoundError} from '../../utils/errors';
import {getPathIds, listDescendants} from '../../utils/folder_tree';
import {memoizeWeakly} from '../../utils/memoize_weakly';
import {sortByOrder} from '../../utils/ordering';
import {groupByField, indexById} from '../../utils/record_index';

/** The collection and the field that identify a record's parent. */
const PARENT_REFERENCES = {
  folders: {collectionName: 'folders', fieldName: 'parentId'},
  items: {collectionName: 'folders', fieldName: 'folderId'},
  chapters: {collectionName: 'items', fieldName: 'bookId'},
  pages: {collectionName: 'chapters', fieldName: 'chapterId'},
};

const isOutsideTrash = record => record.deletedAt === null;

/**
 * Indexes are cached by collection. MobX caches a view only while a component
 * observes it, and commits use these indexes in loops.
 */
function createGroupIndex(fieldName) {
  return memoizeWeakly(collection =>
    groupByField(listRecords(collection), fieldName),
  );
}

const CHILD_INDEXES = {
  folders: createGroupIndex('parentId'),
  items: createGroupIndex('folderId'),
  chapters: createGroupIndex('bookId'),
  pages: createGroupIndex('chapterId'),
  media: createGroupIndex('ownerId'),
};

const indexLiveFolders = memoizeWeakly(collection => {
  const folders = listRecords(collection).filter(isOutsideTrash);
  const rows = listDescendants(groupByField(folders, 'parentId'), null);
  return indexById(rows.map(row => row.folder));
});

/**
 * The committed records and their indexes. A record is live if neither it nor
 * any of its ancestors has deletedAt.
 */
export const LibraryRecords = types
  .model('LibraryRecords', {
    folders: types.frozen(EMPTY_COLLECTION),
    items: types.frozen(EMPTY_COLLECTION),
    chapters: types.frozen(EMPTY_COLLECTION),
    pages: types.frozen(EMPTY_COLLECTION),
    media: types.frozen(EMPTY_COLLECTION),
    versions: types.frozen(EMPTY_COLLECTION),
    settings: types.frozen({}),
    fonts: types.frozen([]),
    unreadableKeys: types.frozen([]),
  })
  .views(self => ({
    getRecord(collectionName, id) {
      return findRecord(self[collectionName], id);
    },

    requireRecord(collectionName, id) {
      const record = self.getRecord(collectionName, id);
      if (!record) {
        throw new RecordNotFoundError(`${collectionName} has no id ${id}`);
      }
      return record;
    },

    /** Includes trashed records. */
    listRecords(collectionName) {
      return listRecords(self[collectionName]);
    },

    /** Returns the records of collectionName under parentId, trashed ones included. */
    listChildren(collectionName, parentId) {
      const getIndex = CHILD_INDEXES[collectionName];
      return getIndex(self[collectionName]).get(parentId) ?? [];
    },

    /** Returns {collectionName, record} for each ancestor of record, outermost first. */
    listAncestors(collectionName, record) {
      const reference = PARENT_REFERENCES[collectionName];
      const parentId = record[reference.fieldName];
      const parent =
        parentId !== null && self.getRecord(reference.collectionName, parentId);
      if (!parent) {
        return [];
      }
      return [
        ...self.listAncestors(reference.collectionName, parent),
        {collectionName: reference.collectionName, record: parent},
      ];
    },

    isLive(collectionName, id) {
      const record = self.getRecord(collectionName, id);
      return (
        record !== undefined &&
        isOutsideTrash(record) &&
        self
          .listAncestors(collectionName, record)
          .every(ancestor => isOutsideTrash(ancestor.record))
      );
    },

    get liveFoldersById() {
      return indexLiveFolders(self.folders);
    },

    get liveFolders() {
      return [...self.liveFoldersById.values()];
    },

    get liveFoldersByParentId() {
      return groupByField(self.liveFolders, 'parentId');
    },

    /** Returns the live folders from the top level down to folderId. */
    getFolderPath(folderId) {
      const {liveFoldersById} = self;
      const pathIds = getPathIds(liveFoldersById, folderId);
      return pathIds.map(id => liveFoldersById.get(id));
    },

    get liveItems() {
      const {liveFoldersById} = self;
      return listRecords(self.items).filter(
        item =>
          item.deletedAt === null &&
          (item.folderId === null || liveFoldersById.has(item.folderId)),
      );
    },

    getChapters(bookId) {
      const chapters = self.listChildren('chapters', bookId);
      return sortByOrder(chapters.filter(isOutsideTrash));
    },

    getPages(chapterId) {
      const pages = self.listChildren('pages', chapterId);
      return sortByOrder(pages.filter(isOutsideTrash));
    },

    getMedia(ownerId) {
      return self.listChildren('media', ownerId);
    },

    /** Versions are in memory from the first commit or readSnapshot on. */
    getVersions(ownerId) {
      return findVersions(self.versions, ownerId);
    },

    /** A commit that changes the versions of ownerId rejects unless this is true. */
    hasReadableVersions(ownerId) {
      const shardKey = getShardKey('versions', getShardIndex(ownerId));
      return !self.unreadableKeys.includes(shardKey);
    },
  }))
  .actions(self => ({
    setLibrary(library) {
      Object.assign(self, library);
    },
  }));
