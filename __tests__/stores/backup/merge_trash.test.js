import {getRemainingDays} from '../../../src/stores/Trash';
import {
  buildBook,
  buildChapter,
  buildFolder,
  buildMedia,
  buildNote,
  buildPage,
  buildVersion,
} from '../../support/backup_builders';
import {mergeContents} from '../../support/merge_contents';

const NEWER_AND_DELETED = {updatedAt: 2, deletedAt: 3};

describe('the retention period', () => {
  it('restarts for a record that arrives in Trash', async () => {
    const {items, counts} = await mergeContents(
      {items: [buildNote('note')]},
      {items: [buildNote('note', NEWER_AND_DELETED)]},
    );

    expect(getRemainingDays(items[0])).toBe(30);
    expect(counts.trashed).toBe(1);
  });

  it('restarts for a deleted folder that receives a note', async () => {
    const {folders} = await mergeContents(
      {folders: [buildFolder('folder', {deletedAt: 3})]},
      {
        folders: [buildFolder('folder')],
        items: [buildNote('note', {folderId: 'folder'})],
      },
    );

    expect(getRemainingDays(folders[0])).toBe(30);
  });

  it('continues for a record that was already in Trash', async () => {
    const contents = {items: [buildNote('note', {deletedAt: 3})]};

    const {items} = await mergeContents(contents, contents);

    expect(items[0].deletedAt).toBe(3);
  });
});

describe('content that exists only locally', () => {
  const deletedNote = {items: [buildNote('note', NEWER_AND_DELETED)]};

  async function isLiveAfterMerge(collectionName, id, local, incoming) {
    const {rootStore} = await mergeContents(local, incoming);
    return rootStore.libraryStore.isLive(collectionName, id);
  }

  it('keeps the folder of a new note out of Trash', async () => {
    const local = {
      folders: [buildFolder('folder')],
      items: [buildNote('note', {folderId: 'folder'})],
    };
    const incoming = {folders: [buildFolder('folder', NEWER_AND_DELETED)]};

    expect(await isLiveAfterMerge('items', 'note', local, incoming)).toBe(true);
  });

  it('keeps the book of a new page out of Trash', async () => {
    const chapters = [buildChapter('chapter', 'book')];
    const pages = [buildPage('page', 'chapter')];
    const local = {items: [buildBook('book')], chapters, pages};
    const incoming = {items: [buildBook('book', NEWER_AND_DELETED)], chapters};

    expect(await isLiveAfterMerge('pages', 'page', local, incoming)).toBe(true);
  });

  it('keeps a note with local text out of Trash', async () => {
    const local = {items: [buildNote('note', {bodyHtml: '<p>Local</p>'})]};

    expect(await isLiveAfterMerge('items', 'note', local, deletedNote)).toBe(
      true,
    );
  });

  it('keeps a note with a local attachment out of Trash', async () => {
    const local = {
      items: [buildNote('note')],
      media: [buildMedia('a', 'note')],
    };

    expect(await isLiveAfterMerge('items', 'note', local, deletedNote)).toBe(
      true,
    );
  });

  it('does not include text that the backup holds as a version', async () => {
    const local = {items: [buildNote('note', {bodyHtml: '<p>Old</p>'})]};
    const incoming = {...deletedNote, versions: [buildVersion('Old', 'note')]};

    expect(await isLiveAfterMerge('items', 'note', local, incoming)).toBe(
      false,
    );
  });

  it('stays in Trash if it was there before', async () => {
    expect(await isLiveAfterMerge('items', 'note', deletedNote, {})).toBe(
      false,
    );
  });
});
