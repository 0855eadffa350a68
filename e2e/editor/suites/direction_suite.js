import {expect} from '@playwright/test';
import {EditorEvent} from '../../../src/editor/protocol';
import {GO_TO_START, typeText} from '../support/steps';

/** Each types text at the start of html, in a right-to-left interface. */
const DIRECTION_CASES = [
  {
    name: 'each paragraph takes its direction from its text',
    html: '<p>مرحبا</p><ul><li>1 שלום</li></ul>',
    text: 'a',
    expectedDirections: ['ltr', 'rtl'],
  },
  {
    name: 'a paragraph without letters takes the direction above it',
    html: '<ol><li><br /></li><li><br /></li></ol><p>* * *</p>',
    text: 'a',
    expectedDirections: ['ltr', 'ltr', 'ltr'],
  },
  {
    name: 'a body without letters takes the direction of the interface',
    html: '',
    text: '1',
    expectedDirections: ['rtl'],
  },
  {
    name: 'code is left to right',
    html: '<pre><code>}\nمرحبا</code></pre>',
    text: '{',
    expectedDirections: ['ltr', 'ltr'],
  },
];

function listDirections() {
  return Array.from(
    document.querySelectorAll('p, li, pre'),
    element => getComputedStyle(element).direction,
  );
}

export function defineDirectionTests(test) {
  for (const {name, html, text, expectedDirections} of DIRECTION_CASES) {
    test(name, async ({editor, driver}) => {
      await editor.setAppearance({direction: 'rtl'});
      await editor.editBody(html);

      await editor.runSteps(GO_TO_START, typeText(text));

      expect(await driver.evaluate(listDirections)).toEqual(expectedDirections);
    });
  }

  test('the toolbar shows a right-to-left paragraph as aligned right', async ({
    editor,
  }) => {
    await editor.editBody('<p>مرحبا</p>');

    const {state} = await editor.getLastEvent(
      EditorEvent.TOOLBAR_STATE_CHANGED,
    );

    expect(state.alignment).toBe('right');
  });
}
