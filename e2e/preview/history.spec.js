import {getButton, selectMenuAction} from '../support/controls';
import {getBody, insertImage, openNewNote} from '../support/editor_screen';
import {expect, test} from '../support/test';

test('recovers deleted text and images after a restart', async ({page}) => {
  const noteCell = page.getByTestId('item-cell');
  const preview = getBody(page.getByTestId('sheet'));
  await page.goto('/');
  await openNewNote(page);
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
