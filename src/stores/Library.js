import {getEnv} from 'mobx-state-tree';
import {normalizeHtml} from '../formats/html/normalize_html';
import {readBodies} from '../storage/bodies';
import {createLibraryDatabase} from '../storage/library_database';
import {resolvePath} from '../storage/media_files';
import {RecordNotFoundError} from '../utils/errors';
import {getSubtreeHeight} from '../utils/folder_tree';
import {
  createFolderRecord,
  createNoteRecord,
  normalizeTitle,
} from './library/create_records';
import {
  assertDepthAllowed,
  assertNoCycle,
  parseFolderName,
} from './library/folder_rules';
import {LibraryRecords} from './models/LibraryRecords';

/** The library's records, its database, and the actions on folders and items. */
export const LibraryStore = LibraryRecords.named('LibraryStore')
  .views(self => ({
    resolvePath(localPath) {
      return resolvePath(getEnv(self).fileSystem, localPath);
    },
  }))
  .actions(self => ({
    ...createLibraryDatabase(getEnv(self), self.setLibrary),

    readBodies(bodyIds) {
      return readBodies(getEnv(self).keyValueStore, bodyIds);
    },

    async readBody(bodyId) {
      const [html] = await self.readBodies([bodyId]);
      return html;
    },

    /** Commits the fields that getFields(currentRecord) returns; resolves to the new record. */
    updateRecord(collectionName, id, getFields) {
      return self.commit(changes => {
        const currentRecord = self.requireRecord(collectionName, id);
        const record = {...currentRecord, ...getFields(currentRecord)};
        changes.put(collectionName, record);
        return record;
      });
    },

    /** A null folderId is the top level. */
    assertLiveFolder(folderId) {
      if (folderId !== null && !self.liveFoldersById.has(folderId)) {
        throw new RecordNotFoundError(`folderId ${folderId} is not live`);
      }
    },

    createFolder({name, parentId = null}) {
      return self.commit(changes => {
        self.assertLiveFolder(parentId);
        assertDepthAllowed(self.liveFoldersById, parentId, 1);
        const folder = createFolderRecord({
          name: parseFolderName(name),
          parentId,
        });
        changes.put('folders', folder);
        return folder;
      });
    },

    renameFolder(folderId, name) {
      return self.updateRecord('folders', folderId, () => ({
        name: parseFolderName(name),
        updatedAt: Date.now(),
      }));
    },

    moveFolder(folderId, parentId) {
      return self.updateRecord('folders', folderId, () => {
        const height = getSubtreeHeight(self.liveFoldersByParentId, folderId);
        self.assertLiveFolder(parentId);
        assertNoCycle(self.liveFoldersById, folderId, parentId);
        assertDepthAllowed(self.liveFoldersById, parentId, height);
        return {parentId, updatedAt: Date.now()};
      });
    },

    createNote({title = '', folderId = null, bodyHtml = ''} = {}) {
      return self.withStaging(async staging => {
        const [bodyFields] = await staging.writeBodies([
          normalizeHtml(bodyHtml),
        ]);
        return self.commit(changes => {
          self.assertLiveFolder(folderId);
          const note = createNoteRecord({title, folderId, ...bodyFields});
          changes.put('items', note);
          return note;
        });
      });
    },

    renameItem(itemId, title) {
      return self.updateRecord('items', itemId, () => ({
        title: normalizeTitle(title),
        updatedAt: Date.now(),
      }));
    },

    /** Keeps updatedAt, so that a move cannot make stale text win a Merge. */
    moveItem(itemId, folderId) {
      return self.updateRecord('items', itemId, () => {
        self.assertLiveFolder(folderId);
        return {folderId};
      });
    },

    /** Keeps updatedAt, like moveItem. */
    setItemPinned(itemId, isPinned) {
      return self.updateRecord('items', itemId, () => ({isPinned}));
    },
  }));
