import {expect} from '@playwright/test';
import {EditorEvent} from '../../../src/editor/protocol';
import {pressKey, SELECT_ALL, typeText} from '../support/steps';

const PASTE = pressKey('Control+v');

/** Each starts in the body "ab", with "ab" on the clipboard and the caret at the end. */
const CASES = [
  {
    name: 'goes before the text typed meanwhile',
    steps: [PASTE, typeText('12')],
    expectedHtml: '<p>abab12!</p>',
  },
  {
    name: 'goes before the paragraph added meanwhile',
    steps: [PASTE, pressKey('Enter')],
    expectedHtml: '<p>abab</p><p>!</p>',
  },
  {
    name: 'keeps its order with another paste',
    steps: [PASTE, typeText('1'), PASTE],
    expectedHtml: '<p>abab1ab!</p>',
  },
];

async function runWithDelayedPastes(editor, steps) {
  await editor.editBody('<p>ab</p>');
  await editor.runSteps(SELECT_ALL, pressKey('Control+c'), pressKey('End'));
  editor.answersPastes = false;
  await editor.runSteps(...steps);
  await editor.answerPastes(await editor.getEvents(EditorEvent.PASTED));
}

export function defineSlowPasteTests(test) {
  for (const {name, steps, expectedHtml} of CASES) {
    test(name, async ({editor}) => {
      await runWithDelayedPastes(editor, steps);

      await editor.runSteps(typeText('!'));

      expect(await editor.getHtml()).toBe(expectedHtml);
    });
  }

  test('does not replace the text selected meanwhile', async ({editor}) => {
    await runWithDelayedPastes(editor, [PASTE, SELECT_ALL]);

    expect(await editor.getHtml()).toBe('<p>abab</p>');
  });
}
