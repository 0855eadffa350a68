import {BackupTooLargeError} from '../../../src/formats/backup/backup_errors';
import {encodeBase64} from '../../../src/utils/bytes';
import {CancelledError, StorageFullError} from '../../../src/utils/errors';
import {MEGABYTE} from '../../../src/utils/limits';
import {
  createBackupFile,
  parseBackupFile,
  pickBackupFile,
} from '../../support/backup_actions';
import {
  buildBook,
  buildChapter,
  buildFolder,
  buildMedia,
  buildNote,
  buildPage,
  buildVersion,
} from '../../support/backup_builders';
import {createStoreWithContents} from '../../support/library_contents';

const CONTENTS = {
  items: [buildNote('note')],
  media: [buildMedia('first', 'note'), buildMedia('second', 'note')],
};

/** Returns the result of createBackup, with the parsed file as `file`. */
async function createBackup({backupStore, services}, scope) {
  const backup = await backupStore.createBackup({scope});
  const bytes = services.fileSystem.readBytes(backup.path);
  return {...backup, file: parseBackupFile(bytes)};
}

function getMediaPath({libraryStore}, id) {
  const {localPath} = libraryStore.getRecord('media', id);
  return libraryStore.resolvePath(localPath);
}

function listTemporaryFiles({services: {fileSystem}}) {
  return fileSystem.listFilePaths(fileSystem.temporaryDirectory);
}

it('writes the documented fields and no storage fields', async () => {
  const contents = {
    folders: [buildFolder('folder', {deletedAt: null})],
    items: [buildBook('book', {isPinned: true, wordGoal: 500})],
    chapters: [buildChapter('chapter', 'book', {updatedAt: 1, deletedAt: 9})],
    pages: [buildPage('page', 'chapter', {deletedAt: null})],
    media: [buildMedia('file', 'page', {ownerType: 'page'})],
    versions: [buildVersion('old', 'page', {ownerType: 'page'})],
  };
  const rootStore = await createStoreWithContents(contents);

  const {file, createdAt} = await createBackup(rootStore);

  expect(file).toStrictEqual({
    format: 'notebook-backup',
    version: 1,
    createdAt,
    ...contents,
    media: [{...contents.media[0], localPath: expect.any(String)}],
    omittedMediaCount: 0,
    settings: {
      fontFamily: 'System',
      fontSize: 18,
      lineHeight: 1.5,
      showLines: false,
      theme: 'system',
      language: 'en',
      sidebarCollapsed: false,
      sortOrder: 'updated',
    },
  });
});

it('can be restored with a file name of any length', async () => {
  const fileName = 'a'.repeat(2000);
  const rootStore = await createStoreWithContents({
    items: [buildNote('note')],
    media: [buildMedia('file', 'note', {fileName})],
  });

  await pickBackupFile(rootStore, await createBackupFile(rootStore));

  expect(rootStore.backupStore.pickedBackup.counts.attachments).toBe(1);
});

it('holds the library as it was when the backup began', async () => {
  const rootStore = await createStoreWithContents(CONTENTS);
  jest
    .spyOn(rootStore.services.fileSystem, 'getFreeBytes')
    .mockImplementation(async () => {
      await rootStore.trashStore.deleteNow('items', 'note');
      return Infinity;
    });

  const {file} = await createBackup(rootStore);

  expect(file.items).toEqual(CONTENTS.items);
  expect(file.media).toHaveLength(2);
});

describe('the time of the last backup', () => {
  it('is recorded when the file is shared', async () => {
    const {backupStore, settingsStore} = await createStoreWithContents({});
    const backup = await backupStore.createBackup();

    await backupStore.shareBackup(backup);

    expect(settingsStore.lastBackupAt).toBe(backup.createdAt);
  });

  it('is not recorded when the share sheet is dismissed', async () => {
    const {backupStore, settingsStore, services} =
      await createStoreWithContents({});
    services.shareSheet.setDismissed(true);

    await backupStore.shareBackup(await backupStore.createBackup());

    expect(settingsStore.lastBackupAt).toBeNull();
  });
});

