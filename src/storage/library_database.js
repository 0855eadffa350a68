import mapValues from 'lodash/mapValues';
import {UnreadableDataError} from '../utils/errors';
import {createTaskQueue} from '../utils/task_queue';
import {ChangeSet} from './change_set';
import {COLLECTION_NAMES, listRecords} from './collections';
import {findUnusedImages, findUnusedResources} from './find_garbage';
import {readLibrary, readVersions, STORAGE_VERSION} from './read_library';
import {createResourceRemover} from './resource_remover';
import {getResourceId, removeResources} from './resources';
import {createStaging} from './staging';

/**
 * The only writer of the library. A commit references resources staged before
 * it, stores all changed shards in one transaction, and only then removes what
 * it superseded, so a crash leaves either the old library or the new one.
 *
 * onChange receives the library after each load and commit.
 */
export function createLibraryDatabase(services, onChange) {
  const enqueueTask = createTaskQueue();
  const remover = createResourceRemover(services);
  /** Records and resources written since launch. Garbage collection skips them. */
  const protectedIds = new Set();
  const uncommittedResourceIds = new Set();
  let library = null;
  let isWritable = false;
  let hasReadVersions = false;

  function setLibrary(nextLibrary) {
    library = nextLibrary;
    onChange(library);
  }

  /** Rejects if a key is unreadable, after publishing the readable remainder. */
  function loadLibrary() {
    return enqueueTask(async () => {
      setLibrary(await readLibrary(services.keyValueStore));
      hasReadVersions = false;
      isWritable = library.unreadableKeys.length === 0;
      if (!isWritable) {
        throw createUnreadableKeysError();
      }
    });
  }

  function createUnreadableKeysError() {
    return new UnreadableDataError(
      `unreadable keys: ${library.unreadableKeys}`,
    );
  }

  /** Runs task in the queue, with versions in memory. */
  function enqueueLibraryTask(task) {
    return enqueueTask(async () => {
      if (!library) {
        throw new UnreadableDataError('the library is not loaded');
      }
      if (!hasReadVersions) {
        const {versions, unreadableKeys} = await readVersions(
          services.keyValueStore,
        );
        hasReadVersions = true;
        setLibrary({
          ...library,
          versions,
          unreadableKeys: [...library.unreadableKeys, ...unreadableKeys],
        });
      }
      return task();
    });
  }

  async function writeChanges(addChanges) {
    const changes = new ChangeSet(library);
    const result = addChanges(changes);
    const {library: nextLibrary, valuesByKey} = changes.buildResult();
    if (Object.keys(valuesByKey).length === 0) {
      return result;
    }

    const isPermitted =
      changes.clearsLibrary ||
      (isWritable && !library.unreadableKeys.some(key => key in valuesByKey));
    if (!isPermitted) {
      throw createUnreadableKeysError();
    }

    valuesByKey.storageMetadata = {storageVersion: STORAGE_VERSION};
    await services.keyValueStore.setMany(
      mapValues(valuesByKey, value => JSON.stringify(value)),
    );
    isWritable = true;
    const supersededResources = transferResources(changes);
    setLibrary(nextLibrary);
    await remover.scheduleRemoval(supersededResources);
    return result;
  }

  /** Marks the resources of changes as committed and returns those left unreferenced. */
  function transferResources({writtenRecords, supersededRecords}) {
    const referencedIds = new Set();
    for (const record of writtenRecords) {
      protectedIds.add(record.id);
      referencedIds.add(getResourceId(record));
      uncommittedResourceIds.delete(getResourceId(record));
    }
    return supersededRecords.filter(
      record => !referencedIds.has(getResourceId(record)),
    );
  }

  /**
   * Calls addChanges(changeSet) synchronously, once all earlier commits are
   * visible, stores the changes and resolves to its return value.
   */
  function commit(addChanges) {
    return enqueueLibraryTask(() => writeChanges(addChanges));
  }

  /** Runs stageAndCommit(staging), then removes whatever it staged and did not commit. */
  async function withStaging(stageAndCommit) {
    const stagedResources = [];
    const staging = createStaging(services, resource => {
      stagedResources.push(resource);
      protectedIds.add(getResourceId(resource));
      uncommittedResourceIds.add(getResourceId(resource));
    });
    try {
      return await stageAndCommit(staging);
    } finally {
      const unusedResources = stagedResources.filter(resource =>
        uncommittedResourceIds.has(getResourceId(resource)),
      );
      await removeResources(services, unusedResources);
    }
  }

  /** Runs read(snapshot). The snapshot's bodies and files remain until it settles. */
  function readSnapshot(read) {
    return remover.deferRemovalsDuring(async () => {
      const snapshot = await enqueueLibraryTask(() => ({
        ...Object.fromEntries(
          COLLECTION_NAMES.map(name => [name, listRecords(library[name])]),
        ),
        settings: library.settings,
      }));
      return read(snapshot);
    });
  }

  /** Does nothing while a key is unreadable, since its references are unknown. */
  function collectGarbage() {
    return enqueueLibraryTask(async () => {
      if (library.unreadableKeys.length > 0) {
        return;
      }
      await writeChanges(changes => {
        for (const image of findUnusedImages(library, protectedIds)) {
          changes.remove('media', image);
        }
      });
      await remover.scheduleRemoval(
        await findUnusedResources(services, library, protectedIds),
      );
    });
  }

  return {loadLibrary, commit, withStaging, readSnapshot, collectGarbage};
}
