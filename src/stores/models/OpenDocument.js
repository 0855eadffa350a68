import noop from 'lodash/noop';
import {reaction} from 'mobx';
import {flow, getEnv} from 'mobx-state-tree';
import {getPlainText} from '../../formats/html/plain_text';
import {RecordNotFoundError} from '../../utils/errors';
import {createTaskQueue} from '../../utils/task_queue';
import {
  listSources,
  parseBlocks,
  prepareBlocks,
  rebaseBlocks,
  serializeBlocks,
  spliceBlocks,
  summarizeBlocks,
} from '../editor/body_blocks';
import {isBlank} from '../editor/is_blank';
import {putImageSizes} from '../editor/put_image_sizes';
import {createSaveScheduler} from '../editor/save_scheduler';
import {touchBook} from '../library/book_changes';
import {
  createNoteRecord,
  EMPTY_BODY_FIELDS,
  normalizeTitle,
} from '../library/create_records';
import {DocumentRecord} from './DocumentRecord';

/**
 * The latest title and body of a note or page, and their autosave. The body is
 * editable, and therefore saved, only while status is 'ready'.
 */
export const OpenDocument = DocumentRecord.named('OpenDocument')
  .volatile(() => ({
    /** 'loading', 'ready', 'unreadable' or 'deleted'. */
    status: 'loading',
    /** Increases each time the body has been read from storage. */
    loadCount: 0,
    title: '',
    /** {wordCount, characterCount} as of the last load or attempt to save. */
    counts: EMPTY_BODY_FIELDS,
    hasUnsavedEdits: false,
    /** The error of the last save, or null if it succeeded. */
    saveError: null,
  }))
  .views(self => ({
    get isRemoved() {
      return self.status === 'deleted' || self.isInTrash;
    },
  }))
  .actions(self => {
    const {historyStore, libraryStore} = getEnv(self);
    const enqueueSave = createTaskQueue();
    const scheduler = createSaveScheduler(() =>
      self.saveEditsInSlices().catch(noop),
    );
    let blocks = [];
    let savedHtml = '';
    let hasSavedBody = false;
    let editCount = 0;
    /** A load or save that started at a lower resetCount is outdated. */
    let resetCount = 0;
    let lastWrittenRecord = null;
    let stopFollowingRecord = noop;

    function markEdited() {
      editCount++;
      self.hasUnsavedEdits = true;
      scheduler.scheduleSave();
    }

    function resetEdits(status) {
      resetCount++;
      scheduler.cancelSaves();
      blocks = [];
      savedHtml = '';
      hasSavedBody = false;
      self.status = status;
      self.title = self.record?.title ?? '';
      self.counts = self.record ?? EMPTY_BODY_FIELDS;
      self.hasUnsavedEdits = false;
      self.saveError = null;
    }

    /** A draft whose folder was deleted in the meantime goes to the top level. */
    function createDraftRecord() {
      const {folderId} = self.draft;
      const isFolderLive = libraryStore.liveFoldersById.has(folderId);
      return createNoteRecord({
        id: self.id,
        folderId: isFolderLive ? folderId : null,
      });
    }

    function putBody(changes, fields, html) {
      const previousRecord = self.record ?? createDraftRecord();
      historyStore.keepVersionIfDue(changes, {
        ownerType: self.ownerType,
        previousRecord,
        nextRecord: self.putRecord(changes, fields),
        isFirstSave: !hasSavedBody,
        previousHtml: savedHtml,
        nextHtml: html,
      });
      if (fields.mediaIds.length > 0) {
        putImageSizes(libraryStore, changes, html);
      }
    }

    /** Writes what differs from the record, provided that isCurrent() holds at the commit. */
    async function writeDifferences(summary, isCurrent) {
      const title = normalizeTitle(self.title);
      const html = serializeBlocks(blocks);
      if (!self.isStored && isBlank({title, ...summary})) {
        return;
      }
      const commit = addChanges =>
        libraryStore.commit(changes => isCurrent() && addChanges(changes));

      if (html !== savedHtml) {
        await libraryStore.withStaging(async staging => {
          const bodyId = await staging.writeBody(html);
          const fields = {title, bodyId, ...summary};
          await commit(changes => putBody(changes, fields, html));
        });
        if (isCurrent()) {
          savedHtml = html;
          hasSavedBody = true;
        }
      } else if (title !== self.record?.title) {
        await commit(changes => self.putRecord(changes, {title}));
      }
    }

    return {
      afterCreate() {
        stopFollowingRecord = reaction(() => self.record, self.followRecord);
      },

      dispose() {
        stopFollowingRecord();
      },

      /** Drops unsaved edits and reads the record again. Never rejects: it sets status. */
      loadContent: flow(function* () {
        resetEdits(self.isStored || self.draft ? 'loading' : 'deleted');
        const startResetCount = resetCount;
        const loadedBlocks = yield libraryStore
          .readBody(self.record?.bodyId ?? null)
          .then(parseBlocks)
          .catch(() => null);
        if (resetCount !== startResetCount || self.status !== 'loading') {
          return;
        }
        if (loadedBlocks === null) {
          self.status = 'unreadable';
          return;
        }
        blocks = loadedBlocks;
        savedHtml = serializeBlocks(blocks);
        self.status = 'ready';
        self.loadCount++;
      }),

      /** Handles a commit by another store: a deletion, a restore or a rename. */
      followRecord(record, previousRecord) {
        if (record === lastWrittenRecord) {
          return;
        }
        if (!record) {
          self.markDeleted();
        } else if (record.bodyId !== previousRecord?.bodyId) {
          self.loadContent();
        } else if (record.title !== previousRecord.title) {
          self.title = record.title;
        }
      },

      markDeleted() {
        resetEdits('deleted');
      },

      setTitle(title) {
        if (self.status !== 'deleted') {
          self.title = title;
          markEdited();
        }
      },

      /** Applies the splice of a BLOCKS_CHANGED event. */
      applySplice(splice) {
        if (self.status === 'ready') {
          blocks = spliceBlocks(blocks, splice);
          markEdited();
        }
      },

      /**
       * Returns the canonical blocks for LOAD_DOCUMENT, and takes them as the
       * base of later splices.
       */
      prepareEditorBlocks() {
        blocks = rebaseBlocks(blocks);
        return listSources(blocks);
      },

      /** Returns the title and the body, saved or not, as plain text. */
      getText() {
        const bodyText = getPlainText(serializeBlocks(blocks));
        return [self.title, bodyText].filter(Boolean).join('\n\n');
      },

      /**
       * Adds the record, with fields and a new updatedAt, to a commit and
       * returns it. It creates a draft's note and touches a page's book.
       */
      putRecord(changes, fields) {
        if (self.status === 'deleted') {
          throw new RecordNotFoundError(`documentId ${self.id} was deleted`);
        }
        const record = self.record ?? createDraftRecord();
        lastWrittenRecord = {...record, ...fields, updatedAt: Date.now()};
        changes.put(self.collectionName, lastWrittenRecord);
        if (self.isPage) {
          touchBook(libraryStore, changes, self.chapter.bookId);
        }
        return lastWrittenRecord;
      },

      /**
       * Resolves once every edit so far is stored. On failure it rejects, sets
       * saveError, keeps the edits and schedules a retry.
       */
      saveEdits() {
        return enqueueSave(self.runQueuedSave);
      },

      /** Like saveEdits, but it yields to the interface, so it needs running timers. */
      async saveEditsInSlices() {
        await prepareBlocks(blocks);
        await self.saveEdits();
      },

      runQueuedSave: flow(function* () {
        if (!self.hasUnsavedEdits) {
          return;
        }
        const startEditCount = editCount;
        const startResetCount = resetCount;
        const isCurrent = () => resetCount === startResetCount;
        scheduler.cancelSaves();
        try {
          const summary = summarizeBlocks(blocks);
          if (self.status === 'ready') {
            self.counts = summary;
          }
          yield writeDifferences(summary, isCurrent);
        } catch (error) {
          if (isCurrent()) {
            self.saveError = error;
            scheduler.scheduleRetry();
            throw error;
          }
        }
        if (isCurrent()) {
          self.hasUnsavedEdits = editCount !== startEditCount;
          self.saveError = null;
        }
      }),
    };
  });
