import countBy from 'lodash/countBy';
import {getRoot, types} from 'mobx-state-tree';
import {TRASH_RETENTION_DAYS} from '../utils/limits';
import {getRecordKind} from './library/get_record_kind';
import {deleteEntries} from './trash/delete_entries';
import {listSubtree} from './trash/list_subtree';
import {removeFromOutline} from './trash/outline_position';
import {restoreEntry} from './trash/restore_entry';

const TRASHABLE_COLLECTION_NAMES = ['folders', 'items', 'chapters', 'pages'];
const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the number of started days until a trashed record expires. */
export function getRemainingDays(record) {
  const elapsedDays = (Date.now() - record.deletedAt) / DAY_MS;
  return Math.ceil(TRASH_RETENTION_DAYS - elapsedDays);
}

/**
 * Deletion of folders, items, chapters and pages. Only the record that the user
 * deleted gets deletedAt; its descendants are in Trash through it.
 */
export const TrashStore = types
  .model('TrashStore')
  .views(self => ({
    /** {collectionName, record} for each trashed record, latest first. */
    get entries() {
      const {libraryStore} = getRoot(self);
      return TRASHABLE_COLLECTION_NAMES.flatMap(collectionName =>
        libraryStore
          .listRecords(collectionName)
          .filter(record => record.deletedAt !== null)
          .map(record => ({collectionName, record})),
      ).sort(
        (first, second) => second.record.deletedAt - first.record.deletedAt,
      );
    },

    /** Returns how many records of each kind a record contains, such as {note: 2}. */
    countContent(collectionName, id) {
      const {libraryStore} = getRoot(self);
      const record = libraryStore.requireRecord(collectionName, id);
      const {entries} = listSubtree(libraryStore, {collectionName, record});
      return countBy(entries.slice(1), getRecordKind);
    },
  }))
  .actions(self => {
    /** Commits addChanges(libraryStore, changes, entry) for the current record. */
    function commitEntry(collectionName, id, addChanges) {
      const {libraryStore} = getRoot(self);
      return libraryStore.commit(changes => {
        const record = libraryStore.requireRecord(collectionName, id);
        addChanges(libraryStore, changes, {collectionName, record});
      });
    }

    function deleteTrashedEntries(isSelected) {
      const {libraryStore} = getRoot(self);
      return libraryStore.commit(changes =>
        deleteEntries(libraryStore, changes, self.entries.filter(isSelected)),
      );
    }

    return {
      moveToTrash(collectionName, id) {
        return commitEntry(
          collectionName,
          id,
          (libraryStore, changes, entry) => {
            removeFromOutline(libraryStore, changes, entry);
            changes.put(collectionName, {
              ...entry.record,
              deletedAt: Date.now(),
            });
          },
        );
      },

      deleteNow(collectionName, id) {
        return commitEntry(
          collectionName,
          id,
          (libraryStore, changes, entry) => {
            removeFromOutline(libraryStore, changes, entry);
            deleteEntries(libraryStore, changes, [entry]);
          },
        );
      },

      restoreRecord(collectionName, id) {
        return commitEntry(collectionName, id, restoreEntry);
      },

      emptyTrash() {
        return deleteTrashedEntries(() => true);
      },

      deleteExpiredRecords() {
        return deleteTrashedEntries(
          ({record}) => getRemainingDays(record) <= 0,
        );
      },
    };
  });
