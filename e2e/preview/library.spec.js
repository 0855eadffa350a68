import {
  getButton,
  openSidebarLink,
  selectMenuAction,
  selectRowAction,
  swipeBy,
} from '../support/controls';
import {expect, test} from '../support/test';

async function submitFolderName(page, name) {
  await page.getByRole('textbox', {name: 'Folder name'}).fill(name);
  await getButton(page, 'Create folder').click();
  await expect(page.getByTestId('sheet')).toBeHidden();
}

/** Creates folder B inside folder A, and returns the open sidebar. */
async function createNestedFolders(page) {
  const sidebar = page.getByTestId('sidebar');
  await page.goto('/');
  await selectMenuAction(page, 'Create', 'New folder');
  await submitFolderName(page, 'A');
  await getButton(page, 'Open sidebar').click();
  await selectRowAction(getButton(sidebar, 'A'), 'New subfolder');
  await submitFolderName(page, 'B');
  return sidebar;
}

test('acceptance check 2: Subfolder', async ({page}) => {
  const sidebar = await createNestedFolders(page);
  await page.evaluate(() =>
    window.preview.rootStore.libraryStore.createNote({title: 'Idea'}),
  );
  await getButton(sidebar, 'All items').click();

  await selectRowAction(page.getByTestId('item-cell'), 'Move to folder');
  await page.getByRole('radio', {name: 'B', exact: true}).click();
  await openSidebarLink(page, 'B');

  await expect(page.getByRole('link')).toHaveText(['All items', 'A']);
  await expect(page.getByTestId('item-cell')).toContainText('Idea');
});

test('acceptance check 3: Folder move guard', async ({page}) => {
  const sidebar = await createNestedFolders(page);
  const expectedTree = await sidebar.ariaSnapshot();

  await selectRowAction(getButton(sidebar, 'A'), 'Move to folder');
  await page.getByRole('radio', {name: 'B', exact: true}).click();

  await expect(page.getByRole('alert')).toContainText('cannot be moved');
  await getButton(page, 'Close').click();
  expect(await sidebar.ariaSnapshot()).toBe(expectedTree);
});

test('closes the sidebar with a swipe', async ({page}) => {
  await page.goto('/');
  await getButton(page, 'Open sidebar').click();

  await swipeBy(getButton(page, 'Close sidebar'), -220);

  await expect(page.getByTestId('sidebar')).toBeHidden();
});

test('deletes a note with a swipe', async ({page}) => {
  await page.goto('/?sample');
  const card = page.getByTestId('item-cell').filter({hasText: 'This week'});

  await swipeBy(card, -150);
  await getButton(page, 'Move to Trash').click();

  await openSidebarLink(page, 'Trash');
  await expect(getButton(page, 'Restore This week')).toBeVisible();
});
