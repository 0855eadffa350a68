import {removeResources} from './resources';

/** Removes resources at once or, while a snapshot is being read, afterwards. */
export function createResourceRemover(services) {
  let readerCount = 0;
  let pendingResources = [];

  async function removePendingResources() {
    if (readerCount === 0) {
      const resources = pendingResources;
      pendingResources = [];
      await removeResources(services, resources);
    }
  }

  function scheduleRemoval(resources) {
    pendingResources = pendingResources.concat(resources);
    return removePendingResources();
  }

  async function deferRemovalsDuring(readResources) {
    readerCount++;
    try {
      return await readResources();
    } finally {
      readerCount--;
      await removePendingResources();
    }
  }

  return {scheduleRemoval, deferRemovalsDuring};
}
