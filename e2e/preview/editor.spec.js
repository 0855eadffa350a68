import {getButton, selectMenuAction} from '../support/controls';
import {getBody, openNewNote, reopenNote} from '../support/editor_screen';
import {expect, test} from '../support/test';

test.beforeEach(async ({page}) => {
  await page.goto('/');
  await openNewNote(page, 'Groceries');
});

test('acceptance check 1: New note', async ({page}) => {
  await page.keyboard.type('Milk and honey');

  await reopenNote(page);

  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue(
    'Groceries',
  );
  await expect(getBody(page)).toHaveText('Milk and honey');
});

test('keeps text typed immediately before leaving', async ({page}) => {
  await reopenNote(page);
  await expect(getBody(page)).toHaveJSProperty('isContentEditable', true);
  await getBody(page).click();
  const {x, y} = await getButton(page, 'Back').boundingBox();

  await page.keyboard.type('abc');
  await page.mouse.click(x + 10, y + 10);

  await expect(page.getByTestId('item-cell')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('item-cell')).toContainText('abc');
});

test('keeps a format from the toolbar', async ({page}) => {
  await page.keyboard.type('Milk');
  await page.keyboard.press('ControlOrMeta+a');

  await getButton(page, 'Bold').click();

  await expect(getButton(page, 'Bold')).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await reopenNote(page);
  await expect(getBody(page).locator('b')).toHaveText('Milk');
});

test('acceptance check 5: Task list', async ({page}) => {
  const task = getBody(page).locator('[data-checked]');
  await page.keyboard.type('Milk');
  await getButton(page, 'Task list').click();
  const {x, y, height} = await task.boundingBox();

  // The checkbox is drawn in the margin before the item.
  await page.mouse.click(x - 16, y + height / 2);

  await reopenNote(page);
  await expect(task).toHaveAttribute('data-checked', 'true');
});

test('inserts a link at the caret', async ({page}) => {
  await page.keyboard.type('Write to ');
  await getButton(page, 'Link').click();
  await page.getByRole('textbox', {name: 'Text'}).fill('Ann');
  await page.getByRole('textbox', {name: 'URL'}).fill(' MAILTO:a@example.com ');

  await getButton(page, 'Save').click();

  await expect(getBody(page)).toHaveText('Write to Ann');
  await reopenNote(page);
  await expect(getBody(page).locator('a')).toHaveAttribute(
    'href',
    'mailto:a@example.com',
  );
});

test('replaces every match from the find bar', async ({page}) => {
  await page.keyboard.type('Ann met Ann');
  await selectMenuAction(page, 'More', 'Find and replace');
  await page.getByRole('textbox', {name: 'Find'}).fill('ann');
  await page.getByRole('textbox', {name: 'Replace with'}).fill('Eve');

  await getButton(page, 'Replace all').click();

  await reopenNote(page);
  await expect(getBody(page)).toHaveText('Eve met Eve');
});

test('saves the text once a full disk has space again', async ({page}) => {
  const setDiskFull = isFull =>
    page.evaluate(
      value => window.preview.services.writeFaults.setDiskFull(value),
      isFull,
    );
  await setDiskFull(true);
  await page.keyboard.type('Milk');
  await expect(page.getByText('Not enough storage')).toBeVisible();

  await setDiskFull(false);

  await reopenNote(page);
  await expect(getBody(page)).toHaveText('Milk');
});

test('undoes typing from the toolbar', async ({page}) => {
  await page.keyboard.type('a');

  await getButton(page, 'Undo').click();

  await expect(getBody(page)).toHaveText('');
});
