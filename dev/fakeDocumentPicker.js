import {encodeUtf8} from '../src/utils/bytes';
import {createId} from '../src/utils/create_id';
import {FileUnreadableError} from '../src/utils/errors';

export function createFakeDocumentPicker({fileSystem, writeFaults}) {
  const queuedSelections = [];
  const bytesByUri = new Map();
  const savedFiles = [];
  let isSaveCancelled = false;

  function registerFile({
    fileName,
    text,
    bytes = encodeUtf8(text),
    mime = 'application/octet-stream',
    sizeBytes = bytes.length,
  }) {
    const uri = `content://documents/${createId()}`;
    bytesByUri.set(uri, bytes);
    return {uri, fileName, mime, sizeBytes};
  }

  return {
    /** {fileName, mime, bytes} of each completed saveFile call. */
    savedFiles,

    /** Sets the result of one pickFiles call; with none queued it is cancelled. */
    queueFiles(files) {
      queuedSelections.push(files.map(registerFile));
    },

    setSaveCancelled(value) {
      isSaveCancelled = value;
    },

    async pickFiles({allowMultiple = false} = {}) {
      const pickedFiles = queuedSelections.shift() ?? [];
      return allowMultiple ? pickedFiles : pickedFiles.slice(0, 1);
    },

    async copyToTemporaryFile({uri}) {
      if (!bytesByUri.has(uri)) {
        throw new FileUnreadableError(`${uri} does not exist`);
      }
      writeFaults.recordAllocatingWrite();
      const path = `${fileSystem.temporaryDirectory}/picked/${createId()}`;
      await fileSystem.addFile(path, bytesByUri.get(uri));
      // iOS moves the picked file, so a second copy fails.
      bytesByUri.delete(uri);
      return path;
    },

    async saveFile({path, fileName, mime}) {
      const bytes = fileSystem.readBytes(path);
      if (!isSaveCancelled) {
        savedFiles.push({fileName, mime, bytes});
      }
      return !isSaveCancelled;
    },
  };
}
