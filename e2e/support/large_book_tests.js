import {getButton, selectMenuAction} from './controls';
import {
  createBook,
  getHandle,
  listRowTitles,
  openBook,
  startDrag,
} from './outline';
import {recordReadKeys} from './record_read_keys';
import {expect, test} from './test';

const MAX_MOUNTED_ROW_COUNT = 60;
/** Auto-scroll advances by frame, so it takes longer on a busy machine. */
const AUTO_SCROLL_TIMEOUT_MS = 120000;

async function openChapterFromSearch(page, title) {
  await page.getByRole('searchbox').fill(title);
  await page
    .getByRole('button', {name: `${title}, Chapter`})
    .first()
    .click();
  await expect(getHandle(page, title)).toBeInViewport();
}

/** Declares the tests of a book with several hundred chapters, which getChapters returns. */
export function declareLargeBookTests(getChapters) {
  test('browses a large book with few rows and no bodies', async ({page}) => {
    await createBook(page, getChapters());
    await page.addInitScript(recordReadKeys);
    await page.reload();

    await openBook(page);
    await selectMenuAction(page, 'More', 'Expand all');
    await page.getByTestId('outline-list').hover();
    await page.mouse.wheel(0, 20000);
    await expect(page.getByText(/^Chapter 1\d\d$/).first()).toBeVisible();

    expect((await listRowTitles(page)).length).toBeLessThan(
      MAX_MOUNTED_ROW_COUNT,
    );
    const readKeys = await page.evaluate(() => window.readKeys);
    expect(readKeys).toContain('pages/00');
    expect(readKeys.filter(key => key.startsWith('bodies/'))).toEqual([]);
  });

  test('drags the first chapter of a large book to its end', async ({page}) => {
    test.slow();
    const chapters = getChapters();
    await createBook(page, chapters);
    await openBook(page);

    const moveTo = await startDrag(page, 'Chapter 1');
    await moveTo(page.viewportSize().height - 1);
    await expect(page.getByTestId('drag-preview')).toContainText(
      `Position ${chapters.length} of`,
      {timeout: AUTO_SCROLL_TIMEOUT_MS},
    );
    await page.mouse.up();

    await expect(getButton(page, 'Undo')).toBeVisible();
    await expect(getButton(page, 'Add chapter')).toBeInViewport({ratio: 1});
    expect((await listRowTitles(page)).slice(-2)).toEqual([
      chapters.at(-1).title,
      'Chapter 1',
    ]);
  });

  test('opens a large book at the chapter that a search found', async ({
    page,
  }) => {
    await createBook(page, getChapters());

    await openChapterFromSearch(page, 'Chapter 250');

    await expect(getButton(page, 'Add page to Chapter 250')).toBeInViewport();
  });

  test('keeps a chapter of a large book in view on Expand all', async ({
    page,
  }) => {
    await createBook(page, getChapters());
    await openChapterFromSearch(page, 'Chapter 250');
    await selectMenuAction(page, 'More', 'Collapse all');

    await selectMenuAction(page, 'More', 'Expand all');

    await expect(getButton(page, 'Add page to Chapter 250')).toBeInViewport();
  });
}
