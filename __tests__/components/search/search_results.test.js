import {screen} from '@testing-library/react-native';
import {EditorCommand} from '../../../src/editor/protocol';
import {createTestStore} from '../../support/create_test_store';
import {
  editBody,
  findCommand,
  leaveEditor,
  openNoteFromLibrary,
} from '../../support/editor_screen';
import {addMedia, addOutline} from '../../support/library_builders';
import {pressButton, renderApp, typeText} from '../../support/render_app';

/** Launches the app with the note "Ball" and, in the folder "Drafts", a book. */
async function renderLibrary() {
  const {libraryStore, services} = await createTestStore();
  const folder = await libraryStore.createFolder({name: 'Drafts'});
  await addOutline(libraryStore, {Winter: ['Sleigh']}, {folderId: folder.id});
  const note = await libraryStore.createNote({
    title: 'Ball',
    bodyHtml: '<p>Natásha danced</p>',
  });
  await addMedia(libraryStore, services, {
    ownerId: note.id,
    kind: 'attachment',
    fileName: 'invitation.pdf',
  });
  await renderApp({services});
  return {services, note};
}

function listHighlights() {
  return screen.getAllByTestId('search-match').map(text => text.props.children);
}

it('highlights the match as it is written', async () => {
  await renderLibrary();

  await typeText('Search', 'natasha');
  await screen.findByText('1 result');

  expect(listHighlights()).toEqual(['Natásha']);
});

it('shows overlapping matches once', async () => {
  await renderLibrary();

  await typeText('Search', 'danc nced');
  await screen.findByText('1 result');

  expect(listHighlights().join('')).toBe('danced');
});

it('shows the location of a page', async () => {
  await renderLibrary();

  await typeText('Search', 'sleigh');

  expect(await screen.findByText('Drafts › Book › Winter')).toBeOnTheScreen();
});

it('shows the name of a matching attachment', async () => {
  await renderLibrary();

  await typeText('Search', 'invit');

  expect(await screen.findByText('invitation.pdf')).toBeOnTheScreen();
});

it('opens a note at the match', async () => {
  await renderLibrary();
  await typeText('Search', 'natasha');

  await openNoteFromLibrary('Ball');

  expect(await findCommand(EditorCommand.FIND)).toMatchObject({
    query: 'Natásha',
  });
});

it('opens a chapter in the outline', async () => {
  await renderLibrary();
  await typeText('Search', 'winter');

  await pressButton(/^Winter, Chapter/);

  expect(await screen.findByLabelText('Reorder Winter')).toBeOnTheScreen();
});

it('drops a result whose match was edited away', async () => {
  await renderLibrary();
  await typeText('Search', 'natasha');
  await openNoteFromLibrary('Ball');

  await editBody('<p>Sonya danced</p>');
  await leaveEditor();

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

it('ignores a layout event of a result that is no longer listed', async () => {
  await renderLibrary();
  await typeText('Search', 'natasha');
  let cell = await screen.findByTestId('search-result');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const {onLayout} = cell.props;
  const event = {nativeEvent: {layout: {width: 100, height: 100}}};

  await typeText('Search', 'natashas');

  expect(() => onLayout(event)).not.toThrow();
});

it('names a note whose text could not be searched', async () => {
  const {services, note} = await renderLibrary();
  await services.keyValueStore.removeMany([`bodies/${note.bodyId}`]);

  await typeText('Search', 'natasha');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /not searched: Ball$/,
  );
});
