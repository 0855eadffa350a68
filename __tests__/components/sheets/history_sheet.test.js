import {screen, waitFor} from '@testing-library/react-native';
import {getMountedEditor} from '../../../dev/fakeRichEditor';
import {EditorCommand} from '../../../src/editor/protocol';
import {removeBodies} from '../../../src/storage/bodies';
import {editBody, findCommand, renderEditor} from '../../support/editor_screen';
import {
  pressButton,
  selectMenuAction,
  waitForSheet,
  waitForSheetToClose,
} from '../../support/render_app';

async function openHistory() {
  await selectMenuAction('More', 'Version history');
  await waitForSheet();
}

/** Opens the history of a note whose text, "two words", was just deleted. */
async function openHistoryAfterDeletion() {
  const editor = await renderEditor({bodyHtml: '<p>two words</p>'});
  await editBody('<p><br></p>');
  await openHistory();
  return editor;
}

it('explains an empty history', async () => {
  await renderEditor();

  await openHistory();

  expect(await screen.findByText('No earlier versions yet')).toBeOnTheScreen();
});

it('opens while the disk is too full to save an edit', async () => {
  const {services} = await renderEditor();
  services.writeFaults.setDiskFull(true);
  await editBody('<p>new</p>');

  await openHistory();
  services.writeFaults.setDiskFull(false);

  expect(await screen.findByText('No earlier versions yet')).toBeOnTheScreen();
});

it('previews a version read-only', async () => {
  await openHistoryAfterDeletion();

  await pressButton('2 words · Before a large change');

  expect(await findCommand(EditorCommand.LOAD_DOCUMENT)).toMatchObject({
    blocks: ['<p>two words</p>'],
    isReadOnly: true,
  });
});

it('restores a version into the open editor', async () => {
  await openHistoryAfterDeletion();
  await pressButton(/2 words/);

  await pressButton('Restore this version');
  await waitForSheetToClose();

  await waitFor(() =>
    expect(getMountedEditor().blocks).toEqual(['<p>two words</p>']),
  );
});

it('refuses to restore a version whose body is unreadable', async () => {
  const {rootStore, services, document} = await openHistoryAfterDeletion();
  const [version] = rootStore.historyStore.getVersions(document.id);
  await removeBodies(services.keyValueStore, [version.bodyId]);

  await pressButton(/2 words/);

  expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {name: 'Restore this version'}),
  ).toBeDisabled();
});
