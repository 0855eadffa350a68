import range from 'lodash/range';
import {chromiumTest, webKitTest} from '../editor/support/editor_tests';
import {imeTest} from '../editor/support/ime_test';
import {
  checkRandomEditing,
  createImeSteps,
} from '../editor/support/random_editing';

const SEQUENCE_COUNT = Number(process.env.EDITING_SEQUENCE_COUNT ?? 200);
const TESTS_BY_ENGINE = {Chromium: chromiumTest, WebKit: webKitTest};

for (const [engine, test] of Object.entries(TESTS_BY_ENGINE)) {
  for (const seed of range(SEQUENCE_COUNT)) {
    test(`random editing in ${engine} with seed ${seed}`, ({editor}) =>
      checkRandomEditing(editor, seed));
  }
}

for (const seed of range(SEQUENCE_COUNT)) {
  imeTest(`random editing with an IME with seed ${seed}`, ({editor, ime}) =>
    checkRandomEditing(editor, seed, createImeSteps(ime)),
  );
}
