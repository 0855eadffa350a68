import {MEGABYTE} from '../../utils/limits';

export const BACKUP_FORMAT = 'notebook-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_MIME = 'application/json';

/** Below 2 GiB, where Android's 32-bit file offsets end. */
export const MAX_BACKUP_BYTES = 2000 * MEGABYTE;

/** Characters of one record or other JSON value; `dataBase64` is not counted. */
export const MAX_VALUE_LENGTH = 32 * MEGABYTE;
