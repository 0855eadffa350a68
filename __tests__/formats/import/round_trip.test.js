import identity from 'lodash/identity';
import {normalizeHtml} from '../../../src/formats/html/normalize_html';
import {createTestStore} from '../../support/create_test_store';
import {FORMATTED_BOOK} from '../../support/export_fixtures';
import {exportInput} from '../../support/export_helpers';
import {importFiles, readChapters} from '../../support/import_files';

const TEXT_BOOK = {
  title: FORMATTED_BOOK.title,
  chapters: FORMATTED_BOOK.chapters.map(({title, pages}) => ({
    title,
    pages: pages.filter(page => !page.files),
  })),
};

/** DOCX percent-encodes link targets, and has no boundary between bullet lists. */
const applyDocxLimits = html =>
  html.replace('{2}', '%7B2%7D').replace('</ul><ul>', '');

it.each([
  ['docx', applyDocxLimits],
  ['markdown', identity],
])(
  'imports an exported %s book with every page and text format',
  async (format, getExpectedHtml) => {
    const rootStore = await createTestStore();
    const {bytes, path} = await exportInput(TEXT_BOOK, format);

    const [{items}] = await importFiles(rootStore, [{fileName: path, bytes}]);

    expect(items).toMatchObject([{title: TEXT_BOOK.title}]);
    expect(await readChapters(rootStore, items[0].id)).toEqual(
      TEXT_BOOK.chapters.map(({title, pages}) => ({
        title,
        pages: pages.map(page => ({
          title: page.title ?? '',
          bodyHtml: getExpectedHtml(normalizeHtml(page.html)),
        })),
      })),
    );
  },
);
