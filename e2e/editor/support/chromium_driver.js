/**
 * @typedef {object} Driver What the editor's tests need from a browser.
 * @property {(script: string) => Promise} openPage Runs script in a blank page.
 * @property {(callback: Function, argument: *) => Promise} evaluate
 * @property {(keys: string[]) => Promise} pressKeys Each like 'a' or 'Shift+End'.
 * @property {(point: {x, y}) => Promise} click
 * @property {(size: {width, height}) => Promise} setViewportSize
 */

/** Returns the Driver of a Playwright page. */
export function createChromiumDriver(page) {
  return {
    page,
    async openPage(script) {
      await page.goto('about:blank');
      await page.evaluate(script);
    },
    evaluate: (callback, argument) => page.evaluate(callback, argument),
    async pressKeys(keys) {
      for (const key of keys) {
        const isCharacter = [...key].length === 1;
        await (isCharacter
          ? page.keyboard.type(key)
          : page.keyboard.press(key));
      }
    },
    click: ({x, y}) => page.mouse.click(x, y),
    setViewportSize: size => page.setViewportSize(size),
  };
}
