import {encodeBase64} from '../utils/bytes';
import {createId} from '../utils/create_id';
import {resolvePath} from './media_files';

const FONT_DIRECTORY = 'fonts';

/** Encoding a 10 MB face at once would block the interface for 300 ms. */
const CHUNK_BYTES = 3 * 256 * 1024;

/** Writes bytes to a new file and returns its fileUri, a relative path. */
export async function writeFontFile(fileSystem, bytes) {
  const fileUri = `${FONT_DIRECTORY}/${createId()}.ttf`;
  await fileSystem.makeDirectory(resolvePath(fileSystem, FONT_DIRECTORY));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    await fileSystem.appendBase64(
      resolvePath(fileSystem, fileUri),
      encodeBase64(bytes.subarray(offset, offset + CHUNK_BYTES)),
    );
  }
  return fileUri;
}

/** Removes each font file that none of cacheEntries references. */
export async function removeUnusedFontFiles(fileSystem, cacheEntries) {
  const usedFileUris = new Set(cacheEntries.map(entry => entry.fileUri));
  const directory = resolvePath(fileSystem, FONT_DIRECTORY);
  for (const fileName of await fileSystem.listDirectory(directory)) {
    if (!usedFileUris.has(`${FONT_DIRECTORY}/${fileName}`)) {
      await fileSystem.removePath(`${directory}/${fileName}`);
    }
  }
}
