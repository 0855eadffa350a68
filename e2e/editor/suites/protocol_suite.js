import {expect} from '@playwright/test';
import {EditorCommand, EditorEvent} from '../../../src/editor/protocol';
import {MAX_BODY_BYTES} from '../../../src/utils/limits';
import {createNumberedLines} from '../support/sample_bodies';
import {
  BLUR,
  GO_TO_START,
  insertHtml,
  pressKey,
  SELECT_ALL,
  sendCommand,
  tapCheckbox,
  tapElement,
  toggleFormat,
  typeText,
  UNDO,
} from '../support/steps';

const TASK_HTML = '<ul><li data-checked="false">milk</li></ul>';

/** Returns a body that ends in `end` and has room for one more byte. */
function createNearlyFullBody() {
  const paragraph = `<p>${'я '.repeat(331)}</p>`;
  const lastParagraph = `<p>${'я '.repeat(329)}  end</p>`;
  return paragraph.repeat(MAX_BODY_BYTES / 1000 - 1) + lastParagraph;
}

export function defineProtocolTests(test) {
  test('loading and focusing a body posts no change', async ({editor}) => {
    await editor.editBody(TASK_HTML);

    expect(await editor.getEvents(EditorEvent.BLOCKS_CHANGED)).toEqual([]);
  });

  test('a keystroke posts only its paragraph', async ({editor}) => {
    await editor.editBody(`<p>"It's"</p>${createNumberedLines(99)}`);

    await editor.runSteps(typeText('!'));

    expect(await editor.getEvents(EditorEvent.BLOCKS_CHANGED)).toMatchObject([
      {
        documentId: 'note',
        splice: {index: 99, deleteCount: 1, blocks: ['<p>line 98!</p>']},
      },
    ]);
  });

  test('a keystroke in a list posts only its item', async ({editor}) => {
    await editor.editBody('<ul><li>a</li><li>b</li><li>c</li></ul>');

    await editor.runSteps(pressKey('ArrowUp'), typeText('!'));

    const {splice} = await editor.getLastEvent(EditorEvent.BLOCKS_CHANGED);
    expect(splice.blocks).toEqual(['<li>b!</li>']);
  });

  test('Select All reaches paragraphs that are off screen', async ({
    editor,
  }) => {
    await editor.editBody(createNumberedLines(300));

    await editor.runSteps(GO_TO_START, SELECT_ALL, toggleFormat('blockquote'));

    expect(await editor.getHtml()).toBe(
      `<blockquote>${createNumberedLines(300)}</blockquote>`,
    );
  });

  test('a command for another document is ignored', async ({editor}) => {
    await editor.editBody('<p>one</p>');

    await editor.sendCommands({
      type: EditorCommand.INSERT_HTML,
      documentId: 'other',
      html: '<p>late</p>',
    });

    expect(await editor.getHtml()).toBe('<p>one</p>');
  });

  test('undo does not reach into the previous document', async ({editor}) => {
    await editor.editBody('');
    await editor.runSteps(typeText('first'));
    await editor.editBody('<p>second</p>');

    await editor.runSteps(UNDO, pressKey('Control+z'));

    expect(await editor.getHtml()).toBe('<p>second</p>');
  });

  test('the toolbar state describes the selection', async ({editor}) => {
    await editor.editBody(
      '<blockquote><ul><li>a</li><li data-checked="true" style="text-align:right"><i>b</i></li></ul></blockquote>',
    );

    await editor.runSteps(typeText('c'));

    const {state} = await editor.getLastEvent(
      EditorEvent.TOOLBAR_STATE_CHANGED,
    );
    expect(state).toEqual({
      formats: ['italic', 'taskList', 'blockquote'],
      alignment: 'right',
      isChecked: true,
      canIndent: true,
      canOutdent: true,
      canUndo: true,
      canRedo: false,
    });
  });

  test('selected words and characters are counted', async ({editor}) => {
    await editor.editBody('<p>one</p><p><b>t</b>wo 你好</p>');

    await editor.runSteps(SELECT_ALL);

    await expect
      .poll(() => editor.getLastEvent(EditorEvent.SELECTION_COUNTS_CHANGED))
      .toMatchObject({counts: {wordCount: 4, characterCount: 9}});
  });

  test('ticking a task does not focus the body', async ({editor}) => {
    await editor.loadBody(TASK_HTML);

    await editor.runSteps(tapCheckbox());

    expect(await editor.getHtml()).toContain('data-checked="true"');
    expect(await editor.getEvents(EditorEvent.FOCUS_CHANGED)).toEqual([]);
  });

  test('ticking a task blurs a body whose keyboard was dismissed', async ({
    editor,
  }) => {
    await editor.editBody(TASK_HTML);

    await editor.runSteps(
      sendCommand(EditorCommand.SET_KEYBOARD_VISIBLE, {isVisible: false}),
      tapCheckbox(),
    );

    expect(await editor.getHtml()).toContain('data-checked="true"');
    expect(await editor.getLastEvent(EditorEvent.FOCUS_CHANGED)).toMatchObject({
      isFocused: false,
    });
  });

  test('a command arrives on the window, as iOS sends it', async ({
    editor,
    driver,
  }) => {
    await editor.editBody('<p>one</p>');

    await driver.evaluate(
      data => window.dispatchEvent(new MessageEvent('message', {data})),
      JSON.stringify(toggleFormat('bulletList').command),
    );

    expect(await editor.getHtml()).toBe('<ul><li>one</li></ul>');
  });

  test('a tap below the text focuses its end', async ({editor, driver}) => {
    await editor.loadBody('<p>one</p>');

    await driver.click({x: 200, y: 600});
    await editor.runSteps(typeText('!'));

    expect(await editor.getHtml()).toBe('<p>one!</p>');
    expect(await editor.getEvents(EditorEvent.FOCUS_CHANGED)).toMatchObject([
      {isFocused: true},
    ]);
  });

  test('a tapped link is reported with its whole text', async ({editor}) => {
    await editor.loadBody(
      '<p><a href="mailto:a@example.com">write <b>now</b></a></p>',
    );

    await editor.runSteps(tapElement('b'));

    expect(await editor.getLastEvent(EditorEvent.LINK_TAPPED)).toMatchObject({
      text: 'write now',
      url: 'mailto:a@example.com',
    });
  });

  test('the link dialog gets the selected text', async ({editor}) => {
    await editor.editBody('<p>one two</p>');

    await editor.runSteps(
      pressKey('Shift+ArrowLeft', 3),
      BLUR,
      sendCommand(EditorCommand.READ_LINK),
    );

    expect(await editor.getLastEvent(EditorEvent.LINK_READ)).toMatchObject({
      text: 'two',
      url: null,
    });
  });

  test('a read-only body ignores taps, keys and commands', async ({editor}) => {
    await editor.loadBody(TASK_HTML, {isReadOnly: true});

    await editor.runSteps(
      tapCheckbox(),
      tapElement('li'),
      typeText('x'),
      toggleFormat('blockquote'),
    );

    expect(await editor.getHtml()).toBe(TASK_HTML);
  });

  test('typing and pasting past the body limit are refused', async ({
    editor,
    driver,
  }) => {
    await editor.editBody(createNearlyFullBody());

    await editor.runSteps(typeText('12'), insertHtml('<p>3</p>'));

    expect(Buffer.byteLength(await editor.getHtml())).toBe(MAX_BODY_BYTES);
    expect(await editor.getEvents(EditorEvent.BODY_LIMIT_REACHED)).toHaveLength(
      2,
    );
    expect(
      await driver.evaluate(() =>
        document.getElementById('content').textContent.slice(-4),
      ),
    ).toBe('end1');
  });
}
