import {expect} from '@playwright/test';
import {EditorEvent} from '../../../src/editor/protocol';
import {BLOCK_SCENARIOS} from '../scenarios/blocks';
import {IMAGE_SCENARIOS} from '../scenarios/images';
import {INLINE_FORMAT_SCENARIOS} from '../scenarios/inline_formats';
import {LINK_SCENARIOS} from '../scenarios/links';
import {LIST_SCENARIOS} from '../scenarios/lists';
import {PASTE_SCENARIOS} from '../scenarios/paste';
import {REPLACE_SCENARIOS} from '../scenarios/replace';
import {TYPING_SCENARIOS} from '../scenarios/typing';

/**
 * A scenario loads `html`, puts the caret at its end and runs `steps`. The app
 * must then hold `expectedHtml`. `expectedFormats` is the toolbar's state, and
 * `expectedSelectedText` the selection.
 */
const SCENARIOS = [
  ...TYPING_SCENARIOS,
  ...INLINE_FORMAT_SCENARIOS,
  ...LIST_SCENARIOS,
  ...BLOCK_SCENARIOS,
  ...LINK_SCENARIOS,
  ...IMAGE_SCENARIOS,
  ...PASTE_SCENARIOS,
  ...REPLACE_SCENARIOS,
];

export function defineScenarioTests(test) {
  for (const scenario of SCENARIOS) {
    test(scenario.name, async ({editor}) => {
      await editor.editBody(scenario.html ?? '');

      await editor.runSteps(...scenario.steps);

      expect(await editor.getHtml()).toBe(scenario.expectedHtml);
      if (scenario.expectedFormats) {
        const {state} = await editor.getLastEvent(
          EditorEvent.TOOLBAR_STATE_CHANGED,
        );
        expect(state.formats).toEqual(scenario.expectedFormats);
      }
      if (scenario.expectedSelectedText) {
        expect(await editor.getSelectedText()).toBe(
          scenario.expectedSelectedText,
        );
      }
    });
  }
}
