import {expect} from '@playwright/test';
import fc from 'fast-check';
import {
  ALIGNMENTS,
  BLOCK_FORMATS,
  EditorCommand,
  INLINE_FORMATS,
} from '../../../src/editor/protocol';
import {normalizeHtml} from '../../../src/formats/html/normalize_html';
import {describeParagraphs, getDisplayedText} from './page_functions';
import {createNumberedLines} from './sample_bodies';
import {
  findText,
  INDENT,
  insertHtml,
  OUTDENT,
  pressKey,
  REDO,
  replaceAllMatches,
  sendCommand,
  setLink,
  toggleAlignment,
  toggleFormat,
  typeText,
  UNDO,
} from './steps';

const ACTION_COUNT = 30;

/** One action makes at most one undo step per key. */
const MAX_UNDO_COUNT = 6 * ACTION_COUNT;

const BODIES = [
  '',
  '<p>one <b>two <i>three</i></b> four</p><p><br /></p><p style="text-align:center">five<br />six</p>',
  '<ul><li>a b<ol><li>c<ul><li data-checked="true">d</li></ul></li><li><br /></li></ol></li></ul><ul><li data-checked="false">e</li></ul><p>f</p>',
  '<blockquote><p>a <a href="https://a.example/">link</a></p><ol><li>b</li></ol></blockquote><blockquote><pre><code>c</code></pre></blockquote><pre><code>d\n\n  e</code></pre>',
  '<p>مرحبا <u>بك</u></p><p>a<img src="media:a" width="60" height="40" /><code>b</code> 😀<sub>2</sub></p>',
  // The last two lines are in a second section.
  createNumberedLines(28),
];

const MOVEMENT_KEYS = [
  'ArrowLeft',
  'ArrowRight',
  'ArrowUp',
  'ArrowDown',
  'Home',
  'End',
];

const FORMAT_STEPS = [
  ...INLINE_FORMATS.map(toggleFormat),
  ...BLOCK_FORMATS.map(toggleFormat),
  ...ALIGNMENTS.map(toggleAlignment),
  INDENT,
  OUTDENT,
  sendCommand(EditorCommand.TOGGLE_CHECKED),
  sendCommand(EditorCommand.REMOVE_LINK),
];

const MOVEMENT_STEPS = [
  ...MOVEMENT_KEYS.map(key => pressKey(key)),
  ...MOVEMENT_KEYS.map(key => pressKey(`Shift+${key}`, 2)),
  pressKey('Control+Home'),
  pressKey('Control+a'),
];

const TYPING_STEPS = [
  ...['a', 'be ', ' ', '\n', '\n', 'x\ny', "<&'"].map(typeText),
  ...[
    'Backspace',
    'Delete',
    'Shift+Enter',
    'Control+Backspace',
    'Control+Delete',
  ].map(key => pressKey(key)),
  pressKey('Backspace', 3),
];

const OTHER_STEPS = [
  ...BODIES.map(insertHtml),
  UNDO,
  UNDO,
  REDO,
  setLink('site', 'https://b.example/'),
  sendCommand(EditorCommand.INSERT_IMAGE, {
    mediaId: 'b',
    width: 50,
    height: 50,
  }),
  findText('e'),
  replaceAllMatches('ee'),
];

/** Returns steps that type as an Android keyboard does, through imeTest's `ime`. */
export function createImeSteps(ime) {
  return [
    ...['a', 'an', 'た', ''].map(text => ({
      sendInput: () => ime.composeText(text),
    })),
    ...['and', ' ', 'x\ny'].map(text => ({
      sendInput: () => ime.commitText(text),
    })),
    pressKey('Enter'),
    pressKey('Backspace'),
  ];
}

function generateSteps(seed, typingSteps) {
  const stepArbitrary = fc.oneof(
    {weight: 3, arbitrary: fc.constantFrom(...typingSteps)},
    {weight: 3, arbitrary: fc.constantFrom(...MOVEMENT_STEPS)},
    {weight: 3, arbitrary: fc.constantFrom(...FORMAT_STEPS)},
    {weight: 1, arbitrary: fc.constantFrom(...OTHER_STEPS)},
  );
  return fc.sample(stepArbitrary, {
    seed,
    numRuns: ACTION_COUNT,
    unbiased: true,
  });
}

async function runStep(editor, step) {
  if (!FORMAT_STEPS.includes(step)) {
    await editor.runSteps(step);
    return;
  }
  const expectedText = await editor.driver.evaluate(getDisplayedText);
  await editor.runSteps(step);
  expect(
    await editor.driver.evaluate(getDisplayedText),
    'formatting keeps the text',
  ).toBe(expectedText);
}

/** Runs the sequence of actions that seed selects, and checks the invariants. */
export async function checkRandomEditing(
  editor,
  seed,
  typingSteps = TYPING_STEPS,
) {
  const initialHtml = BODIES[seed % BODIES.length];
  await editor.editBody(initialHtml);
  for (const step of generateSteps(seed, typingSteps)) {
    await runStep(editor, step);
  }
  // A final edit empties the redo stack.
  await editor.runSteps(typeText('z'));
  const editedHtml = await editor.getHtml();
  const editedParagraphs = await editor.driver.evaluate(describeParagraphs);

  await editor.sendCommands(...Array(MAX_UNDO_COUNT).fill(UNDO.command));
  expect(await editor.getHtml(), 'undo restores the body').toBe(
    initialHtml || '<p><br /></p>',
  );

  await editor.sendCommands(...Array(MAX_UNDO_COUNT).fill(REDO.command));
  expect(await editor.getHtml(), 'redo repeats the edits').toBe(editedHtml);

  expect(normalizeHtml(editedHtml), 'saving keeps the body').toBe(editedHtml);

  await editor.loadBody(editedHtml);
  expect(
    await editor.driver.evaluate(describeParagraphs),
    'reopening displays the same body',
  ).toEqual(editedParagraphs);
}
