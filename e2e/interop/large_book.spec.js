import {hasCorpus} from '../../__tests__/support/corpus';
import {loadNovel} from '../../bench/support/load_novel';
import {declareLargeBookTests} from '../support/large_book_tests';
import {createBook} from '../support/outline';
import {expect, test} from '../support/test';

function loadChapters() {
  return loadNovel('war-and-peace').chapters.map(({title, bodyHtml}) => ({
    title,
    pages: [{title: '', bodyHtml}],
  }));
}

test.describe('War and Peace', () => {
  test.skip(!hasCorpus, 'CORPUS_DIRECTORY is not set');

  declareLargeBookTests(loadChapters);

  test('finds every page with Natásha without the accent', async ({page}) => {
    const chapters = loadChapters();
    const expectedCount = chapters.filter(({pages}) =>
      /Nat[aá]sha/i.test(pages[0].bodyHtml),
    ).length;
    await createBook(page, chapters);

    await page.getByRole('searchbox').fill('natasha');

    await expect(
      page.getByText(`${expectedCount} results`, {exact: true}),
    ).toBeVisible();
  });
});
