import {defineEditorTests} from '../editor/suites';
import {webKitTest} from '../editor/support/editor_tests';

defineEditorTests(webKitTest);
