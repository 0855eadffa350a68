import {decodeBase64, encodeUtf8} from '../../utils/bytes';

/** Small enough that the work on one chunk does not delay the interface. */
export const CHUNK_BYTES = 192 * 1024;

/**
 * Regroups writes of any size into calls of the async writeChunk(bytes) with at
 * most CHUNK_BYTES each. Await every write, and call flush after the last one.
 */
export function createBufferedWriter(writeChunk) {
  const buffer = new Uint8Array(CHUNK_BYTES);
  let bufferedCount = 0;

  async function flush() {
    if (bufferedCount > 0) {
      await writeChunk(buffer.slice(0, bufferedCount));
      bufferedCount = 0;
    }
  }

  async function writeBytes(bytes) {
    let offset = 0;
    while (offset < bytes.length) {
      const part = bytes.subarray(offset, offset + CHUNK_BYTES - bufferedCount);
      buffer.set(part, bufferedCount);
      bufferedCount += part.length;
      offset += part.length;
      if (bufferedCount === CHUNK_BYTES) {
        await flush();
      }
    }
  }

  async function writeBase64(base64) {
    const chunkLength = (CHUNK_BYTES / 3) * 4;
    for (let index = 0; index < base64.length; index += chunkLength) {
      await writeBytes(decodeBase64(base64.slice(index, index + chunkLength)));
    }
  }

  const writeText = text => writeBytes(encodeUtf8(text));

  return {writeBytes, writeBase64, writeText, flush};
}
