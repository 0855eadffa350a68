import {StorageFullError} from '../../utils/errors';
import {MEGABYTE} from '../../utils/limits';
import {BackupTooLargeError} from './backup_errors';
import {MAX_BACKUP_BYTES} from './backup_format';

/** Throws BackupTooLargeError if a new backup of sizeBytes could not be restored. */
export function assertBackupSize(sizeBytes) {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupTooLargeError(
      `backup size ${sizeBytes} exceeds ${MAX_BACKUP_BYTES}`,
      {details: {limitMegabytes: MAX_BACKUP_BYTES / MEGABYTE}},
    );
  }
}

/** Throws StorageFullError with `details.missingMegabytes` if space is short. */
export async function assertFreeSpace(fileSystem, requiredBytes) {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes < requiredBytes) {
    const missingMegabytes = Math.ceil((requiredBytes - freeBytes) / MEGABYTE);
    throw new StorageFullError(
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
      {details: {missingMegabytes}},
    );
  }
}
