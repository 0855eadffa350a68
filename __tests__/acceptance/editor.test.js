import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {getMountedEditor} from '../../dev/fakeRichEditor';
import {EditorCommand} from '../../src/editor/protocol';
import {PNG_BYTES} from '../support/editor_builders';
import {
  editBody,
  findCommand,
  leaveEditor,
  openNewNote,
  openNoteFromLibrary,
  renderEditor,
  selectImage,
} from '../support/editor_screen';
import {
  pressButton,
  pressDialogButton,
  renderApp,
  typeText,
} from '../support/render_app';

it('acceptance check 1: New note', async () => {
  const {services} = await renderApp();

  await openNewNote();
  await typeText('Title', 'Harbour');
  await editBody('<p>The tide was out.</p>');
  await leaveEditor();
  expect(screen.getByTestId('item-cell')).toHaveTextContent(/Harbour/);

  await renderApp({services});
  await openNoteFromLibrary('Harbour');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Harbour');
  expect(getMountedEditor().blocks).toEqual(['<p>The tide was out.</p>']);
});

it('acceptance check 5: Task list', async () => {
  const tickedList = '<ul><li data-checked="true">Ink</li></ul>';
  await renderEditor({bodyHtml: '<ul><li data-checked="false">Ink</li></ul>'});

  await editBody(tickedList);
  await leaveEditor();
  await openNoteFromLibrary('Draft');

  expect(getMountedEditor().blocks).toEqual([tickedList]);
});

it('acceptance check 6: Image resize', async () => {
  const {rootStore, services} = await renderEditor();
  services.imagePicker.queueImage({bytes: PNG_BYTES});

  await pressButton('Image');
  const {mediaId} = await findCommand(EditorCommand.INSERT_IMAGE);
  await selectImage(mediaId);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('right-image-handle'), [
      {state: State.BEGAN, absoluteX: 320},
      {state: State.ACTIVE, absoluteX: 300},
      {state: State.END, absoluteX: 170},
    ]),
  );
  const {width} = await findCommand(EditorCommand.SET_IMAGE_WIDTH);
  const block = `<p><img src="media:${mediaId}" width="${width}" height="100" /></p>`;
  await editBody(block);
  await leaveEditor();
  await openNoteFromLibrary('Draft');

  expect(getMountedEditor().blocks).toEqual([block]);
  expect(rootStore.libraryStore.getRecord('media', mediaId).width).toBe(150);
});

it('acceptance check 7: Permission refused', async () => {
  const {rootStore, services} = await renderEditor();
  services.permissions.setPhotoAccess(false);
  services.imagePicker.queueImage({bytes: PNG_BYTES});

  await pressButton('Image');
  await pressDialogButton(rootStore, 'Open settings');

  expect(services.dialog.shownDialogs[0].message).toMatch(
    /needs access to your photos/,
  );
  expect(services.permissions.openSettingsCount).toBe(1);
  expect(getMountedEditor().getCommands(EditorCommand.INSERT_IMAGE)).toEqual(
    [],
  );
  expect(rootStore.libraryStore.listRecords('media')).toEqual([]);
});
