import omit from 'lodash/omit';
import {MAX_BATCH_COUNT, MAX_BATCH_LENGTH} from '../../storage/body_batches';
import {getPartTitle} from '../../utils/part_title';
import {indexById} from '../../utils/record_index';
import {listImages, replaceMediaIds} from '../html/body_images';
import {extractDataImages} from '../html/data_images';
import {splitBody} from '../html/split_body';
import {deriveId} from './derive_id';
import {readBackup} from './read_backup';
import {createEmptyLibrary, getOwner} from './record_tree';

/** Returns the record that holds part partNumber of an oversized body. */
function createContinuation(record, partNumber) {
  const continuation = {...record, id: deriveId('part', record.id, partNumber)};
  if ('title' in record) {
    continuation.title = getPartTitle(record.title, partNumber);
  }
  return continuation;
}

class BackupStager {
  library = createEmptyLibrary();
  pendingBodies = [];
  pendingLength = 0;
  mediaFile = null;
  continuationIdsByMediaId = new Map();
  continuationCount = 0;
  skippedImageCount = 0;

  constructor(staging, fileSystem) {
    this.staging = staging;
    this.fileSystem = fileSystem;
  }

  onMediaData = async base64 => {
    if (this.mediaFile) {
      await this.fileSystem.appendBase64(this.mediaFile.path, base64);
    } else {
      this.mediaFile = await this.staging.reserveMediaFile();
      await this.fileSystem.writeBase64(this.mediaFile.path, base64);
    }
  };

  onRecord = async (collectionName, {bodyHtml, ...record}) => {
    if (collectionName === 'media') {
      await this.addMedia(record);
    } else if (bodyHtml === undefined) {
      this.library[collectionName].push(record);
    } else {
      await this.addRecordWithBody(collectionName, record, bodyHtml);
    }
  };

  /** Adds media for the data that onMediaData received since the last call. */
  async addMedia(media) {
    if (!this.mediaFile) {
      await this.onMediaData('');
    }
    this.library.media.push({...media, localPath: this.mediaFile.localPath});
    this.mediaFile = null;
  }

  /** Returns the canonical form of bodyHtml, with `data:` images staged as media. */
  async prepareBody(record, bodyHtml) {
    const {html, images, omittedImageCount} = await extractDataImages(bodyHtml);
    const derivedIds = new Map();
    for (const [index, {id, dataBase64, ...fields}] of images.entries()) {
      derivedIds.set(id, deriveId('image', record.id, record.updatedAt, index));
      await this.onMediaData(dataBase64);
      await this.addMedia({
        id: derivedIds.get(id),
        ...getOwner(record),
        kind: 'image',
        fileName: fields.mime.replace('/', '.'),
        ...fields,
      });
    }
    this.skippedImageCount += omittedImageCount;
    return replaceMediaIds(html, id => derivedIds.get(id));
  }

  async addRecordWithBody(collectionName, record, bodyHtml) {
    const canonicalHtml = await this.prepareBody(record, bodyHtml);
    const [firstPart = '', ...laterParts] = splitBody(canonicalHtml);
    await this.queueBody(collectionName, record, firstPart);

    for (const [index, html] of laterParts.entries()) {
      const continuation = createContinuation(record, index + 2);
      await this.queueBody(collectionName, continuation, html);
      for (const {mediaId} of listImages(html)) {
        const {ownerId} = getOwner(continuation);
        this.continuationIdsByMediaId.set(mediaId, ownerId);
      }
      this.continuationCount += 1;
    }
  }

  async queueBody(collectionName, record, html) {
    this.pendingBodies.push({collectionName, record, html});
    this.pendingLength += html.length;
    if (
      this.pendingBodies.length === MAX_BATCH_COUNT ||
      this.pendingLength >= MAX_BATCH_LENGTH
    ) {
      await this.flushBodies();
    }
  }

  async flushBodies() {
    const bodies = this.pendingBodies.splice(0);
    this.pendingLength = 0;
    const bodyFieldsList = await this.staging.writeBodies(
      bodies.map(body => body.html),
    );
    bodies.forEach(({collectionName, record}, index) =>
      this.library[collectionName].push({...record, ...bodyFieldsList[index]}),
    );
  }

  /** Sets the fields that depend on other records, which come in any order. */
  getCompletedLibrary() {
    const {items, chapters, media, versions} = this.library;
    const itemsById = indexById(items);
    return {
      ...this.library,
      chapters: chapters.map(chapter => ({
        ...chapter,
        updatedAt:
          chapter.updatedAt ?? itemsById.get(chapter.bookId)?.updatedAt ?? 0,
      })),
      media: media.map(record => ({
        ...record,
        ownerId: this.continuationIdsByMediaId.get(record.id) ?? record.ownerId,
      })),
      versions: versions.map(version => omit(version, 'previewText')),
    };
  }
}

/**
 * Writes the bodies and files of the backup at source to staging, and returns
 * {library of storage records, settings, createdAt, continuationCount,
 * skippedImageCount}.
 */
export async function stageBackup(source, staging) {
  const stager = new BackupStager(staging, source.fileSystem);
  const {settings, createdAt} = await readBackup(source, stager);
  await stager.flushBodies();
  return {
    library: stager.getCompletedLibrary(),
    settings,
    createdAt,
    continuationCount: stager.continuationCount,
    skippedImageCount: stager.skippedImageCount,
  };
}
