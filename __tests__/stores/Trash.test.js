import {COLLECTION_NAMES} from '../../src/storage/collections';
import {createTestStore} from '../support/create_test_store';
import {
  addFolderPath,
  addMedia,
  addOutline,
  addVersion,
} from '../support/library_builders';
import {listStoredResourceIds} from '../support/stored_state';

const DAY_MS = 24 * 60 * 60 * 1000;

afterEach(() => jest.restoreAllMocks());

const describeOrder = records =>
  records.map(({order, title}) => `${order}:${title}`);

function advanceDays(dayCount) {
  const time = Date.now() + dayCount * DAY_MS;
  jest.spyOn(Date, 'now').mockReturnValue(time);
}

describe('a folder with a subfolder, a book, an image and a version', () => {
  async function createFilledFolder() {
    const rootStore = await createTestStore();
    const {libraryStore, services} = rootStore;
    const [folder, subfolder] = await addFolderPath(libraryStore, ['A', 'B']);
    const {first} = await addOutline(
      libraryStore,
      {One: ['first', 'second']},
      {folderId: subfolder.id},
    );
    const owner = {ownerType: 'page', ownerId: first.id};
    await addMedia(libraryStore, services, {...owner, id: 'image'});
    await addVersion(libraryStore, {
      ...owner,
      bodyHtml: '<p><img src="media:image" /></p>',
    });
    return {rootStore, trashStore: rootStore.trashStore, folder};
  }

  async function listStoredIds({libraryStore, services}) {
    const records = COLLECTION_NAMES.flatMap(libraryStore.listRecords);
    return [
      ...records.map(({id}) => id).sort(),
      ...(await listStoredResourceIds(services)),
    ];
  }

  it('has its content counted by kind', async () => {
    const {trashStore, folder} = await createFilledFolder();

    expect(trashStore.countContent('folders', folder.id)).toEqual({
      folder: 1,
      book: 1,
      chapter: 1,
      page: 2,
    });
  });

  it('is one entry in Trash', async () => {
    const {trashStore, folder} = await createFilledFolder();

    await trashStore.moveToTrash('folders', folder.id);

    expect(trashStore.entries).toMatchObject([{record: {name: 'A'}}]);
  });

  it('restores whole after a restart on day 29', async () => {
    const {rootStore, trashStore, folder} = await createFilledFolder();
    const expectedIds = await listStoredIds(rootStore);
    await trashStore.moveToTrash('folders', folder.id);
    advanceDays(29);
    const restartedStore = await createTestStore(rootStore.services);
    await restartedStore.runMaintenance();

    await restartedStore.trashStore.restoreRecord('folders', folder.id);

    expect(restartedStore.libraryStore.liveItems).toHaveLength(1);
    expect(await listStoredIds(restartedStore)).toEqual(expectedIds);
  });

  it('leaves nothing after deleteNow', async () => {
    const {rootStore, trashStore, folder} = await createFilledFolder();

    await trashStore.deleteNow('folders', folder.id);

    expect(await listStoredIds(rootStore)).toEqual([]);
  });

  it('is deleted in one transaction', async () => {
    const {rootStore, trashStore, folder} = await createFilledFolder();
    const setMany = jest.spyOn(rootStore.services.keyValueStore, 'setMany');

    await trashStore.deleteNow('folders', folder.id);

    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it('leaves nothing after emptyTrash', async () => {
    const {rootStore, trashStore, folder} = await createFilledFolder();
    await trashStore.moveToTrash('folders', folder.id);

    await trashStore.emptyTrash();

    expect(await listStoredIds(rootStore)).toEqual([]);
  });

  it('leaves nothing after 30 days in Trash', async () => {
    const {rootStore, trashStore, folder} = await createFilledFolder();
    await trashStore.moveToTrash('folders', folder.id);
    advanceDays(30);

    await rootStore.runMaintenance();

    expect(await listStoredIds(rootStore)).toEqual([]);
  });
});

describe('a trashed note', () => {
  it.each(['moveToTrash', 'deleteNow'])(
    'is restored to its grandparent after %s of its folder',
    async actionName => {
      const {libraryStore, trashStore} = await createTestStore();
      const [grandparent, parent] = await addFolderPath(libraryStore, [
        'A',
        'B',
      ]);
      const note = await libraryStore.createNote({folderId: parent.id});
      await trashStore.moveToTrash('items', note.id);
      await trashStore[actionName]('folders', parent.id);

      await trashStore.restoreRecord('items', note.id);

      expect(libraryStore.liveItems).toEqual([
        {...note, folderId: grandparent.id},
      ]);
    },
  );
});

it('restores a folder higher up when its parent has moved too deep', async () => {
  const {libraryStore, trashStore} = await createTestStore();
  const levels = await addFolderPath(libraryStore, [...'123456']);
  const [parent, folder, child] = await addFolderPath(libraryStore, [...'ABC']);
  await trashStore.moveToTrash('folders', folder.id);
  await libraryStore.moveFolder(parent.id, levels.at(-1).id);

  await trashStore.restoreRecord('folders', folder.id);

  expect(libraryStore.getFolderPath(child.id).map(({name}) => name)).toEqual([
    ...'123456BC',
  ]);
});

describe('chapters and pages', () => {
  async function createBook(
    outline = {One: ['a'], Two: ['b', 'c'], Three: []},
  ) {
    const {libraryStore, trashStore} = await createTestStore();
    const records = await addOutline(libraryStore, outline, {updatedAt: 1});
    return {libraryStore, trashStore, records};
  }

  it.each(['moveToTrash', 'deleteNow'])(
    '%s closes the gap in order',
    async actionName => {
      const {libraryStore, trashStore, records} = await createBook();

      await trashStore[actionName]('chapters', records.Two.id);

      expect(describeOrder(libraryStore.getChapters(records.book.id))).toEqual([
        '0:One',
        '1:Three',
      ]);
    },
  );

  it("advances the book's updatedAt when a page is trashed", async () => {
    const {libraryStore, trashStore, records} = await createBook();

    await trashStore.moveToTrash('pages', records.a.id);

    expect(libraryStore.liveItems[0].updatedAt).toBeGreaterThan(1);
  });

  it('restores a chapter at its former index', async () => {
    const {libraryStore, trashStore, records} = await createBook();
    await trashStore.moveToTrash('chapters', records.Two.id);

    await trashStore.restoreRecord('chapters', records.Two.id);

    expect(describeOrder(libraryStore.getChapters(records.book.id))).toEqual([
      '0:One',
      '1:Two',
      '2:Three',
    ]);
  });

  it.each(['moveToTrash', 'deleteNow'])(
    'restores a page to the previous chapter after %s of its own',
    async actionName => {
      const {libraryStore, trashStore, records} = await createBook();
      await trashStore.moveToTrash('pages', records.c.id);
      await trashStore[actionName]('chapters', records.Two.id);

      await trashStore.restoreRecord('pages', records.c.id);

      expect(describeOrder(libraryStore.getPages(records.One.id))).toEqual([
        '0:a',
        '1:c',
      ]);
    },
  );

  it('restores a page to a new chapter when the book has none', async () => {
    const {libraryStore, trashStore, records} = await createBook({One: ['a']});
    await trashStore.moveToTrash('pages', records.a.id);
    await trashStore.deleteNow('chapters', records.One.id);

    await trashStore.restoreRecord('pages', records.a.id);

    expect(libraryStore.isLive('pages', records.a.id)).toBe(true);
  });

  it('restores a trashed book with its page', async () => {
    const {trashStore, records} = await createBook();
    await trashStore.moveToTrash('pages', records.a.id);
    await trashStore.moveToTrash('items', records.book.id);

    await trashStore.restoreRecord('pages', records.a.id);

    expect(trashStore.entries).toEqual([]);
  });

  it('deletes trashed pages with their book', async () => {
    const {libraryStore, trashStore, records} = await createBook();
    await trashStore.moveToTrash('pages', records.b.id);
    await trashStore.moveToTrash('chapters', records.Two.id);

    await trashStore.deleteNow('items', records.book.id);

    expect(libraryStore.listRecords('pages')).toEqual([]);
  });
});
