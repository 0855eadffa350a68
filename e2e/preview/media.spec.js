import fs from 'node:fs';
import {getButton, selectMenuAction, swipeBy} from '../support/controls';
import {
  chooseFile,
  getBody,
  insertImage,
  openNewNote,
  reopenNote,
} from '../support/editor_screen';
import {expect, test} from '../support/test';

test('acceptance check 6: Image resize', async ({page}) => {
  const image = getBody(page).locator('img');
  await page.goto('/');
  await openNewNote(page);
  await insertImage(page, {width: 300, height: 200});
  await image.click();

  await swipeBy(page.getByTestId('right-image-handle'), -150);

  await expect(image).toHaveAttribute('width', '150');
  await reopenNote(page);
  await expect(image).toHaveJSProperty('naturalWidth', 300);
  expect(await image.boundingBox()).toMatchObject({width: 150, height: 100});
});

test('acceptance check 7: Permission refused', async ({page}) => {
  await page.goto('/?photos=refused');
  await openNewNote(page);

  await getButton(page, 'Image').click();

  await expect(page.getByText('needs access to your photos')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getBody(page).locator('img')).toHaveCount(0);
});

test('keeps a pasted image after its first note is deleted', async ({page}) => {
  const image = getBody(page).locator('img');
  await page.goto('/');
  await openNewNote(page, 'Source');
  await insertImage(page);
  await getBody(page).press('ControlOrMeta+a');
  await page.keyboard.press('ControlOrMeta+x');
  await getButton(page, 'Back').click();
  await openNewNote(page, 'Destination');
  await page.keyboard.press('ControlOrMeta+v');
  await expect(image).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('button', {name: 'Source'}).click();
  await selectMenuAction(page, 'More', 'Delete');
  await getButton(page, 'Delete now').click();

  await expect(page.getByTestId('item-cell')).toHaveCount(1);
  await page.reload();
  await page.getByRole('button', {name: 'Destination'}).click();
  await expect(image).toHaveJSProperty('naturalWidth', 80);
});

test('opens an attachment after a restart', async ({page}) => {
  await page.goto('/');
  await openNewNote(page);
  await chooseFile(page, 'Attach', {
    name: 'contract.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('terms'),
  });
  await expect(page.getByText('contract.txt')).toBeVisible();
  await reopenNote(page);
  const downloadPromise = page.waitForEvent('download');

  await getButton(page, 'Open contract.txt, 5 B').click();

  const download = await downloadPromise;
  expect(fs.readFileSync(await download.path(), 'utf8')).toBe('terms');
});
