import {expect, test} from '../support/test';

const countItems = page =>
  page.evaluate(() => window.preview.rootStore.libraryStore.liveItems.length);

async function openSampleLibrary(page, url = '/?sample') {
  await page.goto(url);
  await expect(page.getByText('This week')).toBeVisible();
}

test('starts empty', async ({page}) => {
  await page.goto('/');

  await expect(page.getByText('Start writing')).toBeVisible();
});

test('adds the sample library only once', async ({page}) => {
  await openSampleLibrary(page);

  await openSampleLibrary(page);

  expect(await countItems(page)).toBe(7);
});

test('keeps records and media files across a reload', async ({page}) => {
  await openSampleLibrary(page);

  await openSampleLibrary(page, '/');

  const filePaths = await page.evaluate(() =>
    window.preview.services.fileSystem.listFilePaths(),
  );
  expect(filePaths).toEqual([expect.stringMatching('^/documents/media/')]);
});

test('mirrors left-aligned text in a right-to-left language', async ({
  page,
}) => {
  await openSampleLibrary(page);

  await page.evaluate(() =>
    window.preview.rootStore.settingsStore.updateSettings({language: 'ar'}),
  );

  await expect(page.getByText('This week')).toHaveCSS('text-align', 'right');
});

test('opens a menu on a long press without opening the row', async ({page}) => {
  await openSampleLibrary(page);

  await page.getByText('This week').hover();
  await page.mouse.down();
  await expect(page.getByRole('menu')).toBeVisible();
  await page.mouse.up();
  await page.keyboard.press('Escape');

  await expect(page.getByRole('heading', {name: 'All items'})).toBeVisible();
});
