import {decodeUtf8, encodeUtf8} from '../../src/utils/bytes';

/** Makes the next file picker return backup, either bytes or a JSON value. */
export function queueBackupFile({services}, backup) {
  const bytes = ArrayBuffer.isView(backup)
    ? backup
    : encodeUtf8(JSON.stringify(backup));
  services.documentPicker.queueFiles([{fileName: 'backup.json', bytes}]);
}

export async function pickBackupFile(rootStore, backup) {
  queueBackupFile(rootStore, backup);
  await rootStore.backupStore.pickBackup();
}

/** Resolves to the counts of the restore. */
export async function restoreBackupFile(rootStore, backup, mode) {
  await pickBackupFile(rootStore, backup);
  return rootStore.backupStore.restoreBackup({
    mode,
    recoveredTitle: 'Recovered',
  });
}

/** Resolves to the bytes of a new backup. */
export async function createBackupFile({backupStore, services}) {
  const {path} = await backupStore.createBackup();
  return services.fileSystem.readBytes(path);
}

export function parseBackupFile(bytes) {
  return JSON.parse(decodeUtf8(bytes));
}
