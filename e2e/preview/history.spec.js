import {PNG} from 'pngjs';
import {getButton, selectMenuAction} from '../support/controls';
import {expect, test} from '../support/test';

function getBody(scope) {
  return scope.locator('iframe').first().contentFrame().locator('#content');
}

async function insertImage(page) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Image').click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(new PNG({width: 80, height: 60})),
  });
  await expect(getBody(page).locator('img')).toBeVisible();
}

test('recovers deleted text and images after a restart', async ({page}) => {
  const noteCell = page.getByTestId('item-cell');
  const preview = getBody(page.getByTestId('sheet'));
  await page.goto('/');
  await selectMenuAction(page, 'Create', 'New note');
  await page.getByRole('textbox', {name: 'Title'}).fill('Draft');
  await getBody(page).click();
  await page.keyboard.type('Every word');
  await insertImage(page);
  await getButton(page, 'Back').click();
  await noteCell.getByText('Every word').click();
  await getBody(page)
    .getByText('Every word')
    .click({position: {x: 5, y: 5}});
  await page.keyboard.press('ControlOrMeta+a');
  await page.keyboard.press('Backspace');
  await getButton(page, 'Back').click();
  await expect(noteCell).not.toContainText('Every word');
  await page.reload();

  await noteCell.click();
  await selectMenuAction(page, 'More', 'Version history');
  await page.getByRole('button', {name: 'Before a large change'}).click();
  await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 80);
  await expect(preview).toHaveJSProperty('isContentEditable', false);
  await getButton(page, 'Restore this version').click();

  await expect(page.getByTestId('sheet')).toBeHidden();
  await expect(getBody(page)).toHaveText('Every word');
  await expect(getBody(page).locator('img')).toHaveJSProperty(
    'naturalWidth',
    80,
  );
});
