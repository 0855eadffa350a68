import {defineBrowserEditTests} from './browser_edit_suite';
import {defineDirectionTests} from './direction_suite';
import {defineFindTests} from './find_suite';
import {defineImageTests} from './image_suite';
import {defineLayoutTests} from './layout_suite';
import {defineProtocolTests} from './protocol_suite';
import {defineSafetyTests} from './safety_suite';
import {defineScenarioTests} from './scenario_suite';
import {defineSlowPasteTests} from './slow_paste_suite';

/** Defines the tests that must pass in both Chromium and WebKit. */
export function defineEditorTests(test) {
  test.describe('scenarios', () => defineScenarioTests(test));
  test.describe('protocol', () => defineProtocolTests(test));
  test.describe('edits by the browser', () => defineBrowserEditTests(test));
  test.describe('a slow paste', () => defineSlowPasteTests(test));
  test.describe('images', () => defineImageTests(test));
  test.describe('find', () => defineFindTests(test));
  test.describe('layout', () => defineLayoutTests(test));
  test.describe('direction', () => defineDirectionTests(test));
  test.describe('safety', () => defineSafetyTests(test));
}
