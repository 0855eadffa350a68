import {act, fireEvent, screen} from '@testing-library/react-native';
import {createTestStore} from '../support/create_test_store';
import {addFolderPath, addNotes, addOutline} from '../support/library_builders';
import {
  pressAndroidBack,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  selectMenuAction,
  selectRowAction,
  typeText,
  waitForSheet,
  waitForSheetToClose,
} from '../support/render_app';

function listItemTitles() {
  return screen
    .queryAllByTestId('item-cell')
    .map(cell => cell.props.accessibilityLabel.split(', ')[0]);
}

async function renderNotes(noteInputs) {
  const {libraryStore, services} = await createTestStore();
  await addNotes(libraryStore, noteInputs);
  return renderApp({services});
}

async function renderInsideFolders(names) {
  const {libraryStore, services} = await createTestStore();
  const folders = await addFolderPath(libraryStore, names);
  const rootStore = await renderApp({services});
  for (const name of names) {
    await pressButton(name);
  }
  return {rootStore, folders};
}

it('invites the user to create the first item', async () => {
  await renderApp();

  expect(
    screen.getByText('Tap + to create your first note or book.'),
  ).toBeOnTheScreen();
});

it('shows Untitled, the preview and the updated time on a card', async () => {
  await renderNotes([
    {bodyHtml: '<p>First <b>line</b></p>', updatedAt: Date.now() - 5 * 60000},
  ]);

  expect(screen.getByTestId('item-cell')).toHaveTextContent(
    'UntitledFirst line5 minutes ago',
  );
});

it("shows a book's chapter and word counts on its card", async () => {
  const {libraryStore, services} = await createTestStore();
  await addOutline(libraryStore, {One: ['a b'], Two: ['c']});

  await renderApp({services});

  expect(screen.getByText('2 chapters, 3 words')).toBeOnTheScreen();
});

it('remembers the sort order across a restart', async () => {
  const {services} = await renderNotes([
    {title: 'Apple', updatedAt: 1},
    {title: 'Pear', updatedAt: 2},
  ]);

  await selectMenuAction('More', 'Sort by title');
  await renderApp({services});

  expect(listItemTitles()).toEqual(['Apple', 'Pear']);
});

it('renames an item from its menu', async () => {
  await renderNotes([{title: 'Old'}]);

  await selectRowAction(/^Old/, 'Rename');
  await waitForSheet();
  await typeText('Title', 'New');
  await pressButton('Save');
  await waitForSheetToClose();

  expect(listItemTitles()).toEqual(['New']);
});

it('offers the menu actions to a screen reader', async () => {
  await renderNotes([{title: 'Idea'}]);

  await act(async () =>
    fireEvent(screen.getByTestId('item-cell'), 'accessibilityAction', {
      nativeEvent: {actionName: 'Pin'},
    }),
  );

  expect(
    screen.getByRole('button', {name: /^Idea, Note, Pinned/}),
  ).toBeOnTheScreen();
});

it.each([
  ['Cancel', {listedCount: 1, storedCount: 1}],
  ['Move to Trash', {listedCount: 0, storedCount: 1}],
  ['Delete now', {listedCount: 0, storedCount: 0}],
])(
  'applies the delete confirmation choice %s',
  async (choice, expectedCounts) => {
    const rootStore = await renderNotes([{title: 'Idea'}]);

    await selectRowAction(/^Idea/, 'Delete');
    await pressDialogButton(rootStore, choice);

    expect({
      listedCount: listItemTitles().length,
      storedCount: rootStore.libraryStore.listRecords('items').length,
    }).toEqual(expectedCounts);
  },
);

it("counts a folder's content in its delete confirmation", async () => {
  const {libraryStore, services} = await createTestStore();
  const [, {id: folderId}] = await addFolderPath(libraryStore, ['A', 'B']);
  await addNotes(libraryStore, [{folderId}, {folderId}]);
  await addOutline(libraryStore, {One: ['a', 'b']}, {folderId});
  await renderApp({services});

  await selectRowAction('A', 'Delete');

  expect(services.dialog.getOpenDialog().message).toContain(
    'It contains 1 folder, 2 notes, 1 book, 1 chapter, 2 pages.',
  );
});

it('reports a full disk in a toast', async () => {
  const {services} = await renderNotes([{title: 'Idea'}]);
  services.writeFaults.setDiskFull(true);

  await selectRowAction(/^Idea/, 'Pin');

  expect(services.toast.messages).toEqual(['Not enough storage']);
});

it('creates a folder in the current folder', async () => {
  const {rootStore, folders} = await renderInsideFolders(['A']);

  await selectMenuAction('Create', 'New folder');
  await waitForSheet();
  await typeText('Folder name', 'B');
  await pressButton('Create folder');
  await waitForSheetToClose();

  expect(
    rootStore.libraryStore.listChildren('folders', folders[0].id),
  ).toMatchObject([{name: 'B'}]);
});

it('creates one folder after a double tap', async () => {
  const {libraryStore} = await renderApp();
  await selectMenuAction('Create', 'New folder');
  await waitForSheet();
  await typeText('Folder name', 'A');
  const button = screen.getByRole('button', {name: 'Create folder'});

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await waitForSheetToClose();

  expect(libraryStore.liveFolders).toHaveLength(1);
});

it('explains an empty folder name beside the field', async () => {
  await renderApp();

  await selectMenuAction('Create', 'New folder');
  await waitForSheet();
  await pressButton('Create folder');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a name of 1 to 80 characters.',
  );
});

it('opens an ancestor from the path', async () => {
  const {rootStore, folders} = await renderInsideFolders([...'ABC']);

  await pressControl('link', 'A');

  expect(rootStore.libraryListStore.currentFolderId).toBe(folders[0].id);
});

it('opens the parent folder on Android back', async () => {
  const {rootStore, folders} = await renderInsideFolders(['A', 'B']);

  await pressAndroidBack();

  expect(rootStore.libraryListStore.currentFolderId).toBe(folders[0].id);
});

it('leaves Android back to the system in All items', async () => {
  await renderApp();

  expect(await pressAndroidBack()).toBe(false);
});
