import {AppError} from '../../utils/errors';

/** `details.reason` is a translation key under `backup.invalidReasons`. */
export class InvalidBackupError extends AppError {
  code = 'backup.errors.invalid';
}

/** The backup would exceed MAX_BACKUP_BYTES, so it could not be restored. */
export class BackupTooLargeError extends AppError {
  code = 'backup.errors.tooLarge';
}
