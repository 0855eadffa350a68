import {test as baseTest} from '@playwright/test';
import {createChromiumDriver} from './chromium_driver';
import {EditorSession, PHONE_VIEWPORT} from './editor_session';
import {startWebKitDriver} from './webkit_driver';

/** The tests of one worker share a window, and each gets a new document in it. */
function createEditorTest(provideDriver) {
  return baseTest.extend({
    driver: [provideDriver, {scope: 'worker'}],
    async editor({driver}, use) {
      const editor = new EditorSession(driver);
      await driver.setViewportSize(PHONE_VIEWPORT);
      await editor.openPage();
      await use(editor);
      await editor.sendCommands();
    },
  });
}

export const chromiumTest = createEditorTest(async ({browser}, use) => {
  const page = await browser.newPage();
  await use(createChromiumDriver(page));
  await page.close();
});

// eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
export const webKitTest = createEditorTest(async ({}, use) => {
  const driver = await startWebKitDriver();
  await use(driver);
  await driver.close();
});
