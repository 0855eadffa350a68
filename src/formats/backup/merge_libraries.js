import {groupByField, indexById} from '../../utils/record_index';
import {mergeTrash} from './merge_trash';
import {mergeVersions} from './merge_versions';
import {indexTree, listDocuments, TREE_COLLECTIONS} from './record_tree';
import {renumberLibrary} from './renumber_library';
import {repairLibrary} from './repair_library';

class LibraryMerger {
  addedCount = 0;
  updatedCount = 0;

  constructor(local, incoming, comparison) {
    this.local = local;
    this.incoming = incoming;
    this.comparison = comparison;
    this.localTree = indexTree(local);
    this.incomingTree = indexTree(incoming);
  }

  hasSameBody = (left, right) => {
    const {contentIds} = this.comparison;
    const getContentId = ({bodyId}) => contentIds.get(bodyId) ?? bodyId;
    return getContentId(left) === getContentId(right);
  };

  /** A damaged local record always loses, and media follow their owner. */
  isSuperseded(localRecord) {
    const {id, ownerId = id, bodyId, localPath} = localRecord;
    const incomingTime = this.incomingTree.get(ownerId)?.updatedAt ?? 0;
    return (
      this.comparison.damagedReferences.has(bodyId ?? localPath) ||
      incomingTime > (this.localTree.get(ownerId)?.updatedAt ?? 0)
    );
  }

  mergeCollection(collectionName) {
    const recordsById = indexById(this.local[collectionName]);
    for (const record of this.incoming[collectionName]) {
      const localRecord = recordsById.get(record.id);
      if (!localRecord) {
        recordsById.set(record.id, record);
        this.addedCount += 1;
      } else if (this.isSuperseded(localRecord)) {
        // An optional field that the backup lacks keeps its local value.
        recordsById.set(record.id, {...localRecord, ...record});
        this.updatedCount += 1;
      }
    }
    return [...recordsById.values()];
  }

  /** Returns the loser of each pair of documents with different bodies, unless it is empty. */
  listLosingDocuments() {
    return listDocuments(this.local)
      .filter(({id}) => this.incomingTree.has(id))
      .flatMap(localRecord => {
        const record = this.incomingTree.get(localRecord.id);
        const loser = this.isSuperseded(localRecord) ? localRecord : record;
        return loser.bodyId === null || this.hasSameBody(localRecord, record)
          ? []
          : [loser];
      });
  }

  /** Returns the ids of local records that hold something the backup lacks. */
  listLocalOnlyIds() {
    const incomingVersions = groupByField(this.incoming.versions, 'ownerId');
    const incomingMedia = indexById(this.incoming.media);

    const isInBackup = localRecord => {
      const record = this.incomingTree.get(localRecord.id);
      const versions = incomingVersions.get(localRecord.id) ?? [];
      return (
        record !== undefined &&
        record.updatedAt >= localRecord.updatedAt &&
        (!localRecord.bodyId ||
          [record, ...versions].some(copy =>
            this.hasSameBody(copy, localRecord),
          ))
      );
    };
    const records = [...this.localTree.values()].filter(
      record => !isInBackup(record),
    );
    const attachments = this.local.media.filter(
      ({id, kind}) => kind === 'attachment' && !incomingMedia.has(id),
    );
    return [
      ...records.map(record => record.id),
      ...attachments.map(media => media.ownerId),
    ];
  }
}

/**
 * Merges incoming into local by the rules in docs/backup-format.md, and returns
 * {library, counts}. Records that do not change keep their identity. incoming
 * has passed resolveIdConflicts, and comparison comes from compareLibraries.
 */
export function mergeLibraries(
  local,
  incoming,
  {comparison, now, recoveredTitle},
) {
  const merger = new LibraryMerger(local, incoming, comparison);
  const {versions, conflictCount} = mergeVersions(
    local.versions,
    incoming.versions,
    {
      losingDocuments: merger.listLosingDocuments(),
      hasSameBody: merger.hasSameBody,
      now,
    },
  );
  const union = {versions};
  for (const collectionName of [...TREE_COLLECTIONS, 'media']) {
    union[collectionName] = merger.mergeCollection(collectionName);
  }
  const repair = repairLibrary(union, {now, recoveredTitle});
  const {library, trashedCount} = mergeTrash(local, repair.library, {
    localOnlyIds: merger.listLocalOnlyIds(),
    now,
  });
  return {
    library: renumberLibrary(library),
    counts: {
      added: merger.addedCount,
      updated: merger.updatedCount,
      repaired: repair.repairedCount,
      conflicts: conflictCount,
      trashed: trashedCount,
    },
  };
}
