import range from 'lodash/range';
import {restoreBackupFile} from '../../support/backup_actions';
import {
  buildBackup,
  buildBook,
  buildChapter,
  buildFolder,
  buildMedia,
  buildNote,
  buildPage,
} from '../../support/backup_builders';
import {mergeContents} from '../../support/merge_contents';

it('breaks a cycle that two opposite moves create', async () => {
  const {rootStore, counts} = await mergeContents(
    {
      folders: [
        buildFolder('a'),
        buildFolder('b', {parentId: 'a', updatedAt: 2}),
      ],
    },
    {
      folders: [
        buildFolder('a', {parentId: 'b', updatedAt: 2}),
        buildFolder('b'),
      ],
    },
  );

  expect(rootStore.libraryStore.liveFolders).toHaveLength(2);
  expect(counts.repaired).toBe(1);
});

it('moves folders below the eighth level up to it', async () => {
  const folders = range(1, 11).map(level =>
    buildFolder(`level${level}`, {
      parentId: level === 1 ? null : `level${level - 1}`,
    }),
  );

  const merged = await mergeContents({}, {folders});

  expect(
    merged.folders.filter(({parentId}) => parentId === 'level7'),
  ).toMatchObject([{id: 'level10'}, {id: 'level8'}, {id: 'level9'}]);
});

it('moves a folder and a note without a parent to the top level', async () => {
  const merged = await mergeContents(
    {},
    {
      folders: [buildFolder('folder', {parentId: 'missing'})],
      items: [buildNote('note', {folderId: 'missing'})],
    },
  );

  expect(merged).toMatchObject({
    folders: [{parentId: null}],
    items: [{folderId: null}],
    counts: {repaired: 2},
  });
});

it('uses a parent that only the local library has', async () => {
  const merged = await mergeContents(
    {items: [buildBook('book')]},
    {chapters: [buildChapter('chapter', 'book')]},
  );

  expect(merged).toMatchObject({
    items: [{title: 'book'}],
    chapters: [{bookId: 'book'}],
    counts: {repaired: 0},
  });
});

it('puts a page without a chapter into a recovered book', async () => {
  const {items, chapters, pages} = await mergeContents(
    {},
    {pages: [buildPage('page', 'missing')]},
  );

  expect(items).toMatchObject([{kind: 'book', title: 'Recovered'}]);
  expect(chapters).toMatchObject([{id: 'missing', bookId: items[0].id}]);
  expect(pages).toMatchObject([buildPage('page', 'missing')]);
});

it('attaches an image without an owner to a recovered note', async () => {
  const merged = await mergeContents(
    {},
    {media: [buildMedia('image', 'missing', {kind: 'image'})]},
  );

  expect(merged).toMatchObject({
    items: [{id: 'missing', kind: 'note', title: 'Recovered'}],
    media: [{ownerId: 'missing', kind: 'attachment'}],
  });
});

it('gives an image without an owner to the note that shows it', async () => {
  const bodyHtml = '<p><img src="media:image" /></p>';

  const merged = await mergeContents(
    {},
    {
      items: [buildNote('note', {bodyHtml})],
      media: [buildMedia('image', 'missing', {kind: 'image'})],
    },
  );

  expect(merged).toMatchObject({
    items: [{id: 'note'}],
    media: [{ownerId: 'note', kind: 'image'}],
  });
});

it('replaces a recovered record with the real one from a later merge', async () => {
  const {rootStore} = await mergeContents(
    {},
    {chapters: [buildChapter('chapter', 'book')]},
  );

  const backup = buildBackup({items: [buildBook('book')]});
  await restoreBackupFile(rootStore, backup, 'merge');

  expect(rootStore.libraryStore.liveItems).toEqual([buildBook('book')]);
});

it('keeps both a local book and a newer note with the same id', async () => {
  const {items} = await mergeContents(
    {items: [buildBook('same')]},
    {items: [buildNote('same', {updatedAt: 2})]},
  );

  expect(items).toMatchObject([
    {kind: 'note', bodyHtml: '<p>Text</p>'},
    buildBook('same'),
  ]);
});
