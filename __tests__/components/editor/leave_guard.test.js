import {act, screen} from '@testing-library/react-native';
import {EditorCommand} from '../../../src/editor/protocol';
import {PNG_BYTES} from '../../support/editor_builders';
import {
  editBody,
  findCommand,
  openNewNote,
  renderEditor,
  waitForEditor,
  waitForEditorToClose,
} from '../../support/editor_screen';
import {holdCalls} from '../../support/hold_calls';
import {
  pressButton,
  pressDialogButton,
  renderApp,
} from '../../support/render_app';

describe('an image that is still being stored', () => {
  async function startInsertion() {
    const {rootStore, services} = await renderEditor();
    const releaseCalls = holdCalls(services.fileSystem, 'moveFile');
    services.imagePicker.queueImage({bytes: PNG_BYTES, width: 4, height: 3});
    await pressButton('Image');
    await screen.findByText('Adding…');
    return {rootStore, releaseCalls};
  }

  it('is inserted if the user declines to leave', async () => {
    const {rootStore, releaseCalls} = await startInsertion();

    await pressButton('Back');
    await pressDialogButton(rootStore, 'Keep editing');
    await act(async () => releaseCalls());

    expect(await findCommand(EditorCommand.INSERT_IMAGE)).toMatchObject({
      width: 4,
    });
  });

  it('does not delay leaving once the user confirms', async () => {
    const {rootStore} = await startInsertion();

    await pressButton('Back');
    await pressDialogButton(rootStore, 'Leave');

    await waitForEditorToClose();
    expect(rootStore.editorStore.activeDocument).toBeNull();
  });
});

it('reopens from the Library a new note that was left unsaved', async () => {
  const rootStore = await renderApp();
  const {writeFaults} = rootStore.services;
  writeFaults.setDiskFull(true);
  await openNewNote();
  await editBody('<p>words</p>');
  await pressButton('Back');
  await pressDialogButton(rootStore, 'Leave');
  await waitForEditorToClose();

  await pressButton(/not saved yet/);
  await waitForEditor();
  writeFaults.setDiskFull(false);

  expect(await findCommand(EditorCommand.LOAD_DOCUMENT)).toMatchObject({
    blocks: ['<p>words</p>'],
  });
});
