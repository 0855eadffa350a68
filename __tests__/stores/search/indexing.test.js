import times from 'lodash/times';
import {reaction} from 'mobx';
import {
  createBackupFile,
  restoreBackupFile,
} from '../../support/backup_actions';
import {createTestStore} from '../../support/create_test_store';
import {addOutline, replaceNoteBody} from '../../support/library_builders';
import {createSearchLibrary, searchTitles} from '../../support/search_helpers';

/** Returns a library in which the notes "Mill" and "Other" are indexed. */
async function createIndexedLibrary() {
  const {rootStore, notes} = await createSearchLibrary([
    {title: 'Mill', bodyHtml: '<p>water wheel</p>'},
    {title: 'Other', bodyHtml: '<p>water</p>'},
  ]);
  await rootStore.searchStore.prepareIndex();
  return {rootStore, note: notes[0]};
}

/** Returns a function that lists the keys of the bodies read since this call. */
function spyOnBodyReads({services}) {
  const getMany = jest.spyOn(services.keyValueStore, 'getMany');
  return () =>
    getMany.mock.calls.flat(2).filter(key => key.startsWith('bodies/'));
}

describe('reading bodies', () => {
  it('reads none at startup', async () => {
    const {rootStore} = await createIndexedLibrary();
    const listReadKeys = spyOnBodyReads(rootStore);

    const restartedStore = await createTestStore(rootStore.services);
    await restartedStore.runMaintenance();

    expect(listReadKeys()).toEqual([]);
  });

  it('reads only the edited body on an update', async () => {
    const {rootStore, note} = await createIndexedLibrary();
    const {libraryStore, searchStore} = rootStore;
    const listReadKeys = spyOnBodyReads(rootStore);
    const {bodyId} = await replaceNoteBody(libraryStore, note.id, '<p>new</p>');

    await searchStore.prepareIndex();

    expect(listReadKeys()).toEqual([`bodies/${bodyId}`]);
  });

  it('reads a large library in batches', async () => {
    const noteInputs = times(450, () => ({bodyHtml: '<p>text</p>'}));
    const {rootStore} = await createSearchLibrary(noteInputs);
    const getMany = jest.spyOn(rootStore.services.keyValueStore, 'getMany');

    await rootStore.searchStore.prepareIndex();

    expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([
      200, 200, 50,
    ]);
  });

  it('shows title matches at once and adds body matches as they are read', async () => {
    const {rootStore} = await createSearchLibrary([
      {title: 'Mill'},
      {bodyHtml: '<p>mill</p>'},
    ]);
    const {searchStore} = rootStore;
    const resultCounts = [];
    const stopObserving = reaction(
      () => searchStore.results.length,
      resultCount => resultCounts.push(resultCount),
    );

    await searchTitles(rootStore, 'mill');
    stopObserving();

    expect(resultCounts).toEqual([1, 2]);
  });
});

describe('an unreadable body', () => {
  async function createDamagedLibrary() {
    const {rootStore, note} = await createIndexedLibrary();
    const {services} = rootStore;
    const bodyKey = `bodies/${note.bodyId}`;
    await services.keyValueStore.removeMany([bodyKey]);
    return {rootStore: await createTestStore(services), note, bodyKey};
  }

  it('does not hide the other bodies of its batch', async () => {
    const {rootStore} = await createDamagedLibrary();

    expect(await searchTitles(rootStore, 'water')).toEqual(['Other']);
  });

  it('is reported', async () => {
    const {rootStore, note} = await createDamagedLibrary();

    await rootStore.searchStore.prepareIndex();

    expect(rootStore.searchStore.unreadableRecords).toEqual([note]);
  });

  it('is read again on the next update', async () => {
    const {rootStore, bodyKey} = await createDamagedLibrary();
    await rootStore.searchStore.prepareIndex();

    await rootStore.services.keyValueStore.setMany({[bodyKey]: '<p>wheel</p>'});

    expect(await searchTitles(rootStore, 'wheel')).toEqual(['Mill']);
  });
});

describe('following changes', () => {
  it('finds the text that an edit adds', async () => {
    const {rootStore, note} = await createIndexedLibrary();

    await replaceNoteBody(rootStore.libraryStore, note.id, '<p>stone</p>');

    expect(await searchTitles(rootStore, 'stone')).toEqual(['Mill']);
  });

  it.each(['<p>stone</p>', ''])(
    'drops the old text when the body becomes %j',
    async bodyHtml => {
      const {rootStore, note} = await createIndexedLibrary();

      await replaceNoteBody(rootStore.libraryStore, note.id, bodyHtml);

      expect(await searchTitles(rootStore, 'wheel')).toEqual([]);
    },
  );

  it('finds a new title', async () => {
    const {rootStore, note} = await createIndexedLibrary();

    await rootStore.libraryStore.renameItem(note.id, 'Granary');

    expect(await searchTitles(rootStore, 'granary')).toEqual(['Granary']);
  });

  it.each(['moveToTrash', 'deleteNow'])(
    'drops a note after %s',
    async actionName => {
      const {rootStore, note} = await createIndexedLibrary();

      await rootStore.trashStore[actionName]('items', note.id);

      expect(await searchTitles(rootStore, 'water')).toEqual(['Other']);
    },
  );

  it.each([
    ['folders', 'folder'],
    ['items', 'book'],
    ['chapters', 'One'],
    ['pages', 'Storm'],
  ])(
    'drops a page that is in Trash through %s',
    async (collectionName, key) => {
      const {rootStore} = await createIndexedLibrary();
      const {libraryStore, searchStore, trashStore} = rootStore;
      const folder = await libraryStore.createFolder({name: 'Drafts'});
      const outline = await addOutline(
        libraryStore,
        {One: ['Storm']},
        {folderId: folder.id},
      );
      await searchStore.prepareIndex();

      await trashStore.moveToTrash(
        collectionName,
        {folder, ...outline}[key].id,
      );

      expect(await searchTitles(rootStore, 'storm')).toEqual([]);
    },
  );

  it('finds a note that returns from Trash', async () => {
    const {rootStore, note} = await createIndexedLibrary();
    await rootStore.trashStore.moveToTrash('items', note.id);
    await rootStore.searchStore.prepareIndex();

    await rootStore.trashStore.restoreRecord('items', note.id);

    expect(await searchTitles(rootStore, 'wheel')).toEqual(['Mill']);
  });

  it.each([
    ['replace', ['Restored']],
    ['merge', ['Restored', 'Mill']],
  ])('follows a restore in %s mode', async (mode, expectedTitles) => {
    const source = await createSearchLibrary([
      {title: 'Restored', bodyHtml: '<p>wheel</p>', updatedAt: 10},
    ]);
    const backup = await createBackupFile(source.rootStore);
    const {rootStore} = await createIndexedLibrary();

    await restoreBackupFile(rootStore, backup, mode);

    expect(await searchTitles(rootStore, 'wheel')).toEqual(expectedTitles);
  });
});
