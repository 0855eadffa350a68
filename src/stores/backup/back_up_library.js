import {getSnapshot} from 'mobx-state-tree';
import {writeBackup} from '../../formats/backup/write_backup';
import {salvageResources} from './salvage_resources';

/**
 * Streams a snapshot of the library to options.path. Resolves to the result of
 * writeBackup, and hasUnreadableRecords.
 */
export function backUpLibrary(rootStore, {recoveredTitle, ...options}) {
  const {launchStatus, libraryStore, settingsStore, services} = rootStore;

  return libraryStore.readSnapshot(async snapshot => {
    const library =
      launchStatus === 'failed'
        ? await salvageResources(rootStore, snapshot, recoveredTitle)
        : snapshot;
    const report = await writeBackup({
      ...options,
      fileSystem: services.fileSystem,
      library: {...library, settings: getSnapshot(settingsStore)},
      readBodies: libraryStore.readBodies,
      resolvePath: libraryStore.resolvePath,
    });
    const hasUnreadableRecords = libraryStore.unreadableKeys.length > 0;
    return {...report, hasUnreadableRecords};
  });
}
