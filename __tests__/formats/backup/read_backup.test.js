import fc from 'fast-check';
import noop from 'lodash/noop';
import omit from 'lodash/omit';
import range from 'lodash/range';
import {createFakeServices} from '../../../dev/createFakeServices';
import {InvalidBackupError} from '../../../src/formats/backup/backup_errors';
import {readBackup} from '../../../src/formats/backup/read_backup';
import {decodeBase64, encodeBase64, encodeUtf8} from '../../../src/utils/bytes';
import {MAX_IMAGE_BYTES} from '../../../src/utils/limits';
import {
  buildBackup,
  buildMedia,
  buildNote,
} from '../../support/backup_builders';

/** Returns what readBackup reports for bytes, in the shape of a backup file. */
async function readBytes(bytes, chunkBytes) {
  const {fileSystem} = createFakeServices();
  const path = `${fileSystem.temporaryDirectory}/backup.json`;
  await fileSystem.addFile(path, bytes);
  const backup = buildBackup();
  const chunks = [];

  const {createdAt, settings} = await readBackup(
    {fileSystem, path, chunkBytes, reportProgress: noop},
    {
      onMediaData: base64 => chunks.push(decodeBase64(base64)),
      onRecord(collectionName, record) {
        const dataBase64 = Buffer.concat(chunks.splice(0)).toString('base64');
        backup[collectionName].push(
          collectionName === 'media' ? {...record, dataBase64} : record,
        );
      },
    },
  );
  return {...backup, createdAt, settings};
}

const readText = text => readBytes(encodeUtf8(text));
const readValue = value => readText(JSON.stringify(value));

const SAMPLE = buildBackup({
  items: [buildNote('note', {bodyHtml: '<p>"é" \\ 中文 😀 }]</p>'})],
  media: [buildMedia('file', 'note', {dataBase64: '////+w=='})],
  settings: {theme: 'dark'},
});
const SAMPLE_TEXT = JSON.stringify(SAMPLE);

describe('chunk boundaries', () => {
  it('agrees with JSON.parse at every chunk size', async () => {
    const bytes = encodeUtf8(SAMPLE_TEXT);

    for (const chunkBytes of range(1, bytes.length + 1)) {
      expect(await readBytes(bytes, chunkBytes)).toEqual(SAMPLE);
    }
  });

  it('agrees with JSON.parse on any text and data', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.string({unit: 'binary'}),
        fc.uint8Array({maxLength: 40}),
        fc.integer({min: 1, max: 40}),
        async (text, data, chunkBytes) => {
          const mediaFields = {
            fileName: text,
            sizeBytes: data.length,
            dataBase64: encodeBase64(data),
          };
          const json = JSON.stringify(
            buildBackup({
              items: [buildNote('note', {bodyHtml: text})],
              media: [buildMedia('file', 'note', mediaFields)],
            }),
          );

          const backup = await readBytes(encodeUtf8(json), chunkBytes);

          expect(backup).toEqual(JSON.parse(json));
        },
      ),
    );
  });

  it('rejects every truncation', async () => {
    const bytes = encodeUtf8(SAMPLE_TEXT);

    for (const length of range(bytes.length)) {
      await expect(readBytes(bytes.slice(0, length))).rejects.toThrow(
        InvalidBackupError,
      );
    }
  });
});

