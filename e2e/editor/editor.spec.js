import {defineEditorTests} from './suites';
import {chromiumTest} from './support/editor_tests';

defineEditorTests(chromiumTest);
