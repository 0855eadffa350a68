import {expect} from './test';

/** Runs in the page. chapters is [{title, pages: [{title, bodyHtml}]}]. */
async function storeBook(chapters) {
  const {libraryStore} = window.preview.rootStore;
  const fields = {updatedAt: 1, deletedAt: null};
  const pages = chapters.flatMap((chapter, chapterIndex) =>
    chapter.pages.map((page, order) => ({
      ...page,
      order,
      chapterId: `chapter-${chapterIndex}`,
    })),
  );

  await libraryStore.withStaging(async staging => {
    const bodyFieldsList = await staging.writeBodies(
      pages.map(page => page.bodyHtml),
    );
    await libraryStore.commit(changes => {
      changes.put('items', {
        ...fields,
        id: 'book',
        kind: 'book',
        title: 'Novel',
        folderId: null,
        createdAt: 1,
      });
      chapters.forEach(({title}, order) =>
        changes.put('chapters', {
          ...fields,
          id: `chapter-${order}`,
          bookId: 'book',
          title,
          order,
        }),
      );
      pages.forEach(({title, chapterId, order}, index) =>
        changes.put('pages', {
          ...fields,
          ...bodyFieldsList[index],
          id: `page-${index}`,
          chapterId,
          title,
          order,
        }),
      );
    });
  });
}

/** Starts the app with one book; see storeBook for chapters. */
export async function createBook(page, chapters) {
  await page.goto('/');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await page.evaluate(storeBook, chapters);
}

export async function openBook(page) {
  await page.getByTestId('item-cell').click();
  await expect(page.getByTestId('chapter-cell').first()).toBeVisible();
}

/** Finds a row's handle in any language. */
export function getHandle(page, title) {
  return page
    .getByTestId('drag-handle')
    .and(page.getByLabel(new RegExp(`\\b${title}\\b`)));
}

/** Resolves to the titles of the mounted chapter and page rows, from top to bottom. */
export function listRowTitles(page) {
  return page
    .getByTestId(/^(chapter|page)-cell$/)
    .evaluateAll(cells =>
      cells
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .map(cell => cell.ariaLabel.split(/[,،]/)[0]),
    );
}

/** Presses the handle of a row and returns moveTo(y), which drags it vertically. */
export async function startDrag(page, title) {
  const handle = getHandle(page, title);
  await handle.hover();
  const {x, width} = await handle.boundingBox();
  await page.mouse.down();
  return y => page.mouse.move(x + width / 2, y, {steps: 10});
}

/** Drops the row of title on the upper half of the row of targetTitle. */
export async function dragRow(page, title, targetTitle) {
  const moveTo = await startDrag(page, title);
  const {y, height} = await getHandle(page, targetTitle).boundingBox();
  await moveTo(y + height / 4);
  await expect(page.getByTestId('drop-indicator')).toBeVisible();
  await page.mouse.up();
}
