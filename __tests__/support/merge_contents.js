import {restoreBackupFile} from './backup_actions';
import {buildBackup} from './backup_builders';
import {createStoreWithContents, readLibraryContents} from './library_contents';

/** Merges a backup of incoming into local; returns the contents, counts and store. */
export async function mergeContents(local, incoming) {
  const rootStore = await createStoreWithContents(local);
  const backup = buildBackup(incoming);
  const counts = await restoreBackupFile(rootStore, backup, 'merge');
  return {...(await readLibraryContents(rootStore)), counts, rootStore};
}
