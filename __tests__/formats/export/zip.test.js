import {gzipSync} from 'node:zlib';
import {Buffer} from 'node:buffer';
import fc from 'fast-check';
import {Unzip} from 'fflate';
import noop from 'lodash/noop';
import {
  CHUNK_BYTES,
  createChunkWriter,
} from '../../../src/formats/export/chunk_writer';
import {updateCrc32} from '../../../src/formats/export/zip/crc32';
import {createZipWriter} from '../../../src/formats/export/zip/zip_writer';
import {encodeBase64} from '../../../src/utils/bytes';
import {readZipText} from '../../support/export_readers';

const HEADER_CRC_OFFSET = 14;

/** A gzip file ends with the CRC-32 and the size of its content. */
function getExpectedCrc32(content) {
  const gzipBytes = gzipSync(content);
  return gzipBytes.readUInt32LE(gzipBytes.length - 8);
}

async function createArchive(textsByName) {
  const chunks = [];
  const output = createChunkWriter(chunk =>
    chunks.push(Buffer.from(chunk, 'base64')),
  );
  const zip = createZipWriter(output, {reportProgress: noop});
  for (const [name, text] of Object.entries(textsByName)) {
    await zip.addTextEntry(name, text);
  }
  await zip.closeArchive();
  return Buffer.concat(chunks);
}

it("computes zlib's CRC-32 for any sequence of chunks", () => {
  const chunksArbitrary = fc.array(
    fc.uint8Array({maxLength: 100, size: 'max'}),
  );

  fc.assert(
    fc.property(chunksArbitrary, chunks => {
      expect(chunks.map(encodeBase64).reduce(updateCrc32, 0)).toBe(
        getExpectedCrc32(Buffer.concat(chunks)),
      );
    }),
  );
});

describe('an entry of several chunks', () => {
  const text = `a${'😀'.repeat(CHUNK_BYTES / 2)}`;

  it('is read back under its Unicode name', async () => {
    const bytes = await createArchive({first: 'a', '界.md': text});

    expect(readZipText(bytes, '界.md')).toBe(text);
  });

  it('has the checksum of its content', async () => {
    const bytes = await createArchive({first: text});

    expect(bytes.readUInt32LE(HEADER_CRC_OFFSET)).toBe(getExpectedCrc32(text));
  });
});

it("gives a streaming reader each entry's size before its data", async () => {
  const sizesByName = {};
  const reader = new Unzip(({name, size}) => {
    sizesByName[name] = size;
  });

  reader.push(await createArchive({a: '', b: '1', c: '12', d: '123'}), true);

  expect(sizesByName).toEqual({a: 0, b: 1, c: 2, d: 3});
});
