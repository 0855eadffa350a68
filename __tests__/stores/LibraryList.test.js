import {createTestStore} from '../support/create_test_store';
import {addFolderPath, addNotes} from '../support/library_builders';

const listRowNames = ({libraryListStore}) =>
  libraryListStore.rows.map(row => row.name ?? row.title);

async function createStoreWithNotes(noteInputs) {
  const rootStore = await createTestStore();
  await addNotes(rootStore.libraryStore, noteInputs);
  return rootStore;
}

it('lists the latest update first', async () => {
  const rootStore = await createStoreWithNotes([
    {title: 'Old', updatedAt: 1},
    {title: 'New', updatedAt: 2},
  ]);

  expect(listRowNames(rootStore)).toEqual(['New', 'Old']);
});

it('moves an edited note to the top', async () => {
  const rootStore = await createStoreWithNotes([
    {title: 'Old', updatedAt: 1},
    {title: 'New', updatedAt: 2},
  ]);

  await rootStore.libraryStore.renameItem(
    rootStore.libraryListStore.rows[1].id,
    'Edited',
  );

  expect(listRowNames(rootStore)).toEqual(['Edited', 'New']);
});

it('lists folders, then pinned items, then the others', async () => {
  const rootStore = await createStoreWithNotes([
    {title: 'Pinned', updatedAt: 1, isPinned: true},
    {title: 'Other', updatedAt: 2},
  ]);
  await rootStore.libraryStore.createFolder({name: 'Folder'});

  expect(listRowNames(rootStore)).toEqual(['Folder', 'Pinned', 'Other']);
});

it.each([
  ['en', ['apple', 'Banana', 'Part 2', 'Part 10', '']],
  ['de', ['Äpfel', 'Birnen', 'Zitronen']],
  ['es', ['nube', 'ñandú', 'oso']],
])('sorts titles by the rules of language %s', async (language, titles) => {
  const rootStore = await createStoreWithNotes(
    titles.map((title, updatedAt) => ({title, updatedAt})),
  );

  await rootStore.settingsStore.updateSettings({sortOrder: 'title', language});

  expect(listRowNames(rootStore)).toEqual(titles);
});

describe('with a note in folder B inside folder A', () => {
  async function createNestedLibrary() {
    const rootStore = await createStoreWithNotes([
      {title: 'Outside', updatedAt: 1},
    ]);
    const [parent, child] = await addFolderPath(rootStore.libraryStore, [
      'A',
      'B',
    ]);
    await rootStore.libraryStore.createNote({
      title: 'Inside',
      folderId: child.id,
    });
    return {rootStore, parent, child};
  }

  it('lists the note in All items', async () => {
    const {rootStore} = await createNestedLibrary();

    expect(listRowNames(rootStore)).toEqual(['A', 'Inside', 'Outside']);
  });

  it('lists only B in A', async () => {
    const {rootStore, parent} = await createNestedLibrary();

    rootStore.libraryListStore.openFolder(parent.id);

    expect(listRowNames(rootStore)).toEqual(['B']);
  });

  it('omits the note once A is trashed', async () => {
    const {rootStore, parent} = await createNestedLibrary();

    await rootStore.trashStore.moveToTrash('folders', parent.id);

    expect(listRowNames(rootStore)).toEqual(['Outside']);
  });

  it('opens A when the open folder B is deleted', async () => {
    const {rootStore, parent, child} = await createNestedLibrary();
    rootStore.libraryListStore.openFolder(child.id);

    await rootStore.trashStore.deleteNow('folders', child.id);

    expect(rootStore.libraryListStore.currentFolderId).toBe(parent.id);
  });
});