describe('unreadable data', () => {
  it('reports a missing file by name and keeps the others', async () => {
    const rootStore = await createStoreWithContents(CONTENTS);
    const {fileSystem} = rootStore.services;
    await fileSystem.removePath(getMediaPath(rootStore, 'first'));

    expect(await createBackup(rootStore)).toMatchObject({
      unreadableFileNames: ['first.txt'],
      file: {media: [{id: 'second'}], omittedMediaCount: 1},
    });
  });

  it('leaves out the whole of a file that fails halfway', async () => {
    const dataBase64 = encodeBase64(new Uint8Array(MEGABYTE));
    const rootStore = await createStoreWithContents({
      ...CONTENTS,
      media: [buildMedia('large', 'note', {dataBase64}), CONTENTS.media[1]],
    });
    const {fileSystem} = rootStore.services;
    const {readBase64Range} = fileSystem;
    fileSystem.readBase64Range = (path, position, length) =>
      position > MEGABYTE / 2
        ? Promise.reject(new Error('EIO'))
        : readBase64Range(path, position, length);

    expect(await createBackup(rootStore)).toMatchObject({
      unreadableFileNames: ['large.txt'],
      file: {items: [{id: 'note'}], media: [{id: 'second'}]},
    });
  });

  it('reports a missing body by title and makes its record lose any merge', async () => {
    const rootStore = await createStoreWithContents({
      items: [buildNote('a', {title: 'Damaged'}), buildNote('b')],
    });
    const {bodyId} = rootStore.libraryStore.getRecord('items', 'a');
    await rootStore.services.keyValueStore.removeMany([`bodies/${bodyId}`]);

    expect(await createBackup(rootStore)).toMatchObject({
      unreadableTitles: ['Damaged'],
      file: {items: [{id: 'a', bodyHtml: '', updatedAt: 0}, buildNote('b')]},
    });
  });

  it('counts and leaves out a version without its body', async () => {
    const rootStore = await createStoreWithContents({
      items: [buildNote('note')],
      versions: [buildVersion('old', 'note')],
    });
    const [{bodyId}] = rootStore.libraryStore.getVersions('note');
    await rootStore.services.keyValueStore.removeMany([`bodies/${bodyId}`]);

    expect(await createBackup(rootStore)).toMatchObject({
      unreadableVersionCount: 1,
      file: {versions: []},
    });
  });
});

describe('interruptions', () => {
  it('removes the file of a cancelled backup', async () => {
    const rootStore = await createStoreWithContents(CONTENTS);

    const backupPromise = rootStore.backupStore.createBackup();
    rootStore.backupStore.cancelJobs();

    await expect(backupPromise).rejects.toThrow(CancelledError);
    expect(listTemporaryFiles(rootStore)).toEqual([]);
  });

  it('refuses to start without enough free space', async () => {
    const rootStore = await createStoreWithContents(CONTENTS);
    rootStore.services.fileSystem.getFreeBytes = async () => 10;

    await expect(createBackupFile(rootStore)).rejects.toThrow(StorageFullError);
    expect(listTemporaryFiles(rootStore)).toEqual([]);
  });
});

describe('the size limit', () => {
  function createLargeStore({imageMegabytes, attachmentMegabytes}) {
    return createStoreWithContents({
      items: [buildNote('note')],
      media: [
        buildMedia('image', 'note', {
          kind: 'image',
          sizeBytes: imageMegabytes * MEGABYTE,
        }),
        buildMedia('file', 'note', {sizeBytes: attachmentMegabytes * MEGABYTE}),
      ],
    });
  }
  const SIZES = {imageMegabytes: 100, attachmentMegabytes: 1401};

  it('refuses a backup that could not be restored', async () => {
    const rootStore = await createLargeStore(SIZES);

    await expect(createBackup(rootStore)).rejects.toThrow(BackupTooLargeError);
  });

  it('offers the smaller scopes with what they leave out', async () => {
    const {backupStore} = await createLargeStore(SIZES);

    expect(await backupStore.listSmallerScopes('complete')).toEqual([
      {
        scope: 'withoutAttachments',
        omittedCount: 1,
        omittedBytes: 1401 * MEGABYTE,
      },
      {scope: 'withoutMedia', omittedCount: 2, omittedBytes: 1501 * MEGABYTE},
    ]);
  });

  it('does not offer a scope that is also too large', async () => {
    const {backupStore} = await createLargeStore({
      imageMegabytes: 1501,
      attachmentMegabytes: 1,
    });

    expect(await backupStore.listSmallerScopes('complete')).toMatchObject([
      {scope: 'withoutMedia'},
    ]);
  });

  it.each([
    ['withoutAttachments', [{id: 'image'}], 1],
    ['withoutMedia', [], 2],
  ])('writes a backup %s', async (scope, media, omittedMediaCount) => {
    const {file} = await createBackup(await createLargeStore(SIZES), scope);

    expect(file).toMatchObject({
      items: [{id: 'note'}],
      media,
      omittedMediaCount,
    });
  });
});
