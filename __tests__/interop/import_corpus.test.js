import fs from 'node:fs';
import {DomUtils, parseDocument} from 'htmlparser2';
import {normalizeHtml} from '../../src/formats/html/normalize_html';
import {getPlainText} from '../../src/formats/html/plain_text';
import {EmptyFileError} from '../../src/formats/import/errors';
import {
  describeWithCorpus,
  getCorpusPath,
  readCorpusBook,
} from '../support/corpus';
import {createTestStore} from '../support/create_test_store';
import {convertDocx} from '../support/document_tools';
import {exportInput} from '../support/export_helpers';
import {importFiles, readChapters} from '../support/import_files';
import {listWords} from '../support/list_words';
import {readFileAsHtml} from '../support/read_file_as_html';

function readCorpusDocx(baseName) {
  const fileName = `${baseName}.docx`;
  return readFileAsHtml(
    fileName,
    fs.readFileSync(getCorpusPath('import/docx', fileName)),
  );
}

function summarizeChapter(title, html) {
  const italicElements = DomUtils.getElementsByTagName(
    'i',
    parseDocument(html),
  );
  return {
    title,
    words: listWords(getPlainText(html)).join(' '),
    italicWords: listWords(
      italicElements.map(DomUtils.textContent).join(' '),
    ).join(' '),
  };
}

describeWithCorpus('documents saved by Word', () => {
  it.each([
    ['comments', '<p>Ouch.</p>'],
    [
      'footnotes',
      '<p>Ouch<sup>[1]</sup>.<sup>[2]</sup></p><p>[1] A tachyon walks into a bar.</p><p>[2] Fin.</p>',
    ],
    ['simple-list', '<ul><li>Apple</li><li>Banana</li></ul>'],
    ['strict-format', '<p>Test</p>'],
    ['strikethrough', "<p><s>Today's Special: Salmon</s> Sold out</p>"],
    [
      'tables',
      '<p>Above</p><p>Top left\tTop right</p><p>Bottom left\tBottom right</p><p>Below</p>',
    ],
    ['text-box', '<p>Datum plane</p>'],
    [
      'tiny-picture',
      expect.stringMatching(
        /^<p><img src="media:[^"]+" width="10" height="10" \/><\/p>$/,
      ),
    ],
    ['underline', '<p><b>The <u>Sunset</u> Tree</b></p>'],
    ['utf8-bom', '<p>This XML has a byte order mark.</p>'],
  ])('imports %s.docx', async (baseName, expectedHtml) => {
    const rootStore = await createTestStore();
    const fileName = `${baseName}.docx`;
    const bytes = fs.readFileSync(getCorpusPath('import/docx', fileName));

    const [{items}] = await importFiles(rootStore, [{fileName, bytes}]);

    expect(await rootStore.libraryStore.readBody(items[0].bodyId)).toEqual(
      expectedHtml,
    );
  });

  it('reports the comments of comments.docx', async () => {
    const {omissions} = await readCorpusDocx('comments');

    expect(omissions).toEqual({comments: 2});
  });

  it('rejects empty.docx', async () => {
    await expect(readCorpusDocx('empty')).rejects.toThrow(EmptyFileError);
  });
});

describeWithCorpus('Pride and Prejudice', () => {
  it.each([
    ['DOCX', 'docx', bytes => bytes],
    [
      'DOCX that LibreOffice saved again',
      'docx',
      bytes => convertDocx(bytes, 'docx'),
    ],
    ['Markdown', 'markdown', bytes => bytes],
  ])(
    'keeps its chapters, words and italics through %s',
    async (description, format, convertFile) => {
      const chapters = readCorpusBook('pride-and-prejudice').map(
        ({xhtml}, index) => ({
          title: `Chapter ${index + 1}`,
          pages: [{html: normalizeHtml(xhtml)}],
        }),
      );
      const {bytes, path} = await exportInput(
        {title: 'Pride and Prejudice', chapters},
        format,
      );
      const rootStore = await createTestStore();

      const [{items}] = await importFiles(rootStore, [
        {fileName: path, bytes: convertFile(bytes)},
      ]);

      const importedChapters = await readChapters(rootStore, items[0].id);
      expect(items).toMatchObject([{title: 'Pride and Prejudice'}]);
      expect(importedChapters).toHaveLength(61);
      expect(
        importedChapters.map(({title, pages}) =>
          summarizeChapter(title, pages[0].bodyHtml),
        ),
      ).toEqual(
        chapters.map(({title, pages}) =>
          summarizeChapter(title, pages[0].html),
        ),
      );
    },
  );
});
