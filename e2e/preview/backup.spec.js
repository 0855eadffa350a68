import {createHash} from 'node:crypto';
import {PNG} from 'pngjs';
import {
  getButton,
  openSidebarLink,
  selectMenuAction,
} from '../support/controls';
import {chooseFile, getBody, openNewNote} from '../support/editor_screen';
import {expect, test} from '../support/test';

const COLLECTION_NAMES = ['folders', 'items', 'chapters', 'pages', 'media'];
const IMAGE_SIZE = 300;

/** Noise does not compress, so the file spans several chunks of the backup. */
function createNoisePng(seed) {
  const png = new PNG({width: IMAGE_SIZE, height: IMAGE_SIZE});
  const outputLength = png.data.length;
  png.data = createHash('shake128', {outputLength}).update(seed).digest();
  return PNG.sync.write(png);
}

async function writeNote(page, title, imageBuffer) {
  await openNewNote(page, title);
  await page.keyboard.insertText(`${title} 你好`);
  if (imageBuffer) {
    const name = `${title}.png`;
    await chooseFile(page, 'Image', {
      name,
      mimeType: 'image/png',
      buffer: imageBuffer,
    });
    await expect(getBody(page).locator('img')).toBeVisible();
  }
  await getButton(page, 'Back').click();
  await expect(page.getByText(`${title} 你好`)).toBeVisible();
}

/** Returns the stored records, with each body and file in place of its reference. */
function readLibrary(page) {
  return page.evaluate(async collectionNames => {
    const {libraryStore, services} = window.preview.rootStore;
    const records = collectionNames.flatMap(libraryStore.listRecords);
    const recordsById = {};
    for (const {bodyId, localPath, ...record} of records) {
      if (bodyId) {
        record.bodyHtml = await libraryStore.readBody(bodyId);
      }
      if (localPath) {
        const path = libraryStore.resolvePath(localPath);
        record.dataBase64 = await services.fileSystem.readBase64(path);
      }
      recordsById[record.id] = record;
    }
    return recordsById;
  }, COLLECTION_NAMES);
}

async function launchApp(page, url = '/') {
  await page.goto(url);
  await expect(getButton(page, 'Create')).toBeVisible();
}

test('restores a backup byte for byte in a fresh browser profile', async ({
  browser,
  page,
}) => {
  const images = [createNoisePng('first'), createNoisePng('second')];
  const originalPage = await browser.newPage();
  await launchApp(originalPage);
  await writeNote(originalPage, 'Harbour', images[0]);
  await writeNote(originalPage, 'Market', images[1]);
  await writeNote(originalPage, 'Packing');
  await selectMenuAction(originalPage, 'Create', 'New book');
  await originalPage.getByRole('textbox', {name: 'Title'}).fill('Novel');
  await getButton(originalPage, 'Back').click();
  await openSidebarLink(originalPage, 'Backup');
  const downloadPromise = originalPage.waitForEvent('download');
  await getButton(originalPage, 'Create backup').click();
  const backupPath = test.info().outputPath('backup.json');
  await (await downloadPromise).saveAs(backupPath);
  const expectedLibrary = await readLibrary(originalPage);
  await originalPage.close();

  await launchApp(page);
  expect(await readLibrary(page)).toEqual({});
  await openSidebarLink(page, 'Backup');
  await chooseFile(page, 'Restore', backupPath);
  await getButton(page, 'Replace all').click();
  await getButton(page, 'Replace').click();
  await expect(page.getByText('Restore complete')).toBeVisible();
  await launchApp(page);

  const library = await readLibrary(page);
  expect(library).toEqual(expectedLibrary);
  expect(
    new Set(Object.values(library).flatMap(record => record.dataBase64 ?? [])),
  ).toEqual(new Set(images.map(image => image.toString('base64'))));
  await page.getByRole('button', {name: /^Harbour/}).click();
  await expect(getBody(page).locator('img')).toHaveJSProperty(
    'naturalWidth',
    IMAGE_SIZE,
  );
});

test('rejects another JSON file and leaves the library unchanged', async ({
  page,
}) => {
  await launchApp(page, '/?sample');
  const expectedLibrary = await readLibrary(page);
  await openSidebarLink(page, 'Backup');

  await chooseFile(page, 'Restore', {
    name: 'package.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"name": "other", "version": 1, "items": []}'),
  });

  await expect(page.getByRole('alert')).toContainText(
    'This file is not a valid backup',
  );
  await launchApp(page);
  expect(await readLibrary(page)).toEqual(expectedLibrary);
});

test('scrolls the result of a restore into a short window', async ({page}) => {
  await launchApp(page);
  await openSidebarLink(page, 'Backup');
  await page.setViewportSize({width: 568, height: 320});
  await chooseFile(page, 'Restore', '__tests__/fixtures/version_1/backup.json');

  await getButton(page, 'Merge').click();

  await expect(page.getByText('Restore complete')).toBeInViewport();
});
