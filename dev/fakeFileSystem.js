import sumBy from 'lodash/sumBy';
import {decodeBase64, encodeBase64} from '../src/utils/bytes';
import {MEGABYTE} from '../src/utils/limits';

export const DOCUMENTS_DIRECTORY = '/documents';
const TEMPORARY_DIRECTORY = '/temporary';
const ROOT_DIRECTORIES = ['', DOCUMENTS_DIRECTORY, TEMPORARY_DIRECTORY];
const FREE_BYTES = 64 * 1024 * MEGABYTE;

/** The table maps a path to this marker, or to a file's array of byte chunks. */
const DIRECTORY = 'directory';

const getParentPath = path => path.slice(0, path.lastIndexOf('/'));

/** Returns the bytes of chunks from offset start up to offset end. */
function sliceChunks(chunks, start, end) {
  const clampedEnd = Math.min(end, sumBy(chunks, 'length'));
  const bytes = new Uint8Array(Math.max(0, clampedEnd - start));
  let chunkStart = 0;
  for (const chunk of chunks) {
    if (chunkStart < clampedEnd && chunkStart + chunk.length > start) {
      const skippedCount = Math.max(0, start - chunkStart);
      const part = chunk.subarray(skippedCount, clampedEnd - chunkStart);
      bytes.set(part, chunkStart + skippedCount - start);
    }
    chunkStart += chunk.length;
  }
  return bytes;
}

export function createFakeFileSystem({table, writeFaults}) {
  function getEntry(path) {
    return ROOT_DIRECTORIES.includes(path) ? DIRECTORY : table.getValue(path);
  }

  function getChunks(path) {
    const entry = getEntry(path);
    if (!Array.isArray(entry)) {
      throw new Error(`ENOENT: ${path} is not a file`);
    }
    return entry;
  }

  function listDescendants(path) {
    const isDirectory = getEntry(path) === DIRECTORY;
    return isDirectory
      ? table.getKeys().filter(key => key.startsWith(`${path}/`))
      : [];
  }

  function assertWritable(path) {
    if (getEntry(getParentPath(path)) !== DIRECTORY) {
      throw new Error(`ENOENT: the parent directory of ${path} is missing`);
    }
    if (getEntry(path) === DIRECTORY) {
      throw new Error(`EISDIR: ${path} is a directory`);
    }
  }

  /** iOS refuses to copy or move onto an existing file. */
  function assertAbsent(path) {
    if (getEntry(path)) {
      throw new Error(`EEXIST: ${path} already exists`);
    }
  }

  async function writeChunks(path, chunks) {
    assertWritable(path);
    writeFaults.recordAllocatingWrite();
    await table.setEntries([[path, chunks]]);
  }

  function listMissingDirectoryEntries(path) {
    const entry = getEntry(path);
    if (Array.isArray(entry)) {
      throw new Error(`ENOTDIR: ${path} is a file`);
    }
    return entry
      ? []
      : [
          ...listMissingDirectoryEntries(getParentPath(path)),
          [path, DIRECTORY],
        ];
  }

  const readBytes = path => sliceChunks(getChunks(path), 0, Infinity);

  return {
    documentsDirectory: DOCUMENTS_DIRECTORY,
    temporaryDirectory: TEMPORARY_DIRECTORY,

    async makeDirectory(path) {
      const entries = listMissingDirectoryEntries(path);
      if (entries.length > 0) {
        writeFaults.recordAllocatingWrite();
        await table.setEntries(entries);
      }
    },

    exists: async path => Boolean(getEntry(path)),

    getFileSize: async path => sumBy(getChunks(path), 'length'),

    async listDirectory(path) {
      return listDescendants(path)
        .filter(descendant => getParentPath(descendant) === path)
        .map(child => child.slice(path.length + 1));
    },

    readBase64: async path => encodeBase64(readBytes(path)),

    async readBase64Range(path, position, length) {
      const chunks = getChunks(path);
      return encodeBase64(sliceChunks(chunks, position, position + length));
    },

    writeBase64: async (path, data) => writeChunks(path, [decodeBase64(data)]),

    async appendBase64(path, data) {
      const chunks = getEntry(path) ? getChunks(path) : [];
      await writeChunks(path, [...chunks, decodeBase64(data)]);
    },

    async copyFile(source, destination) {
      assertAbsent(destination);
      await writeChunks(destination, getChunks(source));
    },

    async moveFile(source, destination) {
      const chunks = getChunks(source);
      assertAbsent(destination);
      assertWritable(destination);
      writeFaults.recordWrite();
      await table.setEntries([[destination, chunks]]);
      await table.deleteKeys([source]);
    },

    async removePath(path) {
      if (getEntry(path)) {
        writeFaults.recordWrite();
        await table.deleteKeys([path, ...listDescendants(path)]);
      }
    },

    getFreeBytes: async () => (writeFaults.isDiskFull ? 0 : FREE_BYTES),

    // The remaining methods are for tests and other fakes; a phone lacks them.

    readBytes,

    /** Creates a file and its directories without counting a write. */
    async addFile(path, bytes) {
      await table.setEntries([
        ...listMissingDirectoryEntries(getParentPath(path)),
        [path, [bytes]],
      ]);
    },

    /** Returns the paths of the files at any depth under directory. */
    listFilePaths: (directory = '') =>
      listDescendants(directory).filter(path => getEntry(path) !== DIRECTORY),
  };
}
