import {compareLibraries} from '../../formats/backup/compare_libraries';
import {mergeLibraries} from '../../formats/backup/merge_libraries';
import {createEmptyLibrary} from '../../formats/backup/record_tree';
import {resolveIdConflicts} from '../../formats/backup/resolve_id_conflicts';
import {stageBackup} from '../../formats/backup/stage_backup';
import {COLLECTION_NAMES} from '../../storage/collections';
import {normalizeSettings} from '../../utils/settings';

/** The part of the progress bar that staging fills; comparing fills the rest. */
const STAGING_FRACTION = 0.9;

function putDifference(changes, oldLibrary, newLibrary) {
  for (const collectionName of COLLECTION_NAMES) {
    const oldRecords = new Set(oldLibrary[collectionName]);
    const newRecords = new Set(newLibrary[collectionName]);
    oldLibrary[collectionName]
      .filter(record => !newRecords.has(record))
      .forEach(record => changes.remove(collectionName, record));
    newLibrary[collectionName]
      .filter(record => !oldRecords.has(record))
      .forEach(record => changes.put(collectionName, record));
  }
}

/**
 * Stages the whole backup at path and then commits once, so a failure at any
 * point leaves the library as it was. mode is 'merge' or 'replace'; the latter
 * is a merge into an empty library. Resolves to the counts of mergeLibraries.
 */
export function restoreLibrary(
  {libraryStore, settingsStore, services: {fileSystem}},
  {path, mode, recoveredTitle, reportProgress},
) {
  function getLocalLibrary() {
    return mode === 'replace'
      ? createEmptyLibrary()
      : Object.fromEntries(
          COLLECTION_NAMES.map(name => [name, libraryStore.listRecords(name)]),
        );
  }

  async function compareWithLocal(stagedLibrary) {
    const local = getLocalLibrary();
    const incoming = resolveIdConflicts(local, stagedLibrary);
    const comparison = await compareLibraries(local, incoming, {
      fileSystem,
      readBodies: libraryStore.readBodies,
      resolvePath: libraryStore.resolvePath,
      reportProgress: fraction =>
        reportProgress(STAGING_FRACTION + (1 - STAGING_FRACTION) * fraction),
    });
    return {incoming, comparison};
  }

  return libraryStore.withStaging(async staging => {
    const source = {
      fileSystem,
      path,
      reportProgress: fraction => reportProgress(STAGING_FRACTION * fraction),
    };
    const backup = await stageBackup(source, staging);
    const {incoming, comparison} = await libraryStore.readSnapshot(() =>
      compareWithLocal(backup.library),
    );
    await reportProgress(1);

    return libraryStore.commit(changes => {
      const local = getLocalLibrary();
      const {library, counts} = mergeLibraries(local, incoming, {
        comparison,
        now: Date.now(),
        recoveredTitle,
      });
      if (mode === 'replace') {
        const settings = {...backup.settings, lastBackupAt: backup.createdAt};
        changes.clearLibrary();
        changes.setSettings(normalizeSettings(settings, settingsStore));
      }
      putDifference(changes, local, library);
      return {
        ...counts,
        repaired: counts.repaired + backup.continuationCount,
        skippedImages: backup.skippedImageCount,
      };
    });
  });
}
