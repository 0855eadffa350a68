import fs from 'node:fs';
import {readZipText} from '../../__tests__/support/export_readers';
import {getButton, selectMenuAction} from '../support/controls';
import {expect, test} from '../support/test';

test('exports a chosen chapter as a Word document', async ({page}) => {
  await page.goto('/?sample');
  await page.getByRole('button', {name: /^The Tide Mill/}).click();
  await selectMenuAction(page, 'More', 'Export');
  await page.getByRole('radio', {name: 'One chapter'}).click();
  await page.getByRole('radio', {name: 'Low Water'}).click();

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'DOCX').click();
  const download = await downloadPromise;

  const bytes = fs.readFileSync(await download.path());
  expect(download.suggestedFilename()).toBe('The Tide Mill - Low Water.docx');
  expect(readZipText(bytes, 'word/document.xml')).toContain('The key arrived');
  await expect(page.getByTestId('sheet')).toBeHidden();
});
