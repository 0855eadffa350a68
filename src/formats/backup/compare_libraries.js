import {forEachBody} from '../../storage/body_batches';
import {groupByField, indexById} from '../../utils/record_index';
import {listDocuments} from './record_tree';

/** Returns, document by document, the records whose bodies may be equal. */
function listComparableRecords(local, incoming) {
  const localDocuments = indexById(listDocuments(local));
  const versionsByOwner = groupByField(
    [...local.versions, ...incoming.versions],
    'ownerId',
  );
  return listDocuments(incoming)
    .filter(({id}) => localDocuments.has(id))
    .flatMap(document => {
      const documents = [localDocuments.get(document.id), document];
      const counts = documents.map(record => record.characterCount);
      const versions = (versionsByOwner.get(document.id) ?? []).filter(
        version => counts.includes(version.characterCount),
      );
      return [...documents, ...versions];
    });
}

/**
 * Reads what mergeLibraries needs to know about the bodies and files of records
 * that are on both sides. Both are immutable, so the result stays true while the
 * library changes.
 *
 * contentIds maps each bodyId to one that stands for all equal bodies of its
 * document. damagedReferences holds each unreadable bodyId and missing localPath.
 */
export async function compareLibraries(
  local,
  incoming,
  {fileSystem, readBodies, resolvePath, reportProgress},
) {
  const contentIds = new Map();
  const damagedReferences = new Set();
  const records = listComparableRecords(local, incoming);
  const contentIdsByHtml = new Map();
  let documentId = null;

  await forEachBody(readBodies, records, async (record, html) => {
    const {id, ownerId = id, bodyId} = record;
    if (ownerId !== documentId) {
      documentId = ownerId;
      contentIdsByHtml.clear();
    }
    if (html === null) {
      damagedReferences.add(bodyId);
    } else {
      const contentId = contentIdsByHtml.get(html) ?? bodyId;
      contentIdsByHtml.set(html, contentId);
      contentIds.set(bodyId, contentId);
    }
    await reportProgress(contentIds.size / records.length);
  });

  const incomingMedia = indexById(incoming.media);
  for (const {id, localPath} of local.media) {
    if (
      incomingMedia.has(id) &&
      !(await fileSystem.exists(resolvePath(localPath)))
    ) {
      damagedReferences.add(localPath);
    }
  }
  return {contentIds, damagedReferences};
}
