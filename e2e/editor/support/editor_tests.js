import {test as baseTest} from '@playwright/test';
import {createChromiumDriver} from './chromium_driver';
import {EditorSession, PHONE_VIEWPORT} from './editor_session';
import {startWebKitDriver} from './webkit_driver';

/** The tests of one worker share a window, and each gets a new document in it. */
function createEditorTest(driverFixture) {
  return baseTest.extend({
    driver: [driverFixture, {scope: 'worker'}],
    async editor({driver}, provide) {
      const editor = new EditorSession(driver);
      await editor.openPage();
      await driver.setViewportSize(PHONE_VIEWPORT);
      await provide(editor);
      await editor.sendCommands();
    },
  });
}

export const chromiumTest = createEditorTest(async ({browser}, provide) => {
  const page = await browser.newPage();
  await provide(createChromiumDriver(page));
  await page.close();
});

// eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
export const webKitTest = createEditorTest(async ({}, provide) => {
  const driver = await startWebKitDriver();
  await provide(driver);
  await driver.close();
});
