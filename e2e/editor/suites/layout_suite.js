import {expect} from '@playwright/test';
import {readFileSync} from 'node:fs';
import {EditorCommand} from '../../../src/editor/protocol';
import {
  getElementRect,
  isCaretVisible,
  waitForPaint,
} from '../support/page_functions';
import {createNumberedLines, EVERY_FORMAT_HTML} from '../support/sample_bodies';
import {GO_TO_START, insertHtml, typeText} from '../support/steps';

const KEYBOARD_VIEWPORT = {width: 390, height: 400};
const FONT_PATH = 'assets/inter/font/inter_regular.ttf';

/** Returns the rules' spacing, and the paragraphs that do not start on a rule's line. */
function measureRules() {
  const firstSection = document.querySelector('section');
  const spacing = parseFloat(
    getComputedStyle(firstSection).backgroundSize.split(' ')[1],
  );
  const misaligned = Array.from(document.querySelectorAll('p, li, pre')).filter(
    element => {
      const {top, height} = element.getBoundingClientRect();
      const offset =
        top - element.closest('section').getBoundingClientRect().top;
      return [offset, height].some(
        length =>
          Math.abs(length - Math.round(length / spacing) * spacing) > 0.1,
      );
    },
  );
  return {
    spacing,
    misalignedHtml: misaligned.map(element => element.outerHTML),
  };
}

function getPlaceholder() {
  return getComputedStyle(document.getElementById('editor'), '::before')
    .content;
}

export function defineLayoutTests(test) {
  test('the caret is visible after typing 40 lines', async ({
    editor,
    driver,
  }) => {
    await driver.setViewportSize(KEYBOARD_VIEWPORT);
    await editor.editBody('');

    await editor.runSteps(typeText('a\n'.repeat(40)));

    expect(await driver.evaluate(isCaretVisible)).toBe(true);
  });

  test('the caret is visible after the keyboard opens', async ({
    editor,
    driver,
  }) => {
    await editor.editBody(createNumberedLines(20));

    await driver.setViewportSize(KEYBOARD_VIEWPORT);

    await driver.evaluate(waitForPaint);
    expect(await driver.evaluate(() => window.innerHeight)).toBe(400);
    expect(await driver.evaluate(isCaretVisible)).toBe(true);
  });

  test('the caret is visible after a long paste into a long body', async ({
    editor,
    driver,
  }) => {
    await editor.editBody(createNumberedLines(200));

    await editor.runSteps(GO_TO_START, insertHtml(createNumberedLines(200)));

    await driver.evaluate(waitForPaint);
    expect(await driver.evaluate(isCaretVisible)).toBe(true);
  });

  for (const [fontSize, lineHeight, spacing] of [
    [12, 1, 12],
    [17, 1.55, 26],
    [32, 2.5, 80],
  ]) {
    test(`text stays on the rules at ${fontSize} x ${lineHeight}`, async ({
      editor,
      driver,
    }) => {
      await editor.loadBody(EVERY_FORMAT_HTML + createNumberedLines(500));

      await editor.setAppearance({fontSize, lineHeight, showLines: true});

      await driver.evaluate(waitForPaint);
      expect(await driver.evaluate(measureRules)).toEqual({
        spacing,
        misalignedHtml: [],
      });
    });
  }

  test('text stays on the rules after an image fails to decode', async ({
    editor,
    driver,
  }) => {
    await editor.setAppearance({showLines: true});
    await editor.loadBody(
      '<p><img src="media:a" width="900" height="90" /></p><p>one</p>',
    );

    await editor.sendCommands({
      type: EditorCommand.SET_IMAGE_DATA,
      mediaId: 'a',
      mime: 'image/png',
      dataBase64: 'AAAA',
    });

    await driver.evaluate(waitForPaint);
    await expect
      .poll(() => driver.evaluate(measureRules))
      .toMatchObject({misalignedHtml: []});
  });

  test('the text column is at most 680 wide', async ({editor, driver}) => {
    await driver.setViewportSize({width: 1024, height: 768});

    await editor.loadBody('<p>one</p>');

    await driver.evaluate(waitForPaint);
    expect(await driver.evaluate(getElementRect, 'p')).toMatchObject({
      x: 172,
      width: 680,
    });
  });

  test('the items after a new one are renumbered', async ({editor, driver}) => {
    await editor.editBody('<ol><li>a<ol><li>b</li></ol></li><li>c</li></ol>');

    await editor.runSteps(GO_TO_START, typeText('\n'));

    const numbers = await driver.evaluate(() =>
      Array.from(document.querySelectorAll('ol'), list => list.start),
    );
    expect(numbers).toEqual([1, 2, 1, 3]);
  });

  test('the placeholder shows until the first character', async ({
    editor,
    driver,
  }) => {
    await editor.editBody('');
    expect(await driver.evaluate(getPlaceholder)).not.toBe('none');

    await editor.runSteps(typeText('a'));

    expect(await driver.evaluate(getPlaceholder)).toBe('none');
  });

  test('a font applies to the open body, and null restores the system font', async ({
    editor,
    driver,
  }) => {
    const getWidth = async () =>
      (await driver.evaluate(getElementRect, 'u')).width;
    const setFont = font =>
      editor.sendCommands({type: EditorCommand.SET_FONT, font});
    await editor.loadBody('<p><u>The quick brown fox</u></p>');
    const systemWidth = await getWidth();
    await setFont({category: 'serif', faces: []});
    const fallbackWidth = await getWidth();

    await setFont({
      category: 'serif',
      faces: [{face: 'regular', dataBase64: readFileSync(FONT_PATH, 'base64')}],
    });
    await expect.poll(getWidth).not.toBe(fallbackWidth);

    await setFont(null);
    await expect.poll(getWidth).toBe(systemWidth);
  });
}
