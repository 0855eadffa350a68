import {InvalidBackupError} from '../../../src/formats/backup/backup_errors';
import {FileTooLargeError, StorageFullError} from '../../../src/utils/errors';
import {MEGABYTE} from '../../../src/utils/limits';
import {pickBackupFile, restoreBackupFile} from '../../support/backup_actions';
import {
  buildBackup,
  buildBook,
  buildChapter,
  buildFolder,
  buildMedia,
  buildNote,
  buildPage,
  GIF_BASE64,
} from '../../support/backup_builders';
import {createTestStore} from '../../support/create_test_store';
import {
  createStoreWithContents,
  listUnreferencedResources,
  readLibraryContents,
} from '../../support/library_contents';

const BACKUP = buildBackup({
  items: [buildNote('note'), buildBook('book')],
  media: [buildMedia('file', 'note')],
});

async function createRestoredStore(fields) {
  const rootStore = await createTestStore();
  await restoreBackupFile(rootStore, buildBackup(fields), 'replace');
  return rootStore;
}

async function restoreContents(fields) {
  return readLibraryContents(await createRestoredStore(fields));
}

describe('picking a file', () => {
  it('summarizes a valid backup', async () => {
    const rootStore = await createTestStore();

    await pickBackupFile(rootStore, BACKUP);

    expect(rootStore.backupStore.pickedBackup).toMatchObject({
      fileName: 'backup.json',
      createdAt: BACKUP.createdAt,
      counts: {folders: 0, notes: 1, books: 1, images: 0, attachments: 1},
    });
  });

  it('does nothing when the picker is cancelled', async () => {
    const {backupStore} = await createTestStore();

    await backupStore.pickBackup();

    expect(backupStore.pickedBackup).toBeNull();
  });

  it('removes its copy of an invalid file', async () => {
    const rootStore = await createTestStore();

    const pickPromise = pickBackupFile(rootStore, {name: 'other'});

    await expect(pickPromise).rejects.toThrow(InvalidBackupError);
    expect(await listUnreferencedResources(rootStore)).toEqual([]);
  });

  it('refuses a file above the size limit without copying it', async () => {
    const {backupStore, services} = await createTestStore();
    services.documentPicker.queueFiles([
      {fileName: 'large.json', text: '{}', sizeBytes: 2001 * MEGABYTE},
    ]);

    await expect(backupStore.pickBackup()).rejects.toThrow(FileTooLargeError);
    expect(services.writeFaults.writeCount).toBe(0);
  });

  it('refuses a file above the size limit whose size was not reported', async () => {
    const {backupStore, services} = await createTestStore();
    services.documentPicker.queueFiles([
      {fileName: 'large.json', text: '{}', sizeBytes: null},
    ]);
    services.fileSystem.getFileSize = async () => 2001 * MEGABYTE;

    await expect(backupStore.pickBackup()).rejects.toThrow(FileTooLargeError);
  });
});

describe('Replace all', () => {
  it('checks free space before the first write', async () => {
    const rootStore = await createTestStore();
    const {backupStore, services} = rootStore;
    await pickBackupFile(rootStore, BACKUP);
    const {writeCount} = services.writeFaults;
    services.fileSystem.getFreeBytes = async () => 1;

    const restorePromise = backupStore.restoreBackup({mode: 'replace'});

    await expect(restorePromise).rejects.toThrow(StorageFullError);
    expect(services.writeFaults.writeCount).toBe(writeCount);
  });

  it('removes the bodies and files of the old library', async () => {
    const rootStore = await createStoreWithContents(BACKUP);

    await restoreBackupFile(rootStore, buildBackup(), 'replace');

    expect(rootStore.libraryStore.listRecords('items')).toEqual([]);
    expect(await listUnreferencedResources(rootStore)).toEqual([]);
  });

  it('applies the settings, clamped', async () => {
    const {settingsStore} = await createRestoredStore({
      settings: {fontSize: 99, lineHeight: 0, theme: 'dark', showLines: 'yes'},
    });

    expect({...settingsStore}).toMatchObject({
      fontSize: 32,
      lineHeight: 1,
      theme: 'dark',
      showLines: false,
    });
  });

  it('keeps the name of an uncached font and uses the system font', async () => {
    const {fontStore, settingsStore} = await createRestoredStore({
      settings: {fontFamily: 'Uncached Serif'},
    });

    expect(settingsStore.fontFamily).toBe('Uncached Serif');
    expect(await fontStore.readActiveFaces()).toBeNull();
  });

  it('restarts the retention period of records in Trash', async () => {
    const rootStore = await createRestoredStore({
      items: [buildNote('note', {deletedAt: 5})],
    });

    await rootStore.runMaintenance();

    expect(rootStore.trashStore.entries).toMatchObject([
      {record: {id: 'note'}},
    ]);
  });
});

