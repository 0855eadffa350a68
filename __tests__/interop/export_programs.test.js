import {extractDataUris} from '../../src/native/extract_data_uris';
import {
  checkEpub,
  convertDocx,
  printToPdf,
  readPdfLayout,
  readPdfPageTexts,
} from '../support/document_tools';
import {FORMATTED_BOOK} from '../support/export_fixtures';
import {createStoreWithFont, exportInput} from '../support/export_helpers';
import {listAttributes} from '../support/export_readers';

const UNUSUAL_BOOK = {
  title: '<b>&"x"',
  chapters: [
    {title: 'a/b', pages: [{html: '<p>one\ftwo\ud83d</p><p>שלום abc!</p>'}]},
    {title: ''},
    {title: '界'.repeat(200)},
  ],
};

async function exportFormattedBook(format) {
  return exportInput(FORMATTED_BOOK, format, await createStoreWithFont('Lora'));
}

/** Opens a DOCX in LibreOffice, or prints a PDF's HTML in Chromium, and returns a PDF. */
function renderPages({format, bytes, printRequest}) {
  return format === 'docx'
    ? convertDocx(bytes, 'pdf')
    : printToPdf(printRequest);
}

function expectFormattedBook(pdfBytes) {
  const layoutXml = readPdfLayout(pdfBytes);
  const pages = readPdfPageTexts(pdfBytes).map(text =>
    text.replace(/\s+/g, ' ').trim(),
  );
  const text = pages.join(' ');

  expect(pages[0]).toBe('The Mill at Harrow Ford');
  // Each later page starts with the running title and ends with its number.
  expect(pages[1]).toMatch(/^The Mill at Harrow Ford The Flood .* 1$/);
  expect(pages).toContainEqual(
    expect.stringMatching(/^The Mill at Harrow Ford The Repairs Lists /),
  );
  expect(text).toMatch(/1\. Drain the race a\. Close .* 2\. Lift .* 1\. Dress/);
  expect(text).toContain('☒ Order oak ☐ Pay');
  expect(layoutXml).toMatch(/<b>lower ?.*<i>twice ?<\/i>/s);
  expect(layoutXml).toMatch(
    /<a href="https:\/\/example\.com\/[^>]*> ?surveyor/,
  );
  expect(layoutXml).toMatch(/family="\w+\+Lora/);
  expect(listAttributes(layoutXml, 'image').map(({width}) => width)).toEqual([
    '468',
    '90',
    '90',
    '90',
  ]);
}

it('acceptance check 8: Export', async () => {
  expectFormattedBook(renderPages(await exportFormattedBook('docx')));
  expectFormattedBook(renderPages(await exportFormattedBook('pdf')));
});

it('prints a PDF whose fonts and images are files, as for a large one on Android', async () => {
  const {printRequest} = await exportFormattedBook('pdf');
  const base64ByFileName = {};

  const html = await extractDataUris(printRequest.html, (fileName, base64) => {
    base64ByFileName[fileName] = base64;
  });

  expect(html).not.toContain('data:');
  expectFormattedBook(printToPdf({...printRequest, html}, base64ByFileName));
});

it.each(['docx', 'pdf'])(
  'gives each unusual title its page in %s',
  async format => {
    const pdfBytes = renderPages(await exportInput(UNUSUAL_BOOK, format));

    expect(
      readPdfPageTexts(pdfBytes).map(text => text.replace(/\s/g, '')),
    ).toEqual([
      '<b>&"x"',
      expect.stringMatching(/^<b>&"x"a\/bonetwo.*שלום/),
      '<b>&"x"Untitled2',
      `<b>&"x"${'界'.repeat(200)}3`,
    ]);
  },
);

it('passes EPUBCheck with every format and an embedded font', async () => {
  expect(checkEpub((await exportFormattedBook('epub')).bytes)).toBe('');
});

it('passes EPUBCheck with unusual titles and characters', async () => {
  expect(checkEpub((await exportInput(UNUSUAL_BOOK, 'epub')).bytes)).toBe('');
});
