import {PNG} from 'pngjs';
import {getButton, selectMenuAction} from './controls';
import {expect} from './test';

/** Returns the editable element of the first editor in scope. */
export function getBody(scope) {
  return scope.locator('iframe').first().contentFrame().locator('#content');
}

/** Creates a note from the Library and puts the caret in its body. */
export async function openNewNote(page, title = 'Draft') {
  await selectMenuAction(page, 'Create', 'New note');
  await page.getByRole('textbox', {name: 'Title'}).fill(title);
  await expect(getBody(page)).toHaveJSProperty('isContentEditable', true);
  await getBody(page).click();
}

/** Leaves the editor, restarts the app and opens its only note. */
export async function reopenNote(page) {
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('item-cell')).toBeVisible();
  await page.reload();
  await page.getByTestId('item-cell').click();
}

export async function chooseFile(page, buttonName, file) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooserPromise).setFiles(file);
}

export async function insertImage(page, size = {width: 80, height: 60}) {
  await chooseFile(page, 'Image', {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: PNG.sync.write(new PNG(size)),
  });
  await expect(getBody(page).locator('img')).toHaveJSProperty(
    'naturalWidth',
    size.width,
  );
}
