import {decodeBase64} from '../../utils/bytes';
import {FileTooLargeError} from '../../utils/errors';
import {MEGABYTE} from '../../utils/limits';

const READ_CHUNK_BYTES = MEGABYTE / 2;

function assertFileSize(sizeBytes, maxBytes) {
  if (sizeBytes > maxBytes) {
    throw new FileTooLargeError(`sizeBytes ${sizeBytes} exceeds ${maxBytes}`, {
      details: {limitMegabytes: maxBytes / MEGABYTE},
    });
  }
}

/** Returns the bytes of pickedFile, and leaves no temporary copy behind. */
export async function readPickedFile(
  {documentPicker, fileSystem},
  pickedFile,
  {maxBytes, reportProgress},
) {
  assertFileSize(pickedFile.sizeBytes ?? 0, maxBytes);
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
    await fileSystem.removePath(path);
  }
}
