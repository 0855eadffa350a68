/* global atob */
import {InvalidBackupError} from './backup_errors';

const DEFAULT_CHUNK_BYTES = 96 * 1024;

// Both describe UTF-8 in a byte string, which has one character per byte.
const BYTE_ORDER_MARK = '\xef\xbb\xbf';
const LAST_SEQUENCE = /[\xc0-\xff][\x80-\xbf]*$/;

const MAX_PARTIAL_SEQUENCE_BYTES = 3;

/**
 * Hermes has no TextDecoder. These built-ins are five times faster than its
 * polyfill, which needs the bytes copied to a Uint8Array in JavaScript.
 */
function decodeByteString(byteString) {
  try {
    return decodeURIComponent(escape(byteString));
  } catch (cause) {
    throw new InvalidBackupError('the file is not valid UTF-8', {
      details: {reason: 'invalidEncoding'},
      cause,
    });
  }
}

/** Returns the end of byteString that the next bytes may continue. */
function getPendingBytes(byteString) {
  const tail = byteString.slice(-MAX_PARTIAL_SEQUENCE_BYTES);
  return tail.match(LAST_SEQUENCE)?.[0] ?? '';
}

/**
 * Returns readChunk(), which resolves to the next text of the UTF-8 file at
 * path, without a byte order mark, and to null at the end of the file.
 */
export async function createTextFileReader({
  fileSystem,
  path,
  reportProgress,
  chunkBytes = DEFAULT_CHUNK_BYTES,
}) {
  const readByteString = async (start, length) =>
    atob(await fileSystem.readBase64Range(path, start, length));

  const sizeBytes = await fileSystem.getFileSize(path);
  const prefix = await readByteString(0, BYTE_ORDER_MARK.length);
  let position = prefix === BYTE_ORDER_MARK ? prefix.length : 0;
  let pendingBytes = '';

  return async function readChunk() {
    if (position === sizeBytes) {
      return null;
    }
    await reportProgress(position / sizeBytes);
    const length = Math.min(chunkBytes, sizeBytes - position);
    const byteString = pendingBytes + (await readByteString(position, length));
    position += length;
    pendingBytes = position < sizeBytes ? getPendingBytes(byteString) : '';
    return decodeByteString(
      byteString.slice(0, byteString.length - pendingBytes.length),
    );
  };
}