describe('untrusted content', () => {
  it('sanitizes bodies', async () => {
    const bodyHtml =
      '<script>run()</script><p onclick="run()"><strong>Kept</strong></p>';

    const {items} = await restoreContents({
      items: [buildNote('note', {bodyHtml})],
    });

    expect(items[0].bodyHtml).toBe('<p><b>Kept</b></p>');
  });

  it('takes no path from the file', async () => {
    const path = '../../outside';
    const {services} = await createRestoredStore({
      items: [buildNote('note')],
      media: [buildMedia(path, 'note', {localPath: path, fileName: path})],
    });

    expect(services.fileSystem.listFilePaths()).toEqual([
      expect.stringMatching(/^\/documents\/media\/[0-9a-f-]{36}$/),
    ]);
  });

  it('ignores storage fields in the file', async () => {
    const {libraryStore} = await createRestoredStore({
      items: [buildBook('book', {bodyId: 'other', localPath: 'media/other'})],
    });

    expect(libraryStore.getRecord('items', 'book')).toEqual(buildBook('book'));
  });

  it('restores an empty attachment', async () => {
    const {media} = await restoreContents({
      items: [buildNote('note')],
      media: [buildMedia('file', 'note', {dataBase64: ''})],
    });

    expect(media).toMatchObject([{sizeBytes: 0, dataBase64: ''}]);
  });

  it('stores an inline image as media', async () => {
    const bodyHtml = `<p><img src="data:image/gif;base64,${GIF_BASE64}"></p>`;

    const {items, media} = await restoreContents({
      items: [buildNote('note', {bodyHtml})],
    });

    expect(media).toMatchObject([
      {ownerId: 'note', kind: 'image', dataBase64: GIF_BASE64},
    ]);
    expect(items[0].bodyHtml).toContain(`<img src="media:${media[0].id}"`);
  });

  it('keeps records of different types that share an id', async () => {
    const {folders, items, chapters, pages, media} = await restoreContents({
      folders: [buildFolder('1')],
      items: [buildBook('1', {folderId: '1'}), buildNote('2')],
      chapters: [buildChapter('1', '1')],
      pages: [buildPage('1', '1')],
      media: [buildMedia('2', '1', {ownerType: 'page'})],
    });
    const book = items.find(item => item.kind === 'book');

    expect(items).toContainEqual(buildNote('2'));
    expect(book.folderId).toBe(folders[0].id);
    expect(chapters).toMatchObject([{bookId: book.id}]);
    expect(pages).toMatchObject([{chapterId: chapters[0].id}]);
    expect(media).toMatchObject([{ownerId: pages[0].id}]);
  });
});

describe('an oversized body', () => {
  const firstPart = `<p>${'a'.repeat(600000)}</p>`;
  const secondPart = `<p>${'b'.repeat(600000)}<img src="media:image" /></p>`;
  const fields = {
    items: [buildBook('book')],
    chapters: [buildChapter('chapter', 'book')],
    pages: [
      buildPage('Long', 'chapter', {bodyHtml: firstPart + secondPart}),
      buildPage('Next', 'chapter', {order: 1}),
    ],
    media: [buildMedia('image', 'Long', {ownerType: 'page', kind: 'image'})],
  };

  it('continues on the next page, with its images', async () => {
    const {libraryStore} = await createRestoredStore(fields);
    const pages = libraryStore.getPages('chapter');

    expect(pages.map(page => page.title)).toEqual(['Long', 'Long (2)', 'Next']);
    expect(
      await libraryStore.readBodies([pages[0].bodyId, pages[1].bodyId]),
    ).toEqual([firstPart, secondPart]);
    expect(libraryStore.getMedia(pages[1].id)).toMatchObject([{id: 'image'}]);
  });

  it('is not duplicated by a later merge of the same file', async () => {
    const rootStore = await createRestoredStore(fields);

    await restoreBackupFile(rootStore, buildBackup(fields), 'merge');

    expect(rootStore.libraryStore.getPages('chapter')).toHaveLength(3);
  });
});
