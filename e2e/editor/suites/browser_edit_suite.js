import {expect} from '@playwright/test';
import {pressKey, SELECT_ALL, typeText, UNDO} from '../support/steps';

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

export function defineBrowserEditTests(test) {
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

    expect(
      await driver.evaluate(announceInput, {
        inputType: 'insertReplacementText',
      }),
    ).toBe(true);
    await driver.evaluate(() =>
      window.getSelection().focusNode.replaceData(3, 3, 'the'),
    );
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
