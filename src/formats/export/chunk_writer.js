import {encodeBase64, encodeUtf8} from '../../utils/bytes';

/** Small enough that the work on one chunk does not delay the interface. */
export const CHUNK_BYTES = 192 * 1024;
const CHUNK_BASE64_LENGTH = (CHUNK_BYTES / 3) * 4;

/** A UTF-16 code unit takes at most three bytes of UTF-8. */
const CHUNK_TEXT_LENGTH = CHUNK_BYTES / 3;

/**
 * Regroups writes of any size into calls of the async writeChunk(base64) with at
 * most CHUNK_BYTES each. Await every write, and call flushText after the last one.
 */
export function createChunkWriter(writeChunk) {
  let pendingTexts = [];
  let pendingLength = 0;

  async function writeChunks(base64) {
    for (let index = 0; index < base64.length; index += CHUNK_BASE64_LENGTH) {
      await writeChunk(base64.slice(index, index + CHUNK_BASE64_LENGTH));
    }
  }

  function flushText() {
    const text = pendingTexts.join('');
    pendingTexts = [];
    pendingLength = 0;
    return writeChunks(encodeBase64(encodeUtf8(text)));
  }

  async function writeText(text) {
    pendingTexts.push(text);
    pendingLength += text.length;
    if (pendingLength >= CHUNK_TEXT_LENGTH) {
      await flushText();
    }
  }

  async function writeBase64(base64) {
    await flushText();
    await writeChunks(base64);
  }

  const writeBytes = bytes => writeBase64(encodeBase64(bytes));

  return {writeBytes, writeBase64, writeText, flushText};
}
