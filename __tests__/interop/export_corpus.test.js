import {normalizeHtml} from '../../src/formats/html/normalize_html';
import {getPlainText} from '../../src/formats/html/plain_text';
import {describeWithCorpus, readCorpusBook} from '../support/corpus';
import {createTestStore} from '../support/create_test_store';
import {
  checkEpub,
  convertDocx,
  printToPdf,
  readPdfPageTexts,
} from '../support/document_tools';
import {addItem, exportFile} from '../support/export_helpers';
import {readLines} from '../support/export_readers';

const BOOK_TITLE = 'Novel';
const CONTEXT_WORD_COUNT = 10;
const RUNNING_TITLE_OR_PAGE_NUMBER = new RegExp(
  `^\\s*${BOOK_TITLE}|\\d+\\s*$`,
  'g',
);

/** Only letters count: a printed line can end after a dash, and lists gain numbers. */
const WORD = /[\p{L}\p{M}]+/gu;

/** Compares only around the first difference, since a diff of two novels takes minutes. */
function expectSameWords(actualText, expectedText) {
  const actualWords = actualText.match(WORD);
  const expectedWords = expectedText.match(WORD);
  const index = expectedWords.findIndex(
    (word, wordIndex) => word !== actualWords[wordIndex],
  );
  const getContext = words => words.slice(index, index + CONTEXT_WORD_COUNT);

  expect(getContext(actualWords)).toEqual(getContext(expectedWords));
  expect(actualWords.length).toBe(expectedWords.length);
}

for (const bookName of ['pride-and-prejudice', 'war-and-peace']) {
  describeWithCorpus(bookName, () => {
    let exportBook;
    let expectedText;

    beforeAll(async () => {
      const rootStore = await createTestStore();
      const chapters = readCorpusBook(bookName).map(({xhtml}, index) => ({
        title: `Chapter ${index + 1}`,
        pages: [{html: normalizeHtml(xhtml)}],
      }));
      const itemId = await addItem(rootStore, {title: BOOK_TITLE, chapters});
      const chapterTexts = chapters.map(
        ({title, pages}) => `${title}\n${getPlainText(pages[0].html)}`,
      );
      exportBook = format => exportFile(rootStore, {itemId, format});
      expectedText = [BOOK_TITLE, ...chapterTexts].join('\n');
    });

    it('has every word in order when LibreOffice opens the DOCX', async () => {
      const {bytes} = await exportBook('docx');

      expectSameWords(String(convertDocx(bytes, 'txt')), expectedText);
    });

    it('has every word in order when Chromium prints the PDF', async () => {
      const {printRequest} = await exportBook('pdf');

      const bodyTexts = readPdfPageTexts(printToPdf(printRequest)).map(text =>
        text.replace(RUNNING_TITLE_OR_PAGE_NUMBER, ''),
      );

      expectSameWords([BOOK_TITLE, ...bodyTexts].join('\n'), expectedText);
    });

    it.each(['epub', 'markdown'])(
      'has every word in order in %s',
      async format => {
        const lines = readLines(await exportBook(format));

        expectSameWords(lines.join('\n'), expectedText);
      },
    );

    it('passes EPUBCheck', async () => {
      expect(checkEpub((await exportBook('epub')).bytes)).toBe('');
    });
  });
}
