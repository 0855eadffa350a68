/**
 * An error that the interface can explain. `code` is the translation key of the
 * user's message and `details` fills that message's placeholders.
 */
export class AppError extends Error {
  constructor(message, {details = {}, cause} = {}) {
    super(message, {cause});
    this.details = details;
  }
}

export class StorageFullError extends AppError {
  code = 'errors.storageFull';
}

/** A stored shard or body is missing, corrupt or could not be read. */
export class UnreadableDataError extends AppError {
  code = 'errors.unreadableData';
}

export class NewerStorageVersionError extends AppError {
  code = 'errors.newerStorageVersion';
}

export class RecordNotFoundError extends AppError {
  code = 'errors.recordNotFound';
}

/** `details.limitMegabytes` is the limit that the file exceeds. */
export class FileTooLargeError extends AppError {
  code = 'errors.fileTooLarge';
}

export class FileUnreadableError extends AppError {
  code = 'errors.fileUnreadable';
}

export class BodyTooLargeError extends AppError {
  code = 'errors.bodyTooLarge';
}

export class PermissionDeniedError extends AppError {
  code = 'errors.permissionDenied';
}

export class CancelledError extends AppError {
  code = 'errors.cancelled';
}

export class TimeoutError extends AppError {
  code = 'errors.timeout';
}
