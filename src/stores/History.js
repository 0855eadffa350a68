import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import {getRoot, types} from 'mobx-state-tree';
import {OWNER_COLLECTION_NAMES} from '../storage/collections';
import {createVersion} from '../storage/create_version';
import {
  getVersionLimit,
  selectVersionsToPrune,
} from '../storage/prune_versions';
import {UnreadableDataError} from '../utils/errors';
import {
  parseBlocks,
  serializeBlocks,
  summarizeBlocks,
} from './editor/body_blocks';
import {putImageSizes} from './editor/put_image_sizes';
import {isLargeRemoval} from './history/is_large_removal';
import {touchBook} from './library/book_changes';

const VERSION_INTERVAL_MS = 10 * 60 * 1000;

function hasContent(record) {
  return record.characterCount > 0 || record.mediaIds.length > 0;
}

/** A time far in the future, from a wrong clock, must not postpone versions. */
function isWithinInterval(time) {
  return Math.abs(Date.now() - time) < VERSION_INTERVAL_MS;
}

/** Earlier bodies of notes and pages. */
export const HistoryStore = types
  .model('HistoryStore')
  .views(self => ({
    /** Newest first. Complete once loadVersions has resolved. */
    getVersions(documentId) {
      const versions = getRoot(self).libraryStore.getVersions(documentId);
      return sortBy(versions, 'createdAt').reverse();
    },
  }))
  .actions(self => {
    const editingStartTimesById = new Map();

    function isRoutineVersionDue(documentId) {
      const versionTimes = self
        .getVersions(documentId)
        .map(version => version.createdAt);
      const editingStartTime = editingStartTimesById.get(documentId);
      return ![editingStartTime, ...versionTimes].some(isWithinInterval);
    }

    /** Moves the body of record, which changes is replacing, to a new version. */
    function keepVersion(changes, {ownerType, record, reason}) {
      if (!hasContent(record)) {
        return;
      }
      const {libraryStore} = getRoot(self);
      const version = createVersion({
        ownerType,
        record,
        createdAt: Date.now(),
        reason,
      });
      const versions = [...libraryStore.getVersions(record.id), version];
      const versionLimit = getVersionLimit(
        libraryStore.listRecords('versions').length,
      );
      changes.put('versions', version);
      for (const prunedVersion of selectVersionsToPrune(
        versions,
        versionLimit,
        version.createdAt,
      )) {
        changes.remove('versions', prunedVersion);
      }
    }

    function replaceOwnerBody(changes, {ownerType, ownerId}, bodyFields) {
      const {libraryStore} = getRoot(self);
      const collectionName = OWNER_COLLECTION_NAMES[ownerType];
      const record = libraryStore.requireRecord(collectionName, ownerId);
      keepVersion(changes, {ownerType, record, reason: 'restore'});
      changes.put(collectionName, {
        ...record,
        ...bodyFields,
        updatedAt: Date.now(),
      });
      if (ownerType === 'page') {
        const {bookId} = libraryStore.requireRecord(
          'chapters',
          record.chapterId,
        );
        touchBook(libraryStore, changes, bookId);
      }
    }

    function readBlocks({bodyId}) {
      return getRoot(self).libraryStore.readBody(bodyId).then(parseBlocks);
    }

    return {
      /**
       * Called inside the commit of each save. Keeps the previous body when
       * editing begins, every VERSION_INTERVAL_MS, and before a large removal.
       * With an unreadable versions shard it does nothing, so the save succeeds.
       */
      keepVersionIfDue(changes, save) {
        const {
          ownerType,
          previousRecord: record,
          nextRecord,
          isFirstSave,
        } = save;
        const {libraryStore} = getRoot(self);
        if (
          record.bodyId === nextRecord.bodyId ||
          !libraryStore.hasReadableVersions(record.id)
        ) {
          return;
        }
        if (isFirstSave) {
          editingStartTimesById.set(record.id, Date.now());
        }
        if (isLargeRemoval(save)) {
          keepVersion(changes, {ownerType, record, reason: 'deletion'});
        } else if (isFirstSave || isRoutineVersionDue(record.id)) {
          keepVersion(changes, {ownerType, record});
        }
      },

      async loadVersions(documentId) {
        const {editorStore, libraryStore} = getRoot(self);
        // A pending edit may add a version. The editor reports a failed save.
        await editorStore.savePendingEdits().catch(noop);
        // The first commit reads the versions, even if it changes nothing.
        await libraryStore.commit(noop);
        if (!libraryStore.hasReadableVersions(documentId)) {
          throw new UnreadableDataError(
            `the versions of documentId ${documentId} are unreadable`,
          );
        }
      },

      async readVersionHtml(version) {
        return serializeBlocks(await readBlocks(version));
      },

      /** The replaced body, pending edits included, becomes a version itself. */
      async restoreVersion(version) {
        const {editorStore, libraryStore} = getRoot(self);
        const blocks = await readBlocks(version);
        const html = serializeBlocks(blocks);
        await editorStore.savePendingEdits();
        await libraryStore.withStaging(async staging => {
          const bodyId = await staging.writeBody(html);
          await libraryStore.commit(changes => {
            replaceOwnerBody(changes, version, {
              bodyId,
              ...summarizeBlocks(blocks),
            });
            putImageSizes(libraryStore, changes, html);
          });
        });
      },
    };
  });
