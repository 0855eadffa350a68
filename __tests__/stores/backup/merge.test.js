import range from 'lodash/range';
import {
  createBackupFile,
  restoreBackupFile,
} from '../../support/backup_actions';
import {
  buildBackup,
  buildBook,
  buildChapter,
  buildMedia,
  buildNote,
  buildPage,
  buildVersion,
} from '../../support/backup_builders';
import {createTestStore} from '../../support/create_test_store';
import {
  createStoreWithContents,
  readLibraryContents,
} from '../../support/library_contents';
import {mergeContents} from '../../support/merge_contents';

const withNote = (text, updatedAt, fields) => ({
  items: [
    buildNote('note', {bodyHtml: `<p>${text}</p>`, updatedAt, ...fields}),
  ],
});

describe('records', () => {
  it.each([
    ['a newer backup', 3, 'Backup', 'Local'],
    ['a tie', 2, 'Local', 'Backup'],
    ['an older backup', 1, 'Local', 'Backup'],
  ])(
    'keeps the loser of %s as a version',
    async (name, time, winner, loser) => {
      const merged = await mergeContents(
        withNote('Local', 2),
        withNote('Backup', time),
      );

      expect(merged).toMatchObject({
        items: [{bodyHtml: `<p>${winner}</p>`}],
        versions: [{bodyHtml: `<p>${loser}</p>`, reason: 'merge'}],
      });
    },
  );

  it('counts what was added and updated', async () => {
    const {counts} = await mergeContents(
      {items: [buildNote('same'), buildNote('stale'), buildNote('local')]},
      {
        items: [
          buildNote('same'),
          buildNote('stale', {updatedAt: 2}),
          buildNote('new'),
        ],
      },
    );

    expect(counts).toMatchObject({added: 1, updated: 1, repaired: 0});
  });

  it('keeps the local settings', async () => {
    const {rootStore} = await mergeContents({}, {settings: {theme: 'dark'}});

    expect(rootStore.settingsStore.theme).toBe('system');
  });

  it('keeps a local pin when the newer record has no such field', async () => {
    const {items} = await mergeContents(
      withNote('Local', 1, {isPinned: true}),
      withNote('Backup', 2),
    );

    expect(items).toMatchObject([{updatedAt: 2, isPinned: true}]);
  });

  it('does not let pinning make stale text win', async () => {
    const staleStore = await createStoreWithContents(withNote('Stale', 1));
    await staleStore.libraryStore.setItemPinned('note', true);
    const rootStore = await createStoreWithContents(withNote('Edited', 2));

    const backup = await createBackupFile(staleStore);
    await restoreBackupFile(rootStore, backup, 'merge');

    const {items} = await readLibraryContents(rootStore);
    expect(items[0].bodyHtml).toBe('<p>Edited</p>');
  });

  it.each([
    ['its own newer time', {updatedAt: 6}, 1, 'Backup'],
    ['its own older time', {updatedAt: 4}, 9, 'Local'],
    ['the time of a newer book', {}, 6, 'Backup'],
    ['the time of an older book', {}, 4, 'Local'],
  ])('compares a chapter by %s', async (name, fields, bookTime, title) => {
    const {chapters} = await mergeContents(
      {
        items: [buildBook('book', {updatedAt: 5})],
        chapters: [buildChapter('one', 'book', {title: 'Local', updatedAt: 5})],
      },
      {
        items: [buildBook('book', {updatedAt: bookTime})],
        chapters: [buildChapter('one', 'book', {title: 'Backup', ...fields})],
      },
    );

    expect(chapters).toMatchObject([{title}]);
  });

  it('renumbers pages without changing updatedAt', async () => {
    const withPage = id => ({
      items: [buildBook('book')],
      chapters: [buildChapter('chapter', 'book')],
      pages: [buildPage(id, 'chapter')],
    });

    const {pages} = await mergeContents(withPage('local'), withPage('other'));

    expect(pages).toMatchObject([
      {id: 'local', order: 0, updatedAt: 1},
      {id: 'other', order: 1, updatedAt: 1},
    ]);
  });
});

describe('versions', () => {
  const buildVersions = (prefix, count) =>
    range(count).map(index =>
      buildVersion(prefix + index, 'note', {createdAt: index}),
    );

  it('adds none for equal bodies', async () => {
    const {versions} = await mergeContents(
      withNote('Same', 1),
      withNote('Same', 2),
    );

    expect(versions).toEqual([]);
  });

  it('adds none when the history already holds the losing body', async () => {
    const {versions} = await mergeContents(
      {...withNote('New', 2), versions: [buildVersion('Old', 'note')]},
      withNote('Old', 1),
    );

    expect(versions).toMatchObject([{id: 'Old'}]);
  });

  it('keeps the losing body when the history is full', async () => {
    const {versions} = await mergeContents(
      {...withNote('Local', 99), versions: buildVersions('local', 30)},
      withNote('Backup', 1),
    );

    expect(versions).toHaveLength(30);
    expect(versions.map(({bodyHtml}) => bodyHtml)).toContain('<p>Backup</p>');
  });

  it('evicts no local version for those of the backup', async () => {
    const localVersions = buildVersions('local', 29);

    const {versions} = await mergeContents(
      {...withNote('Same', 1), versions: localVersions},
      {...withNote('Same', 1), versions: buildVersions('backup', 5)},
    );

    expect(versions.map(({id}) => id)).toEqual(
      ['backup4', ...localVersions.map(({id}) => id)].sort(),
    );
  });
});

describe('media', () => {
  const withImage = (id, updatedAt, width) => ({
    ...withNote(`<img src="media:${id}" width="${width}" />`, updatedAt),
    media: [buildMedia(id, 'note', {kind: 'image', width})],
  });

  it.each([
    [3, 200],
    [1, 100],
  ])('follows an owner with updatedAt %i', async (updatedAt, width) => {
    const {media} = await mergeContents(
      withImage('image', 2, 100),
      withImage('image', updatedAt, 200),
    );

    expect(media).toMatchObject([{width}]);
  });

  it('keeps the images of a losing body through garbage collection', async () => {
    const {rootStore} = await mergeContents(
      withImage('new', 2, 100),
      withImage('old', 1, 100),
    );

    const restartedStore = await createTestStore(rootStore.services);
    await restartedStore.runMaintenance();

    const {media} = await readLibraryContents(restartedStore);
    expect(media).toMatchObject([{id: 'new'}, {id: 'old'}]);
  });
});

describe('local damage', () => {
  it('replaces a missing file', async () => {
    const contents = {...withNote('Text', 1), media: [buildMedia('a', 'note')]};
    const rootStore = await createStoreWithContents(contents);
    await rootStore.services.fileSystem.removePath('/documents/media');

    await restoreBackupFile(rootStore, buildBackup(contents), 'merge');

    const {media} = await readLibraryContents(rootStore);
    expect(media).toMatchObject([{dataBase64: 'ZGF0YQ=='}]);
  });

  it('prefers an older body to an unreadable one, which stays as a version', async () => {
    const rootStore = await createStoreWithContents(withNote('Local', 2));
    const {libraryStore, services} = rootStore;
    const {bodyId} = libraryStore.getRecord('items', 'note');
    await services.keyValueStore.removeMany([`bodies/${bodyId}`]);

    const backup = buildBackup(withNote('Backup', 1));
    await restoreBackupFile(rootStore, backup, 'merge');

    const note = libraryStore.getRecord('items', 'note');
    expect(await libraryStore.readBody(note.bodyId)).toBe('<p>Backup</p>');
    expect(libraryStore.getVersions('note')).toMatchObject([{bodyId}]);
  });
});
