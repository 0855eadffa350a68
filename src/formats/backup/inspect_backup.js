import noop from 'lodash/noop';
import {getRecordType} from './backup_schema';
import {readBackup} from './read_backup';

/** Up to 3 bytes of UTF-8, in the database and in its write-ahead log. */
const STORED_BYTES_PER_CHARACTER = 4;

/**
 * Validates the backup at source without writing anything. Returns {createdAt,
 * omittedMediaCount, counts by record type, requiredBytes to restore it}.
 */
export async function inspectBackup(source) {
  const counts = {
    folders: 0,
    notes: 0,
    books: 0,
    chapters: 0,
    pages: 0,
    images: 0,
    attachments: 0,
    versions: 0,
  };
  let requiredBytes = 0;

  function countRecord(collectionName, record) {
    if (collectionName === 'media') {
      counts[record.kind === 'image' ? 'images' : 'attachments'] += 1;
      requiredBytes += record.sizeBytes;
    } else {
      const {bodyHtml = ''} = record;
      counts[getRecordType(collectionName, record)] += 1;
      requiredBytes += bodyHtml.length * STORED_BYTES_PER_CHARACTER;
    }
  }

  const {createdAt, omittedMediaCount} = await readBackup(source, {
    onRecord: countRecord,
    onMediaData: noop,
  });
  return {createdAt, omittedMediaCount, counts, requiredBytes};
}
