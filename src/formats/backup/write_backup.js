import omit from 'lodash/omit';
import {forEachBody} from '../../storage/body_batches';
import {BACKUP_FORMAT, BACKUP_VERSION} from './backup_format';
import {getBackupFieldNames} from './backup_schema';
import {
  estimateBackupBytes,
  estimateRecordBytes,
  listMediaInScope,
} from './backup_scope';
import {assertBackupSize, assertFreeSpace} from './size_checks';
import {createTextFileWriter} from './text_file_writer';

/** A multiple of 3, so that only a file's last chunk has base64 padding. */
const MEDIA_CHUNK_BYTES = 72 * 1024;

/** Settings that describe this device and not the library. */
const DEVICE_SETTINGS = ['lastBackupAt'];

/** A media file became unreadable after a part of it had been written. */
class PartialMediaError extends Error {}

function serializeRecord(collectionName, record) {
  return JSON.stringify(record, getBackupFieldNames(collectionName, record));
}

class BackupWriter {
  unreadableMedia = new Set();

  constructor(options) {
    this.options = options;
    this.totalBytes = estimateBackupBytes(options.library, options.scope);
  }

  async writeFile() {
    const {fileSystem, path, library, scope, createdAt} = this.options;
    this.file = await createTextFileWriter(fileSystem, path);
    this.unreadableDocuments = [];
    this.unreadableVersionCount = 0;
    this.completedBytes = 0;

    const header = JSON.stringify({
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      createdAt,
      settings: omit(library.settings, DEVICE_SETTINGS),
    });
    await this.file.writeText(header.slice(0, -1));
    for (const name of ['folders', 'items', 'chapters', 'pages', 'versions']) {
      await this.writeArray(name, () => this.writeTextRecords(name));
    }
    await this.writeArray('media', async () => {
      for (const media of listMediaInScope(library, scope)) {
        await this.writeMedia(media);
      }
    });
    const omittedMediaCount = library.media.length - this.elementCount;
    await this.file.writeText(`,\n"omittedMediaCount":${omittedMediaCount}}`);
    await this.file.flushBuffer();

    return {
      omittedMediaCount,
      unreadableFileNames: [...this.unreadableMedia].map(
        media => media.fileName,
      ),
      unreadableTitles: this.unreadableDocuments.map(record => record.title),
      unreadableVersionCount: this.unreadableVersionCount,
    };
  }

  async writeArray(key, writeElements) {
    this.elementCount = 0;
    await this.file.writeText(`,\n"${key}":[`);
    await writeElements();
    await this.file.writeText(']');
  }

  async beginElement(text) {
    await this.file.writeText(`${this.elementCount > 0 ? ',' : ''}\n${text}`);
    this.elementCount += 1;
  }

  async advanceProgress(byteCount) {
    this.completedBytes += byteCount;
    const fraction = Math.min(1, this.completedBytes / this.totalBytes);
    await this.options.reportProgress(fraction);
  }

  async writeTextRecords(collectionName) {
    const {library, readBodies} = this.options;
    const records = library[collectionName];
    const writeRecord = record =>
      this.beginElement(serializeRecord(collectionName, record));

    await forEachBody(readBodies, records, async (record, bodyHtml) => {
      if (bodyHtml !== null) {
        await writeRecord({...record, bodyHtml});
      } else if (collectionName === 'versions') {
        this.unreadableVersionCount += 1;
      } else {
        // The record stays as the owner of its versions and media. With
        // updatedAt 0, any copy that still has the text wins a merge.
        this.unreadableDocuments.push(record);
        await writeRecord({...record, bodyHtml: '', updatedAt: 0});
      }
      await this.advanceProgress(estimateRecordBytes(record));
    });
  }

  /** Returns {base64, sizeBytes of the file}, or null if it is unreadable. */
  async readMediaChunk(media, position) {
    const {fileSystem, resolvePath} = this.options;
    if (this.unreadableMedia.has(media)) {
      return null;
    }
    try {
      const path = resolvePath(media.localPath);
      const sizeBytes = await fileSystem.getFileSize(path);
      const length = Math.min(MEDIA_CHUNK_BYTES, sizeBytes - position);
      const base64 = await fileSystem.readBase64Range(path, position, length);
      return {base64, sizeBytes};
    } catch {
      this.unreadableMedia.add(media);
      return null;
    }
  }

  async writeMedia(media) {
    let position = 0;
    let chunk = await this.readMediaChunk(media, position);
    if (!chunk) {
      return;
    }
    const {sizeBytes} = chunk;
    const fields = serializeRecord('media', {...media, sizeBytes});
    await this.beginElement(`${fields.slice(0, -1)},"dataBase64":"`);
    while (chunk) {
      await this.file.writeText(chunk.base64);
      await this.advanceProgress(chunk.base64.length);
      position += MEDIA_CHUNK_BYTES;
      if (position >= sizeBytes) {
        await this.file.writeText('"}');
        return;
      }
      chunk = await this.readMediaChunk(media, position);
    }
    throw new PartialMediaError(`media ${media.id} failed at byte ${position}`);
  }
}

/**
 * Streams options.library to options.path, skipping what cannot be read, and
 * returns {omittedMediaCount, unreadableFileNames, unreadableTitles,
 * unreadableVersionCount}. The other options are fileSystem, scope, createdAt,
 * readBodies(bodyIds), resolvePath(localPath) and reportProgress(fraction).
 */
export async function writeBackup(options) {
  const writer = new BackupWriter(options);
  assertBackupSize(writer.totalBytes);
  await assertFreeSpace(options.fileSystem, writer.totalBytes);
  for (;;) {
    try {
      return await writer.writeFile();
    } catch (error) {
      // The file cannot be truncated, so it is rewritten without that media.
      if (!(error instanceof PartialMediaError)) {
        throw error;
      }
    }
  }
}
