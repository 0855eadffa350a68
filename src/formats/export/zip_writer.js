import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import {createBufferedWriter} from './buffered_writer';

/**
 * Streams a ZIP archive into the buffered writer output, one entry at a time.
 *
 * Nothing is compressed: in JavaScript that takes longer than the rest of an
 * export. Entries still use the deflate method, at level 0, because streaming
 * readers reject a stored entry whose size follows its data.
 */
export function createZipWriter(output) {
  const pendingChunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function writePendingChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      await output.writeBytes(chunk);
    }
  }

  /** writeContent receives the entry's buffered writer. */
  async function addEntry(name, writeContent, {isStored = false} = {}) {
    const entry = isStored
      ? new ZipPassThrough(name)
      : new ZipDeflate(name, {level: 0});
    zip.add(entry);
    const entryWriter = createBufferedWriter(chunk => {
      entry.push(chunk);
      return writePendingChunks();
    });
    await writeContent(entryWriter);
    await entryWriter.flush();
    entry.push(new Uint8Array(0), true);
  }

  function addTextEntry(name, text, options) {
    return addEntry(name, entry => entry.writeText(text), options);
  }

  function closeArchive() {
    zip.end();
    return writePendingChunks();
  }

  return {addEntry, addTextEntry, closeArchive};
}
