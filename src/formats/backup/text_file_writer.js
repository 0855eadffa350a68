import {encodeBase64, encodeUtf8} from '../../utils/bytes';
import {assertBackupSize} from './size_checks';

const FLUSH_LENGTH = 96 * 1024;

/**
 * Creates an empty file at path and returns a buffered UTF-8 writer for it.
 * Writing past MAX_BACKUP_BYTES throws BackupTooLargeError.
 */
export async function createTextFileWriter(fileSystem, path) {
  let buffer = '';
  let sizeBytes = 0;

  async function flushBuffer() {
    const bytes = encodeUtf8(buffer);
    buffer = '';
    sizeBytes += bytes.length;
    assertBackupSize(sizeBytes);
    await fileSystem.appendBase64(path, encodeBase64(bytes));
  }

  async function writeText(text) {
    buffer += text;
    if (buffer.length >= FLUSH_LENGTH) {
      await flushBuffer();
    }
  }

  await fileSystem.writeBase64(path, '');
  return {writeText, flushBuffer};
}
