import {expect} from '@playwright/test';
import {EditorCommand, EditorEvent} from '../../../src/editor/protocol';
import {PHONE_VIEWPORT} from '../support/editor_session';
import {getElementRect, waitForPaint} from '../support/page_functions';
import {createNumberedLines} from '../support/sample_bodies';
import {findText, sendCommand, typeText} from '../support/steps';

const FIND_NEXT = sendCommand(EditorCommand.FIND_NEXT);
const FIND_PREVIOUS = sendCommand(EditorCommand.FIND_PREVIOUS);

function getMatchState(editor) {
  return editor.getLastEvent(EditorEvent.MATCHES_CHANGED);
}

export function defineFindTests(test) {
  test('next and previous wrap around', async ({editor}) => {
    await editor.loadBody('<p>cat cat</p><p>cat</p>');

    await editor.runSteps(findText('cat'), FIND_PREVIOUS, FIND_NEXT, FIND_NEXT);

    const events = await editor.getEvents(EditorEvent.MATCHES_CHANGED);
    expect(events.map(event => event.matchIndex)).toEqual([0, 2, 0, 1]);
  });

  test('markup and attribute values never match', async ({editor}) => {
    await editor.loadBody(
      '<p><a href="https://code.example/"><code>a</code></a></p>',
    );

    await editor.runSteps(findText('code'));

    expect(await getMatchState(editor)).toMatchObject({
      matchCount: 0,
      matchIndex: -1,
    });
  });

  test('the count follows typing', async ({editor}) => {
    await editor.editBody('<p>cat</p>');

    await editor.runSteps(findText('cat'), typeText('cat '));

    expect(await getMatchState(editor)).toMatchObject({matchCount: 2});
  });

  test('a distant match is scrolled into view and highlighted', async ({
    editor,
    driver,
  }) => {
    await editor.loadBody(
      `${createNumberedLines(300)}<p>a <b>needle</b></p>${createNumberedLines(
        300,
      )}`,
    );

    await editor.runSteps(findText('needle'));

    await driver.evaluate(waitForPaint);
    await driver.evaluate(waitForPaint);
    const textRect = await driver.evaluate(getElementRect, 'b');
    const highlightRect = await driver.evaluate(
      getElementRect,
      '[data-current]',
    );
    expect(textRect.y).toBeGreaterThan(0);
    expect(textRect.y).toBeLessThan(PHONE_VIEWPORT.height - textRect.height);
    expect(highlightRect.x).toBeCloseTo(textRect.x, 0);
    expect(highlightRect.y).toBeCloseTo(textRect.y, 0);
  });

  test('an empty query removes the highlights', async ({editor, driver}) => {
    await editor.loadBody('<p>cat</p>');

    await editor.runSteps(findText('cat'), findText(''));

    expect(
      await driver.evaluate(
        () => document.querySelectorAll('#matches *').length,
      ),
    ).toBe(0);
  });

  test('finding does not focus the body', async ({editor}) => {
    await editor.loadBody('<p>cat cat</p>');

    await editor.runSteps(findText('cat'), FIND_NEXT);

    expect(await editor.getEvents(EditorEvent.FOCUS_CHANGED)).toEqual([]);
  });
}
