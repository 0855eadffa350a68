import {getUtf8ByteLength} from './bytes';

/** File systems allow 255 bytes; the remainder is for suffixes such as " (1)". */
const MAX_FILE_NAME_BYTES = 240;
const MAX_EXTENSION_BYTES = 32;
const DEFAULT_BASE_NAME = 'Quirelet';

/** Control characters, lone surrogates, and characters that Windows or FAT reserve. */
const RESERVED_CHARACTERS = /[\p{Cc}\p{Cs}/\\:*?"<>|]/gu;

function sanitizeSegment(segment, maxBytes) {
  let result = '';
  for (const character of segment.trim().replace(RESERVED_CHARACTERS, '_')) {
    if (getUtf8ByteLength(result + character) > maxBytes) {
      break;
    }
    result += character;
  }
  return result.replace(/^[\s.]+|[\s.]+$/g, '');
}

/** Returns one valid path segment for any baseName and extension (without a dot). */
export function createSafeFileName(baseName, extension) {
  const safeExtension = sanitizeSegment(extension, MAX_EXTENSION_BYTES);
  const suffix = safeExtension ? `.${safeExtension}` : '';
  const maxBaseNameBytes = MAX_FILE_NAME_BYTES - getUtf8ByteLength(suffix);
  const safeBaseName = sanitizeSegment(baseName, maxBaseNameBytes);
  return (safeBaseName || DEFAULT_BASE_NAME) + suffix;
}

/** Returns {baseName, extension}; extension has no dot and may be empty. */
export function splitFileName(fileName) {
  const dotIndex = fileName.lastIndexOf('.');
  if (dotIndex <= 0) {
    return {baseName: fileName, extension: ''};
  }
  return {
    baseName: fileName.slice(0, dotIndex),
    extension: fileName.slice(dotIndex + 1),
  };
}
