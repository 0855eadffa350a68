/** The records of a ZIP archive of stored entries (APPNOTE.TXT, section 4.3). */
import sumBy from 'lodash/sumBy';

const VERSION = 20;
const UTF8_NAME_FLAG = 0x800;
const STORED_METHOD = 0;
const DOS_EPOCH_YEAR = 1980;

/** Each of fields is [byteCount, value], an unsigned little-endian integer. */
function encodeRecord(fields, nameBytes = []) {
  const fieldsLength = sumBy(fields, ([byteCount]) => byteCount);
  const bytes = new Uint8Array(fieldsLength + nameBytes.length);
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const [byteCount, value] of fields) {
    if (byteCount === 2) {
      view.setUint16(offset, value, true);
    } else {
      view.setUint32(offset, value, true);
    }
    offset += byteCount;
  }
  bytes.set(nameBytes, offset);
  return bytes;
}

function getDosTime(date) {
  return date.getHours() * 2048 + date.getMinutes() * 32;
}

function getDosDate(date) {
  const yearIndex = Math.max(0, date.getFullYear() - DOS_EPOCH_YEAR);
  return yearIndex * 512 + (date.getMonth() + 1) * 32 + date.getDate();
}

function listSharedFields({nameBytes, modifiedDate, crc, sizeBytes}) {
  return [
    [2, VERSION],
    [2, UTF8_NAME_FLAG],
    [2, STORED_METHOD],
    [2, getDosTime(modifiedDate)],
    [2, getDosDate(modifiedDate)],
    [4, crc],
    [4, sizeBytes], // Compressed
    [4, sizeBytes], // Uncompressed
    [2, nameBytes.length],
    [2, 0], // Extra field length
  ];
}

/** entry is {nameBytes, modifiedDate, crc, sizeBytes, offset}. */
export function encodeLocalHeader(entry) {
  return encodeRecord(
    [
      [4, 0x04034b50], // Signature
      ...listSharedFields(entry),
    ],
    entry.nameBytes,
  );
}

function encodeDirectoryHeader(entry) {
  return encodeRecord(
    [
      [4, 0x02014b50], // Signature
      [2, VERSION],
      ...listSharedFields(entry),
      [2, 0], // Comment length
      [2, 0], // Disk number
      [2, 0], // Internal attributes
      [4, 0], // External attributes
      [4, entry.offset],
    ],
    entry.nameBytes,
  );
}

function encodeDirectoryEnd({entryCount, offset, sizeBytes}) {
  return encodeRecord([
    [4, 0x06054b50], // Signature
    [2, 0], // Disk number
    [2, 0], // Disk number of the directory
    [2, entryCount], // On this disk
    [2, entryCount], // In total
    [4, sizeBytes],
    [4, offset],
    [2, 0], // Comment length
  ]);
}

/** Returns the central directory that starts at offset, with its end record. */
export function encodeDirectory(entries, offset) {
  const headerBytes = entries.flatMap(entry => [
    ...encodeDirectoryHeader(entry),
  ]);
  const endBytes = encodeDirectoryEnd({
    entryCount: entries.length,
    offset,
    sizeBytes: headerBytes.length,
  });
  return new Uint8Array([...headerBytes, ...endBytes]);
}
