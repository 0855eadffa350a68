import {expect} from '@playwright/test';
import {imeTest as test} from './support/ime_test';
import {pressKey, toggleFormat} from './support/steps';

for (const [format, tag] of Object.entries({
  bold: 'b',
  italic: 'i',
  underline: 'u',
  strikethrough: 's',
  subscript: 'sub',
  superscript: 'sup',
})) {
  test(`${format} turns on and off for composed text`, async ({
    editor,
    ime,
  }) => {
    await editor.editBody('<p>a</p>');

    await editor.runSteps(toggleFormat(format));
    await ime.composeText('o');
    await ime.composeText('on');
    await editor.runSteps(toggleFormat(format));
    await ime.composeText('o');
    await ime.commitText('off');

    expect(await editor.getHtml()).toBe(`<p>a<${tag}>on</${tag}>off</p>`);
  });
}

test('superscript replaces subscript for composed text', async ({
  editor,
  ime,
}) => {
  await editor.editBody('<p>x<sub>1</sub></p>');

  await editor.runSteps(toggleFormat('superscript'));
  await ime.composeText('2');
  await ime.commitText('23');

  expect(await editor.getHtml()).toBe('<p>x<sub>1</sub><sup>23</sup></p>');
});

test('a format continues in a composed word after Enter', async ({
  editor,
  ime,
}) => {
  await editor.editBody('<p><i>one</i></p>');

  await editor.runSteps(pressKey('Enter'));
  await ime.composeText('t');
  await ime.commitText('two');

  expect(await editor.getHtml()).toBe('<p><i>one</i></p><p><i>two</i></p>');
});

for (const [name, commits] of [
  ['with the space', ['one ']],
  ['before the space', ['one', ' ']],
]) {
  test(`a format outlasts a word that is composed again and committed ${name}`, async ({
    editor,
    ime,
  }) => {
    await editor.editBody('');
    await ime.composeText('one');
    await ime.recomposeAfter(() => editor.runSteps(toggleFormat('bold')));

    for (const text of commits) {
      await ime.commitText(text);
    }
    await ime.composeText('two');

    expect(await editor.getHtml()).toBe('<p>one<b> two</b></p>');
  });
}

test('a word with two formats keeps them when it is composed again', async ({
  editor,
  ime,
}) => {
  await editor.editBody('<p>un<i>do</i></p>');

  await ime.composeText('undo', {replacementStart: 0, replacementEnd: 4});
  await ime.commitText('undone');

  expect(await editor.getHtml()).toBe('<p>un<i>done</i></p>');
});
