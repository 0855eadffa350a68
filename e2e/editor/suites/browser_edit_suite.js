import {expect} from '@playwright/test';
import {
  pressKey,
  SELECT_ALL,
  toggleFormat,
  typeText,
  UNDO,
} from '../support/steps';

/** Runs one of the browser's editing commands as input that the page cannot cancel. */
function forceEdit([command, value]) {
  const hideEvent = event => event.stopPropagation();
  window.addEventListener('beforeinput', hideEvent, true);
  document.execCommand(command, false, value);
  window.removeEventListener('beforeinput', hideEvent, true);
}

/** Announces input as a keyboard does; returns false if the editor cancelled it. */
function announceInput(fields) {
  return document.activeElement.dispatchEvent(
    new InputEvent('beforeinput', {cancelable: true, ...fields}),
  );
}

/** Corrects the characters before the caret as iOS does: it selects and replaces them. */
function correctLastWord(correction) {
  const selection = window.getSelection();
  const {focusNode, focusOffset} = selection;
  const startOffset = focusOffset - correction.length;
  selection.setBaseAndExtent(focusNode, startOffset, focusNode, focusOffset);
  document.activeElement.dispatchEvent(
    new InputEvent('beforeinput', {inputType: 'insertReplacementText'}),
  );
  focusNode.replaceData(startOffset, correction.length, correction);
  selection.collapse(focusNode, focusOffset);
}

/**
 * Follows Chromium's DeleteSurroundingText at the start of a paragraph: it
 * selects the break, announces the deletion and, whatever the page has done,
 * puts the caret where the break began.
 */
function deleteSurroundingBreak() {
  const selection = window.getSelection();
  selection.modify('extend', 'backward', 'character');
  const {focusOffset} = selection;
  document.activeElement.dispatchEvent(
    new InputEvent('beforeinput', {
      cancelable: true,
      inputType: 'deleteContentBackward',
    }),
  );
  selection.collapse(document.querySelector('p').firstChild, focusOffset);
}

export function defineBrowserEditTests(test) {
  // Cancelling any of these breaks autocorrect, predictions and dictation.
  for (const fields of [
    {inputType: 'insertText', data: 'a dictated phrase. '},
    {inputType: 'insertReplacementText'},
    {inputType: 'deleteContentBackward'},
  ]) {
    test(`${fields.inputType} inside a paragraph is left to the browser`, async ({
      editor,
      driver,
    }) => {
      await editor.editBody('<ul><li>one <b>two</b></li></ul>');

      expect(await driver.evaluate(announceInput, fields)).toBe(true);
    });
  }

  for (const [name, html, expectedHtml] of [
    [
      'ends an item',
      '<p>one</p><ul><li>two</li></ul>',
      '<p>one</p><p>-two</p>',
    ],
    ['joins paragraphs', '<p>one</p><p>two</p>', '<p>one-two</p>'],
  ]) {
    test(`Android's Backspace ${name} and keeps the caret`, async ({
      editor,
      driver,
    }) => {
      await editor.editBody(html);
      await editor.runSteps(pressKey('Home'));

      await driver.evaluate(deleteSurroundingBreak);
      await editor.runSteps(typeText('-'));

      expect(await editor.getHtml()).toBe(expectedHtml);
    });
  }

  test('a format chosen at the caret outlasts an autocorrection', async ({
    editor,
    driver,
  }) => {
    await editor.editBody('<p><i>in teh</i></p>');
    await editor.runSteps(toggleFormat('italic'));

    await driver.evaluate(correctLastWord, 'the');
    await editor.runSteps(typeText(' end'));

    expect(await editor.getHtml()).toBe('<p><i>in the</i> end</p>');
  });

  test('an item that the browser splits is read back', async ({
    editor,
    driver,
  }) => {
    await editor.editBody(
      '<ul><li data-checked="true">onetwo</li></ul><p>end</p>',
    );
    await editor.runSteps(pressKey('ArrowLeft', 7));

    await driver.evaluate(forceEdit, ['insertParagraph']);
    await editor.runSteps(typeText('-'));

    expect(await editor.getHtml()).toBe(
      '<ul><li data-checked="true">one</li><li data-checked="false">-two</li></ul><p>end</p>',
    );
  });

  test('paragraphs that the browser joins are read back', async ({
    editor,
    driver,
  }) => {
    await editor.editBody(
      '<blockquote><p>one</p></blockquote><p><b>two</b></p>',
    );
    await editor.runSteps(pressKey('Home'));

    await driver.evaluate(forceEdit, ['delete']);
    await editor.runSteps(typeText('-'));

    expect(await editor.getHtml()).toBe(
      '<blockquote><p>one-<b>two</b></p></blockquote>',
    );
  });

  test('undo restores a body that the browser emptied', async ({
    editor,
    driver,
  }) => {
    await editor.editBody('<ol><li>one</li></ol><p>two</p>');
    await editor.runSteps(SELECT_ALL);
    await driver.evaluate(forceEdit, ['delete']);
    expect(await editor.getHtml()).not.toMatch(/one|two/);

    await editor.runSteps(UNDO);

    expect(await editor.getHtml()).toBe('<ol><li>one</li></ol><p>two</p>');
  });

  test('an autocorrection is posted and is its own undo step', async ({
    editor,
    driver,
  }) => {
    await editor.editBody('');
    await editor.runSteps(typeText('in teh'));

    await driver.evaluate(correctLastWord, 'the');
    expect(await editor.getHtml()).toBe('<p>in the</p>');

    await editor.runSteps(UNDO);
    expect(await editor.getHtml()).toBe('<p>in teh</p>');
  });

  test("the system's undo gesture uses the editor's undo stack", async ({
    editor,
    driver,
  }) => {
    await editor.editBody('<p>one</p>');
    await editor.runSteps(typeText('\n'));

    await driver.evaluate(announceInput, {inputType: 'historyUndo'});

    expect(await editor.getHtml()).toBe('<p>one</p>');
  });
}
