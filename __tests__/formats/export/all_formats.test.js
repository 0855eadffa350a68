import fc from 'fast-check';
import {XMLValidator} from 'fast-xml-parser';
import {unzipSync} from 'fflate';
import {encodeBase64, getUtf8ByteLength} from '../../../src/utils/bytes';
import {createTestStore} from '../../support/create_test_store';
import {
  ATTACHMENT_FILE,
  FORMATTED_BOOK,
  IMAGE_FILES,
} from '../../support/export_fixtures';
import {
  EXPORT_FORMATS,
  addItem,
  exportFile,
  exportInput,
} from '../../support/export_helpers';
import {readLines, readZipTexts} from '../../support/export_readers';
import {documentArbitrary} from '../../support/html_arbitraries';
import {listWords} from '../../support/list_words';

const MARKUP_TITLE = '<b>&"x"';

const getFileName = ({path}) => path.split('/').at(-1);
const getBaseName = file => getFileName(file).replace(/\.\w+$/, '');

describe.each(EXPORT_FORMATS)('%s', format => {
  const exportLines = async input =>
    readLines(await exportInput(input, format));

  it('keeps the words of any body in order', async () => {
    const rootStore = await createTestStore();
    const property = fc.asyncProperty(
      documentArbitrary,
      async ({html, text}) => {
        const file = await exportInput(
          {html, files: {1: IMAGE_FILES.png}},
          format,
          rootStore,
        );

        expect(listWords(readLines(file).join('\n'))).toEqual(
          listWords(`Note ${text}`),
        );
      },
    );

    await fc.assert(property, {numRuns: 15});
  });

  it.each([
    ['a form feed', '<p>a\fb</p>', 'a b'],
    ['a lone surrogate', '<p>a\ud83d b😀</p>', 'a b😀'],
  ])('exports a body with %s', async (description, html, expectedLine) => {
    expect(await exportLines({html})).toEqual(['Note', expectedLine]);
  });

  it.each([
    ['a/b', 'a/b', 'a_b'],
    [MARKUP_TITLE, MARKUP_TITLE, '_b_&_x_'],
    ['', 'Untitled', 'Untitled'],
    ['a\fb\ud83d', 'a b', 'a b'],
  ])('exports the title %j', async (title, expectedLine, expectedBaseName) => {
    const file = await exportInput({title}, format);

    expect(readLines(file)).toEqual([expectedLine]);
    expect(getBaseName(file)).toBe(expectedBaseName);
  });

  it('shortens a title of 600 bytes in the file name only', async () => {
    const title = '界'.repeat(200);

    const file = await exportInput({title}, format);

    expect(readLines(file)).toEqual([title]);
    expect(getBaseName(file)).toMatch(/^界+$/);
    expect(getUtf8ByteLength(getFileName(file))).toBeLessThanOrEqual(255);
  });

  it('gives an empty chapter its heading', async () => {
    const chapters = [{title: ''}, {title: 'Two', pages: [{html: 'Text'}]}];

    expect(await exportLines({title: 'Book', chapters})).toEqual([
      'Book',
      'Untitled',
      'Two',
      'Text',
    ]);
  });

  it('lists attachments by name', async () => {
    const files = {records: {...ATTACHMENT_FILE, fileName: '<a> & b.txt'}};

    expect(await exportLines({html: 'Text', files})).toEqual([
      'Note',
      'Text',
      'Attachments',
      '<a> & b.txt',
    ]);
  });

  it('names an image whose file is missing', async () => {
    const rootStore = await createTestStore();
    const {fileSystem} = rootStore.services;
    const itemId = await addItem(rootStore, {
      html: '<img src="media:png">',
      files: IMAGE_FILES,
    });
    await fileSystem.removePath(`${fileSystem.documentsDirectory}/media`);

    const file = await exportFile(rootStore, {itemId, format});

    expect(file.missingImageNames).toEqual(['mill.png']);
    expect(readLines(file)).toEqual(['Note', '[Missing image: mill.png]']);
  });
});

it.each(['docx', 'epub', 'markdown'])(
  'stores each image type unchanged in %s',
  async format => {
    const html = Object.keys(IMAGE_FILES)
      .map(id => `<img src="media:${id}">`)
      .join('');

    const {bytes} = await exportInput({html, files: IMAGE_FILES}, format);

    const entries = unzipSync(bytes, {
      filter: ({name}) => /\.(png|jpg|gif|webp)$/.test(name),
    });
    expect(Object.values(entries).map(encodeBase64)).toEqual(
      Object.values(IMAGE_FILES).map(file => file.dataBase64),
    );
  },
);

it.each(['docx', 'epub'])('writes only well-formed XML in %s', async format => {
  const book = {...FORMATTED_BOOK, title: MARKUP_TITLE};

  const {bytes} = await exportInput(book, format);

  const results = readZipTexts(bytes, /\.(xml|rels|xhtml|opf|svg)$/).map(xml =>
    XMLValidator.validate(xml),
  );
  expect(new Set(results)).toEqual(new Set([true]));
});
