import {AppError} from '../../utils/errors';

export class UnsupportedFileTypeError extends AppError {
  code = 'import.errors.unsupportedType';
}

export class LegacyWordFileError extends AppError {
  code = 'import.errors.legacyWord';
}

export class EncryptedFileError extends AppError {
  code = 'import.errors.encrypted';
}

export class DamagedFileError extends AppError {
  code = 'import.errors.damaged';
}

export class EmptyFileError extends AppError {
  code = 'import.errors.empty';
}

export class UnsupportedContentError extends AppError {
  code = 'import.errors.unsupportedContent';
}

export class UnsupportedEncodingError extends AppError {
  code = 'import.errors.unsupportedEncoding';
}

export class NestingTooDeepError extends AppError {
  code = 'import.errors.nestingTooDeep';
}

/** `details.limitMegabytes` is the limit that the unpacked content exceeds. */
export class UnpackedSizeError extends AppError {
  code = 'import.errors.unpackedSize';
}

/** `details.limit` is the limit that the paragraph count exceeds. */
export class TooManyParagraphsError extends AppError {
  code = 'import.errors.tooManyParagraphs';
}
