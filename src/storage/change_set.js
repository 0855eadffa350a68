import {indexById} from '../utils/record_index';
import {
  COLLECTION_NAMES,
  getRecordShardIndex,
  getShardKey,
} from './collections';

/** Collects the changes of one commit. It never modifies the given library. */
export class ChangeSet {
  /** The stored records that this change set removes or replaces. */
  supersededRecords = [];

  /** The records that this change set adds or replaces. */
  writtenRecords = new Set();

  clearsLibrary = false;

  constructor(library) {
    this.library = library;
    this.shardDraftsByKey = new Map();
    this.documentsByKey = {};
  }

  put(collectionName, record) {
    const {recordsById} = this.getRecordDraft(collectionName, record);
    this.markSuperseded(recordsById.get(record.id));
    recordsById.set(record.id, record);
    this.writtenRecords.add(record);
  }

  remove(collectionName, record) {
    const {recordsById} = this.getRecordDraft(collectionName, record);
    this.markSuperseded(recordsById.get(record.id));
    recordsById.delete(record.id);
  }

  setSettings(settings) {
    this.documentsByKey.settings = settings;
  }

  setFonts(fonts) {
    this.documentsByKey.fonts = fonts;
  }

  /** Empties every shard and rewrites every document, unreadable ones included. */
  clearLibrary() {
    this.clearsLibrary = true;
    const {settings, fonts} = this.library;
    this.documentsByKey = {settings, fonts, ...this.documentsByKey};
    for (const collectionName of COLLECTION_NAMES) {
      this.library[collectionName].forEach((shard, shardIndex) => {
        shard.forEach(record => this.markSuperseded(record));
        this.getShardDraft(collectionName, shardIndex).recordsById.clear();
      });
    }
  }

  /** Returns the changed library and the values to store, by key. */
  buildResult() {
    const library = {...this.library, ...this.documentsByKey};
    const valuesByKey = {...this.documentsByKey};
    for (const [key, draft] of this.shardDraftsByKey) {
      const collection = [...library[draft.collectionName]];
      collection[draft.shardIndex] = [...draft.recordsById.values()];
      library[draft.collectionName] = collection;
      valuesByKey[key] = collection[draft.shardIndex];
    }
    if (this.clearsLibrary) {
      library.unreadableKeys = [];
    }
    return {library, valuesByKey};
  }

  markSuperseded(record) {
    if (record) {
      this.supersededRecords.push(record);
      this.writtenRecords.delete(record);
    }
  }

  getRecordDraft(collectionName, record) {
    const shardIndex = getRecordShardIndex(collectionName, record);
    return this.getShardDraft(collectionName, shardIndex);
  }

  getShardDraft(collectionName, shardIndex) {
    const key = getShardKey(collectionName, shardIndex);
    if (!this.shardDraftsByKey.has(key)) {
      const recordsById = indexById(this.library[collectionName][shardIndex]);
      this.shardDraftsByKey.set(key, {collectionName, shardIndex, recordsById});
    }
    return this.shardDraftsByKey.get(key);
  }
}
