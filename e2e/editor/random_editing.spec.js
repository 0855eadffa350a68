import range from 'lodash/range';
import {chromiumTest as test} from './support/editor_tests';
import {checkRandomEditing} from './support/random_editing';

for (const seed of range(5)) {
  test(`random editing with seed ${seed}`, ({editor}) =>
    checkRandomEditing(editor, seed));
}
