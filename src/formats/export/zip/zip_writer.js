import {encodeUtf8} from '../../../utils/bytes';
import {FileTooLargeError} from '../../../utils/errors';
import {MEGABYTE} from '../../../utils/limits';
import {createChunkWriter} from '../chunk_writer';
import {updateCrc32} from './crc32';
import {encodeDirectory, encodeLocalHeader} from './zip_records';

/** The limits of a ZIP archive without the ZIP64 extension. */
const MAX_ENTRY_COUNT = 0xfffe;
const MAX_ARCHIVE_MEGABYTES = 4000;

function assertWithinLimits(entryCount, sizeBytes) {
  if (
    entryCount > MAX_ENTRY_COUNT ||
    sizeBytes > MAX_ARCHIVE_MEGABYTES * MEGABYTE
  ) {
    throw new FileTooLargeError(
      `entryCount ${entryCount} or sizeBytes ${sizeBytes} exceeds the ZIP limits`,
      {details: {limitMegabytes: MAX_ARCHIVE_MEGABYTES}},
    );
  }
}

function getBase64ByteLength(base64) {
  const paddingIndex = base64.indexOf('=', base64.length - 2);
  const digitCount = paddingIndex === -1 ? base64.length : paddingIndex;
  return Math.floor((digitCount * 3) / 4);
}

async function collectContent(writeContent, reportProgress) {
  const content = {chunks: [], crc: 0, sizeBytes: 0};
  const entryWriter = createChunkWriter(chunk => {
    content.chunks.push(chunk);
    content.crc = updateCrc32(content.crc, chunk);
    content.sizeBytes += getBase64ByteLength(chunk);
    return reportProgress();
  });
  await writeContent(entryWriter);
  await entryWriter.flushText();
  return content;
}

/**
 * Writes an uncompressed ZIP archive to the chunk writer output, and holds one
 * entry in memory at a time. A ZIP library would need every image decoded from
 * base64 and encoded again, which makes a book with photos four times slower.
 */
export function createZipWriter(output, {reportProgress}) {
  const modifiedDate = new Date();
  const entries = [];
  let offset = 0;

  /** writeContent receives the entry's chunk writer. */
  async function addEntry(name, writeContent) {
    const {chunks, crc, sizeBytes} = await collectContent(
      writeContent,
      reportProgress,
    );
    const nameBytes = encodeUtf8(name);
    const entry = {nameBytes, modifiedDate, crc, sizeBytes, offset};
    const headerBytes = encodeLocalHeader(entry);
    await output.writeBytes(headerBytes);
    for (const chunk of chunks) {
      await output.writeBase64(chunk);
    }
    offset += headerBytes.length + sizeBytes;
    entries.push(entry);
    assertWithinLimits(entries.length, offset);
  }

  function addTextEntry(name, text) {
    return addEntry(name, entryWriter => entryWriter.writeText(text));
  }

  const closeArchive = () =>
    output.writeBytes(encodeDirectory(entries, offset));

  return {addEntry, addTextEntry, closeArchive};
}
