import {expect} from '@playwright/test';
import {EditorEvent} from '../../src/editor/protocol';
import {imeTest as test} from './support/ime_test';
import {
  pressKey,
  SELECT_ALL,
  toggleFormat,
  typeText,
  UNDO,
} from './support/steps';

for (const [name, html] of [
  ['body', '<p><br /></p>'],
  ['task', '<ul><li data-checked="false"><br /></li></ul>'],
]) {
  test(`composing in an empty ${name} keeps no Latin letter`, async ({
    editor,
    ime,
  }) => {
    await editor.editBody(html);

    await ime.composeText('t');
    await ime.composeText('た');
    await ime.commitText('た');

    expect(await editor.getHtml()).toBe(html.replace('<br />', 'た'));
  });
}

test('text is posted while it is being composed', async ({editor, ime}) => {
  await editor.editBody('<p>one </p>');

  await ime.composeText('tw');

  expect(await editor.getHtml()).toBe('<p>one tw</p>');
});

test('a cancelled composition leaves its item in place', async ({
  editor,
  ime,
}) => {
  await editor.editBody('<ol><li><br /></li></ol>');

  await ime.composeText('a');
  await ime.composeText('');
  await ime.commitText('b');

  expect(await editor.getHtml()).toBe('<ol><li>b</li></ol>');
});

test('a word that is composed again is replaced', async ({editor, ime}) => {
  await editor.editBody('<p>in teh</p>');

  await ime.composeText('teh', {replacementStart: 3, replacementEnd: 6});
  await ime.commitText('the ');

  expect(await editor.getHtml()).toBe('<p>in the </p>');
});

test('undo during a composition removes all of it', async ({editor, ime}) => {
  await editor.editBody('<p>one</p>');
  await ime.composeText('ni');
  await ime.composeText('你');

  await editor.runSteps(UNDO);

  expect(await editor.getHtml()).toBe('<p>one</p>');
});

test('a toolbar action commits the composition and keeps the focus', async ({
  editor,
  ime,
}) => {
  await editor.editBody('');
  await ime.composeText('milk');

  await editor.runSteps(toggleFormat('bulletList'));
  await ime.commitText('!');

  expect(await editor.getHtml()).toBe('<ul><li>milk!</li></ul>');
  expect(await editor.getEvents(EditorEvent.FOCUS_CHANGED)).toMatchObject([
    {isFocused: true},
  ]);
});

test('composing replaces a selection across paragraphs', async ({
  editor,
  ime,
}) => {
  await editor.editBody('<ul><li>one</li></ul><p>two</p>');
  await editor.runSteps(SELECT_ALL);

  await ime.composeText('t');
  await ime.commitText('た');

  expect(await editor.getHtml()).toBe('<p>た</p>');
});

test('marking a word for composition keeps the selected text', async ({
  editor,
  ime,
}) => {
  await editor.editBody('<p>one</p><p>two</p>');

  await ime.recomposeAfter(() => editor.runSteps(SELECT_ALL));

  expect(await editor.getHtml()).toBe('<p>one</p><p>two</p>');
});

test('Enter during a composition keeps the word', async ({editor, ime}) => {
  await editor.editBody('<ul><li><br /></li></ul>');
  await ime.composeText('one');

  await editor.runSteps(typeText('\ntwo'));

  expect(await editor.getHtml()).toBe('<ul><li>one</li><li>two</li></ul>');
});

test('a word committed together with a newline starts a paragraph', async ({
  editor,
  ime,
}) => {
  await editor.editBody('<ul><li><br /></li></ul>');

  await ime.composeText('one');
  await ime.commitText('one\n');
  await ime.commitText('two');

  expect(await editor.getHtml()).toBe('<ul><li>one</li><li>two</li></ul>');
});

test("lines from the keyboard's clipboard become paragraphs", async ({
  editor,
  ime,
}) => {
  await editor.editBody('<p>a</p>');

  await ime.commitText('b\r\nc');

  expect(await editor.getHtml()).toBe('<p>ab</p><p>c</p>');
});

test('Backspace during a composition deletes one character', async ({
  editor,
  ime,
}) => {
  await editor.editBody('<ul><li><br /></li></ul>');
  await ime.composeText('a');

  await editor.runSteps(pressKey('Backspace'), typeText('b\nc'));

  expect(await editor.getHtml()).toBe('<ul><li>b</li><li>c</li></ul>');
});

test('a word being composed does not reach the next document', async ({
  editor,
  ime,
}) => {
  await editor.editBody('');
  await ime.composeText('one');

  await editor.loadBody('<p>two</p>');
  await ime.commitText('-');

  expect(await editor.getHtml()).toBe('<p>-two</p>');
});
