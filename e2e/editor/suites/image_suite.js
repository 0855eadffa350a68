import {expect} from '@playwright/test';
import {EditorCommand, EditorEvent} from '../../../src/editor/protocol';
import {getElementRect} from '../support/page_functions';
import {createNumberedLines} from '../support/sample_bodies';
import {pressKey, sendCommand, tapElement, UNDO} from '../support/steps';

const IMAGE_HTML = '<p><img src="media:a" width="200" height="100" /></p>';

/** Returns a PNG of 300 x 150, the default size of a canvas, as base64. */
function createPng() {
  return document.createElement('canvas').toDataURL().split(',')[1];
}

async function getSelectedImage(editor) {
  return (await editor.getLastEvent(EditorEvent.IMAGE_SELECTION_CHANGED)).image;
}

export function defineImageTests(test) {
  test('image data is requested once and still shows after undo', async ({
    editor,
    driver,
  }) => {
    await editor.editBody(IMAGE_HTML);
    const dataBase64 = await driver.evaluate(createPng);

    await editor.runSteps(
      sendCommand(EditorCommand.SET_IMAGE_DATA, {
        mediaId: 'a',
        mime: 'image/png',
        dataBase64,
      }),
      pressKey('Backspace'),
      UNDO,
    );

    await expect
      .poll(() =>
        driver.evaluate(() => document.querySelector('img').naturalWidth),
      )
      .toBe(300);
    expect(await editor.getEvents(EditorEvent.IMAGES_REQUESTED)).toMatchObject([
      {mediaIds: ['a']},
    ]);
  });

  test('a wide image is scaled to the text column', async ({editor}) => {
    await editor.editBody('');

    await editor.runSteps(
      sendCommand(EditorCommand.INSERT_IMAGE, {
        mediaId: 'a',
        width: 2000,
        height: 1000,
      }),
    );

    expect(await editor.getHtml()).toContain('width="350" height="175"');
  });

  test('the rectangle of the selected image follows scrolling', async ({
    editor,
    driver,
  }) => {
    await editor.loadBody(IMAGE_HTML + createNumberedLines(50));
    await editor.runSteps(tapElement('img'));
    const rect = await driver.evaluate(getElementRect, 'img');
    expect(await getSelectedImage(editor)).toMatchObject({
      mediaId: 'a',
      ...rect,
    });

    await driver.evaluate(() =>
      document.getElementById('editor').scrollBy(0, 60),
    );

    await expect
      .poll(() => getSelectedImage(editor))
      .toMatchObject({y: rect.y - 60});
  });

  test('a resize preview changes the rectangle and not the body', async ({
    editor,
  }) => {
    await editor.loadBody(IMAGE_HTML);

    await editor.runSteps(
      tapElement('img'),
      sendCommand(EditorCommand.PREVIEW_IMAGE_WIDTH, {width: 9000}),
    );

    expect(await getSelectedImage(editor)).toMatchObject({
      width: 350,
      height: 175,
      maxWidth: 350,
    });
    expect(await editor.getHtml()).toBe(IMAGE_HTML);
  });

  test('a tap on text deselects the image', async ({editor}) => {
    await editor.loadBody(`${IMAGE_HTML}<p><b>text</b></p>`);

    await editor.runSteps(tapElement('img'), tapElement('b'));

    expect(await getSelectedImage(editor)).toBeNull();
  });

  test('a pasted image file is handed to the app', async ({editor, driver}) => {
    await editor.editBody('');

    await driver.evaluate(() => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File(['abc'], 'a.png', {type: 'image/png'}));
      document.activeElement.dispatchEvent(
        new ClipboardEvent('paste', {clipboardData}),
      );
    });

    await expect
      .poll(() => editor.getLastEvent(EditorEvent.PASTED))
      .toMatchObject({
        html: '',
        images: [{mime: 'image/png', sizeBytes: 3, dataBase64: 'YWJj'}],
      });
  });
}
