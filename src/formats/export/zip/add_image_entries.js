import {CHUNK_BYTES} from '../chunk_writer';

/** Copies the manuscript's image files into directory of zip, a chunk at a time. */
export async function addImageEntries(zip, directory, context) {
  const {manuscript, fileSystem, advanceProgress} = context;
  for (const {entryName, path, sizeBytes} of manuscript.images) {
    await zip.addEntry(`${directory}/${entryName}`, async entry => {
      for (let position = 0; position < sizeBytes; position += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, sizeBytes - position);
        await entry.writeBase64(
          await fileSystem.readBase64Range(path, position, length),
        );
        await advanceProgress(length);
      }
    });
  }
}
