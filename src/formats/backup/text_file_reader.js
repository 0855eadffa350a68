import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {decodeBase64} from '../../utils/bytes';
import {InvalidBackupError} from './backup_errors';

const DEFAULT_CHUNK_BYTES = 192 * 1024;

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
  const sizeBytes = await fileSystem.getFileSize(path);
  const decoder = new TextDecoder('utf-8', {fatal: true});
  let position = 0;

  return async function readChunk() {
    if (position === sizeBytes) {
      return null;
    }
    await reportProgress(position / sizeBytes);
    const length = Math.min(chunkBytes, sizeBytes - position);
    const base64 = await fileSystem.readBase64Range(path, position, length);
    const bytes = decodeBase64(base64);
    position += length;
    try {
      return decoder.decode(bytes, {stream: position < sizeBytes});
    } catch (cause) {
      throw new InvalidBackupError(`invalid UTF-8 before byte ${position}`, {
        details: {reason: 'invalidEncoding'},
        cause,
      });
    }
  };
}
