import range from 'lodash/range';

/** TrueType outlines, Apple's 'true', and CFF outlines ('OTTO'). */
const SFNT_VERSIONS = [0x00010000, 0x74727565, 0x4f54544f];

// Layout of the OpenType table directory, in bytes.
const HEADER_SIZE = 12;
const TABLE_COUNT_OFFSET = 4;
const RECORD_SIZE = 16;
const RECORD_START_OFFSET = 8;
const RECORD_LENGTH_OFFSET = 12;

function getTableEnd(view, tableIndex) {
  const recordOffset = HEADER_SIZE + tableIndex * RECORD_SIZE;
  return (
    view.getUint32(recordOffset + RECORD_START_OFFSET) +
    view.getUint32(recordOffset + RECORD_LENGTH_OFFSET)
  );
}

/** Returns whether bytes is an OpenType file that holds every table it lists. */
export function isCompleteFont(bytes) {
  if (bytes.length < HEADER_SIZE) {
    return false;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const tableCount = view.getUint16(TABLE_COUNT_OFFSET);
  return (
    SFNT_VERSIONS.includes(view.getUint32(0)) &&
    tableCount > 0 &&
    HEADER_SIZE + tableCount * RECORD_SIZE <= bytes.length &&
    range(tableCount).every(index => getTableEnd(view, index) <= bytes.length)
  );
}
