import {listBodyIds} from '../../src/storage/bodies';
import {COLLECTION_NAMES} from '../../src/storage/collections';
import {listMediaPaths} from '../../src/storage/media_files';
import {getResourceId} from '../../src/storage/resources';

/** Returns every stored value, by key. */
export async function readStoredValues({keyValueStore}) {
  const valuesByKey = {};
  for (const key of await keyValueStore.getAllKeys()) {
    Object.assign(valuesByKey, await keyValueStore.getMany([key]));
  }
  return valuesByKey;
}

/** Returns the sorted ids of the bodies and media files that exist. */
export async function listStoredResourceIds({keyValueStore, fileSystem}) {
  const bodyIds = await listBodyIds(keyValueStore);
  return [...bodyIds, ...(await listMediaPaths(fileSystem))].sort();
}

/** Returns the sorted ids of the bodies and media files that records reference. */
export function listReferencedResourceIds(libraryStore) {
  return libraryStore.readSnapshot(library =>
    COLLECTION_NAMES.flatMap(name => library[name])
      .map(getResourceId)
      .filter(Boolean)
      .sort(),
  );
}
