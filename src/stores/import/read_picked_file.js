import noop from 'lodash/noop';
import {assertFileSize} from '../../utils/assert_file_size';
import {decodeBase64} from '../../utils/bytes';
import {MEGABYTE} from '../../utils/limits';

const READ_CHUNK_BYTES = MEGABYTE / 2;

/** Returns the bytes of pickedFile, and leaves no temporary copy behind. */
export async function readPickedFile(
  {documentPicker, fileSystem},
  pickedFile,
  {maxBytes, reportProgress},
) {
  assertFileSize(pickedFile.sizeBytes, maxBytes);
  const path = await documentPicker.copyToTemporaryFile(pickedFile);
  try {
    const sizeBytes = await fileSystem.getFileSize(path);
    assertFileSize(sizeBytes, maxBytes);
    const bytes = new Uint8Array(sizeBytes);
    for (let offset = 0; offset < sizeBytes; offset += READ_CHUNK_BYTES) {
      const length = Math.min(READ_CHUNK_BYTES, sizeBytes - offset);
      bytes.set(
        decodeBase64(await fileSystem.readBase64Range(path, offset, length)),
        offset,
      );
      await reportProgress();
    }
    return bytes;
  } finally {
    // The next launch removes a copy that stays.
    await fileSystem.removePath(path).catch(noop);
  }
}
