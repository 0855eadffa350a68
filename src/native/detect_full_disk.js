import {getFSInfo} from '@dr.pogodin/react-native-fs';
import {StorageFullError} from '../utils/errors';
import {MEGABYTE} from '../utils/limits';

/** How SQLite, Android and Foundation name a full disk in a code or message. */
const FULL_DISK_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28\b/;

/** iOS can refuse a write while it still reports 200 MB as free. */
const LOW_SPACE_BYTES = 256 * MEGABYTE;

async function isCausedByFullDisk(error) {
  if (FULL_DISK_PATTERN.test(`${error.code} ${error.message}`)) {
    return true;
  }
  // Other writes report a full disk as ENOENT, RNFS:0 or an I/O error.
  return getFSInfo().then(
    ({freeSpace}) => freeSpace < LOW_SPACE_BYTES,
    () => false,
  );
}

/** Returns the result of write(); throws StorageFullError for a full disk. */
export async function detectFullDisk(write) {
  try {
    return await write();
  } catch (error) {
    if (await isCausedByFullDisk(error)) {
      throw new StorageFullError('A write failed for lack of disk space', {
        cause: error,
      });
    }
    throw error;
  }
}
