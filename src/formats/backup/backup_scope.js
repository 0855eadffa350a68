import sumBy from 'lodash/sumBy';
import {MAX_BACKUP_BYTES} from './backup_format';

/** The media kinds that each backup scope includes, largest scope first. */
const MEDIA_KINDS_BY_SCOPE = {
  complete: ['image', 'attachment'],
  withoutAttachments: ['image'],
  withoutMedia: [],
};

const MIN_RECORD_BYTES = 100;

export function listMediaInScope(library, scope) {
  const kinds = MEDIA_KINDS_BY_SCOPE[scope];
  return library.media.filter(media => kinds.includes(media.kind));
}

/** A lower bound: markup and multibyte characters are not counted. */
export function estimateRecordBytes({characterCount = 0, sizeBytes = 0}) {
  return MIN_RECORD_BYTES + characterCount + (sizeBytes * 4) / 3;
}

export function estimateBackupBytes(library, scope) {
  const {folders, items, chapters, pages, versions} = library;
  const media = listMediaInScope(library, scope);
  const records = [folders, items, chapters, pages, versions, media].flat();
  return Math.ceil(sumBy(records, estimateRecordBytes));
}

/**
 * Returns {scope, omittedCount, omittedBytes} for each scope that leaves out
 * more media than failedScope and is expected to fit MAX_BACKUP_BYTES.
 */
export function listSmallerScopes(library, failedScope) {
  const totalBytes = sumBy(library.media, 'sizeBytes');
  const smallerScopes = [];
  let largerMediaCount = listMediaInScope(library, failedScope).length;
  for (const scope of Object.keys(MEDIA_KINDS_BY_SCOPE)) {
    const media = listMediaInScope(library, scope);
    if (
      media.length < largerMediaCount &&
      estimateBackupBytes(library, scope) <= MAX_BACKUP_BYTES
    ) {
      largerMediaCount = media.length;
      smallerScopes.push({
        scope,
        omittedCount: library.media.length - media.length,
        omittedBytes: totalBytes - sumBy(media, 'sizeBytes'),
      });
    }
  }
  return smallerScopes;
}