describe('spellings', () => {
  const isObject = value => value?.constructor === Object;
  const reverseKeys = (key, value) =>
    isObject(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const addUnknownField = (key, value) =>
    value?.id || value?.format
      ? {extra: {media: [{dataBase64: '!'}]}, ...value}
      : value;
  const escapeCodeUnit = character =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

  it.each([
    ['indentation', JSON.stringify(SAMPLE, null, 2)],
    ['CRLF', JSON.stringify(SAMPLE, null, '\t').replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${SAMPLE_TEXT}`],
    ['surrounding whitespace', `\n ${SAMPLE_TEXT}\r\n`],
    ['reversed keys', JSON.stringify(SAMPLE, reverseKeys)],
    ['escaped slashes', SAMPLE_TEXT.replaceAll('/', '\\/')],
    ['\\u escapes', SAMPLE_TEXT.replace(/[B/+=]|[^ -~]/g, escapeCodeUnit)],
    ['unknown fields', JSON.stringify(SAMPLE, addUnknownField)],
    ['wrapped base64', SAMPLE_TEXT.replace('+w==', '\\r\\n+w==\\n')],
    ['unpadded base64', SAMPLE_TEXT.replace('+w==', '+w')],
  ])('reads %s identically', async (name, text) => {
    expect(await readText(text)).toEqual(SAMPLE);
  });
});

describe('invalid files', () => {
  it.each([
    ['an empty file', '', 'wrongFormat'],
    ['plain text', 'Dear diary', 'wrongFormat'],
    ['an array', '[1, 2]', 'wrongFormat'],
    ['other JSON', '{"version": 3, "items": [1]}', 'wrongFormat'],
    ['a cut-off file', SAMPLE_TEXT.slice(0, -1), 'truncated'],
    ['trailing text', `${SAMPLE_TEXT}{}`, 'invalidJson'],
    ['a trailing comma', `${SAMPLE_TEXT.slice(0, -1)},}`, 'invalidJson'],
    ['two item lists', `{"items":[],${SAMPLE_TEXT.slice(1)}`, 'duplicateField'],
  ])('rejects %s', async (name, text, reason) => {
    await expect(readText(text)).rejects.toMatchObject({details: {reason}});
  });

  it.each([
    ['UTF-16', Buffer.from(`\uFEFF${SAMPLE_TEXT}`, 'utf16le')],
    ['Latin-1', Buffer.from('{"title":"café"}', 'latin1')],
    ['an encoded surrogate', Buffer.from('{"a":"\xed\xa0\x80"}', 'latin1')],
    ['an overlong sequence', Buffer.from('{"a":"\xc0\xa2"}', 'latin1')],
  ])('rejects %s', async (name, bytes) => {
    await expect(readBytes(bytes)).rejects.toMatchObject({
      details: {reason: 'invalidEncoding'},
    });
  });

  it('reports a newer version that follows records it cannot read', async () => {
    const backup = {items: [{uuid: 1}], version: 2, format: 'notebook-backup'};

    await expect(readValue(backup)).rejects.toMatchObject({
      details: {reason: 'newerVersion'},
    });
  });

  const withData = dataBase64 => ({
    media: [buildMedia('file', 'note', {dataBase64})],
  });

  it.each([
    ['version', {version: '1'}],
    ['createdAt', {createdAt: 'yesterday'}],
    ['pages', {pages: undefined}],
    ['pages', {pages: {}}],
    ['items[0]', {items: [null]}],
    ['items[0].kind', {items: [buildNote('note', {kind: 'poem'})]}],
    ['items[0].bodyHtml', {items: [omit(buildNote('note'), 'bodyHtml')]}],
    ['media[0]', {media: [7]}],
    ['media[0].dataBase64', withData(undefined)],
    ['media[0].dataBase64', withData(null)],
    ['media[0].dataBase64', withData('not base64!')],
    ['media[0].dataBase64', withData('QQ==QQ==')],
    ['media[0].dataBase64', withData('QUJDQ')],
    ['media[0].dataBase64', withData('QU DQUJD')],
    ['media[0].dataBase64', withData('QU-_')],
  ])('names the field %s in %j', async (field, fields) => {
    await expect(readValue(buildBackup(fields))).rejects.toMatchObject({
      details: {reason: 'invalidField', field},
    });
  });

  it('rejects a repeated id', async () => {
    const backup = buildBackup({items: [buildNote('a'), buildNote('a')]});

    await expect(readValue(backup)).rejects.toMatchObject({
      details: {reason: 'duplicateField', field: 'items[1].id'},
    });
  });

  it('rejects an image above the size limit', async () => {
    const dataBase64 = encodeBase64(new Uint8Array(MAX_IMAGE_BYTES + 1));
    const image = buildMedia('image', 'note', {kind: 'image', dataBase64});

    await expect(
      readValue(buildBackup({media: [image]})),
    ).rejects.toMatchObject({
      details: {reason: 'mediaTooLarge', limitMegabytes: 20},
    });
  });
});
