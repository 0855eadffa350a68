import {act, fireEvent, screen} from '@testing-library/react-native';
import {getMountedEditor} from '../../../dev/fakeRichEditor';
import {EditorCommand} from '../../../src/editor/protocol';
import {waitForEditor} from '../../support/editor_screen';
import {holdCalls} from '../../support/hold_calls';
import {pressButton, renderApp} from '../../support/render_app';

const {FOCUS, LOAD_DOCUMENT} = EditorCommand;

it('focuses the body once it has loaded if Enter comes first', async () => {
  const {libraryStore, services} = await renderApp();
  await act(() => libraryStore.createNote({bodyHtml: '<p>old</p>'}));
  const releaseCalls = holdCalls(services.keyValueStore, 'getMany');
  await pressButton(/^Untitled/);

  fireEvent(await screen.findByLabelText('Title'), 'submitEditing');
  await act(async () => releaseCalls());
  await waitForEditor();

  expect(
    getMountedEditor().commands.filter(({type}) =>
      [FOCUS, LOAD_DOCUMENT].includes(type),
    ),
  ).toMatchObject([{type: LOAD_DOCUMENT}, {type: FOCUS, position: 'start'}]);
});
