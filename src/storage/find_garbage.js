import {listBodyIds} from './bodies';
import {listRecords} from './collections';
import {listMediaPaths} from './media_files';
import {getResourceId} from './resources';

function listRecordsWithBodies({items, pages, versions}) {
  return [items, pages, versions].flatMap(listRecords);
}

/**
 * Returns the image records that no live, trashed or versioned body shows. It
 * skips those in protectedIds, and those whose owner is: undo may bring them back.
 */
export function findUnusedImages(library, protectedIds) {
  const usedIds = new Set(
    listRecordsWithBodies(library).flatMap(record => record.mediaIds ?? []),
  );
  return listRecords(library.media).filter(
    media =>
      media.kind === 'image' &&
      !usedIds.has(media.id) &&
      !protectedIds.has(media.id) &&
      !protectedIds.has(media.ownerId),
  );
}

/** Returns the stored resources that no record references, except protectedIds. */
export async function findUnusedResources(services, library, protectedIds) {
  const bodyIds = await listBodyIds(services.keyValueStore);
  const localPaths = await listMediaPaths(services.fileSystem);
  const resources = [
    ...bodyIds.map(bodyId => ({bodyId})),
    ...localPaths.map(localPath => ({localPath})),
  ];
  const records = [
    ...listRecordsWithBodies(library),
    ...listRecords(library.media),
  ];
  const usedIds = new Set(records.map(getResourceId));
  return resources.filter(resource => {
    const resourceId = getResourceId(resource);
    return !usedIds.has(resourceId) && !protectedIds.has(resourceId);
  });
}
