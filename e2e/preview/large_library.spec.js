import {getButton} from '../support/controls';
import {recordReadKeys} from '../support/record_read_keys';
import {expect, test} from '../support/test';

const MAX_MOUNTED_ROW_COUNT = 60;

/** Runs in the page. Spreads the notes over 500 top-level folders. */
function distributeNotes() {
  const {libraryStore} = window.preview.rootStore;
  return libraryStore.commit(changes => {
    for (let index = 0; index < 500; index++) {
      const id = `folder-${index}`;
      changes.put('folders', {
        id,
        name: id,
        parentId: null,
        createdAt: 1,
        updatedAt: 1,
        deletedAt: null,
      });
    }
    libraryStore.liveItems.forEach((item, index) =>
      changes.put('items', {...item, folderId: `folder-${index % 500}`}),
    );
  });
}

test('browses 10,000 notes in 500 folders with few rows and no bodies', async ({
  page,
}) => {
  await page.goto('/?sample=10000');
  await expect(page.getByText('This week')).toBeVisible();
  await page.evaluate(distributeNotes);
  await page.addInitScript(recordReadKeys);
  await page.goto('/');

  await page.getByTestId('folder-cell').first().hover();
  await page.mouse.wheel(0, 200000);
  await expect(page.getByText(/draft \d{4}/).first()).toBeVisible();
  await getButton(page, 'Open sidebar').click();
  await expect(getButton(page, 'folder-0')).toBeVisible();

  expect(await page.getByTestId(/-cell$/).count()).toBeLessThan(
    MAX_MOUNTED_ROW_COUNT,
  );
  expect(
    await page
      .getByTestId('sidebar')
      .getByText(/^folder-/)
      .count(),
  ).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  const readKeys = await page.evaluate(() => window.readKeys);
  expect(readKeys).toContain('items/00');
  expect(readKeys.filter(key => key.startsWith('bodies/'))).toEqual([]);
});
