/** Chromium's rendering decides which words a piece of HTML displays. */
import fs from 'node:fs';
import {expect, test} from '@playwright/test';
import noop from 'lodash/noop';
import {getCorpusPath, hasCorpus} from '../../__tests__/support/corpus';
import {listWords} from '../../__tests__/support/list_words';
import {normalizeHtml} from '../../src/formats/html/normalize_html';
import {getPlainText} from '../../src/formats/html/plain_text';
import {readMarkdown} from '../../src/formats/import/markdown/read_markdown';
import {encodeUtf8} from '../../src/utils/bytes';

/** Captures refer to remote files, which must not be requested. */
const DOCUMENT_PREFIX = `<!doctype html><meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`;

/** The rule of pell's document that makes each of its code elements a line. */
const PELL_STYLE = '<style>code {display: block}</style>';

const EXPECTED_MARKUP_BY_CAPTURE = {
  'google-docs/code-blocks.copy.html': '<code>Consecutive lines</code>',
  'google-docs/inline-formatting.copy.html':
    'This <b>is bold <i>and italic </i></b>',
  'google-docs/list-item-level-styling.copy.html':
    '<li><b>Bold formatting</b></li><li>Normal text</li>',
  'google-docs/lists.copy.html': '<li data-checked="false">A checklist.</li>',
  'google-docs/tables.copy.html': '<p>Textual\t53\tRight\tThis\tHow about</p>',
  'word/basic-styles_multiple-styles-multiline_input.word2016.html':
    '<p><s>Third</s> line <b>styling, <i>space on e</i>nd</b></p>',
  'word/link_combined_input.word2016.html':
    '<a href="https://cksource.com/">CKSource</a>',
  'word/list_nested-mixed_input.word2016.html':
    '<ul><li>A1<ol><li>B2<ul><li>C4</li></ul>',
  'word/list_resume-template_input.word2016.html':
    '<ul><li>Major: Click here to enter text</li>',
};

const readCorpusFile = (...segments) =>
  fs.readFileSync(getCorpusPath(...segments), 'utf8');

/** Word's list markers are left out, because real lists replace them. */
async function listDisplayedWords(page, html) {
  await page.setContent(DOCUMENT_PREFIX + html);
  const text = await page.evaluate(() => {
    document
      .querySelectorAll('[style*="Ignore"]')
      .forEach(marker => marker.remove());
    document.querySelectorAll('img').forEach(image => image.replaceWith(' '));
    return document.body.innerText;
  });
  return listWords(text);
}

/** Returns expectedWords from the first one that canonicalHtml lacks in that order. */
function listMissingWords(expectedWords, canonicalHtml) {
  let matchCount = 0;
  for (const word of listWords(getPlainText(canonicalHtml))) {
    // Chromium reports text in the case that CSS displays it in.
    if (word.toLowerCase() === expectedWords[matchCount]?.toLowerCase()) {
      matchCount += 1;
    }
  }
  return expectedWords.slice(matchCount);
}

async function expectFaithfulNormalization(page, label, html, styleHtml = '') {
  const canonicalHtml = normalizeHtml(html);
  const expectedWords = await listDisplayedWords(page, styleHtml + html);

  expect
    .soft(listMissingWords(expectedWords, canonicalHtml), label)
    .toEqual([]);
  expect.soft(normalizeHtml(canonicalHtml), label).toBe(canonicalHtml);
}

test.skip(!hasCorpus, 'CORPUS_DIRECTORY is not set');
test.use({offline: true});

test('clipboard captures keep their words and normalize idempotently', async ({
  page,
}) => {
  const paths = fs
    .readdirSync(getCorpusPath('paste'), {recursive: true})
    .filter(path => path.endsWith('.html'));
  expect(paths).not.toHaveLength(0);

  for (const path of paths) {
    await expectFaithfulNormalization(
      page,
      path,
      readCorpusFile('paste', path),
    );
  }
});

test('clipboard captures keep their lists, links and formats', () => {
  for (const [path, markup] of Object.entries(EXPECTED_MARKUP_BY_CAPTURE)) {
    expect(normalizeHtml(readCorpusFile('paste', path)), path).toContain(
      markup,
    );
  }
});

test("stock pell's output keeps its words and normalizes idempotently", async ({
  page,
}) => {
  const records = JSON.parse(readCorpusFile('editor/stock_pell_output.json'));
  const htmlSet = new Set(
    records.flatMap(({html, undoHtml = ''}) => [html, undoHtml]),
  );

  for (const html of htmlSet) {
    await expectFaithfulNormalization(page, html, html, PELL_STYLE);
  }
});

for (const fileName of ['commonmark.0.31.2.json', 'gfm.0.29.json']) {
  test(`the examples of ${fileName} keep their visible text`, async ({
    page,
  }) => {
    const examples = JSON.parse(readCorpusFile('import/markdown', fileName));

    for (const {markdown, html} of examples) {
      const manuscript = await readMarkdown(encodeUtf8(markdown), noop);
      const importedHtml = normalizeHtml(manuscript.html);
      const expectedWords = await listDisplayedWords(page, html);

      expect
        .soft(
          listMissingWords(expectedWords, importedHtml),
          JSON.stringify({markdown, importedHtml}),
        )
        .toEqual([]);
    }
  });
}
