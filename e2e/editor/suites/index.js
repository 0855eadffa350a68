import {defineScenarioTests} from './scenario_suite';

/** Defines the tests that must pass in both Chromium and WebKit. */
export function defineEditorTests(test) {
  test.describe('scenarios', () => defineScenarioTests(test));
}
