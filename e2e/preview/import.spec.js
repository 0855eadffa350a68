import {
  createDocx,
  createParagraphXml,
} from '../../__tests__/support/docx_builder';
import {getButton, selectMenuAction} from '../support/controls';
import {expect, test} from '../support/test';

const MANUSCRIPT_XML = [
  createParagraphXml('Emma', 'Title'),
  createParagraphXml('Hartfield', 'Heading1'),
  createParagraphXml('Handsome, clever, and rich.'),
  createParagraphXml('Randalls', 'Heading1'),
  createParagraphXml('A native of Highbury.'),
].join('');

async function pickFiles(page, contentsByName) {
  await page.goto('/');
  const fileChooserPromise = page.waitForEvent('filechooser');
  await selectMenuAction(page, 'More', 'Import');
  const files = Object.entries(contentsByName).map(([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  }));
  await (await fileChooserPromise).setFiles(files);
}

test('imports a Word manuscript as a chaptered book', async ({page}) => {
  await pickFiles(page, {'draft.docx': createDocx(MANUSCRIPT_XML)});
  await expect(page.getByText('2 chapters, 8 words')).toBeVisible();

  await getButton(page, 'Import as a book').click();
  await getButton(page, 'Done').click();
  await page.getByRole('button', {name: /^Emma/}).click();

  await expect(page.getByText('Hartfield')).toBeVisible();
  await expect(page.getByText('Randalls')).toBeVisible();
});

test('shows a result for each of several files', async ({page}) => {
  await pickFiles(page, {'Ideas.MD': '- [x] Write *more*', 'old.doc': 'a'});

  const sheet = page.getByTestId('sheet');
  await expect(sheet).toContainText('Import complete');
  await expect(sheet).toContainText('1 note, 2 words');
  await expect(sheet).toContainText('This file is in the old Word format');
});
