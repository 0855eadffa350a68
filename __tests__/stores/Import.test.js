import {when} from 'mobx';
import {
  EmptyFileError,
  LegacyWordFileError,
  UnsupportedFileTypeError,
} from '../../src/formats/import/errors';
import {MAX_TEXT_FILE_BYTES} from '../../src/formats/import/limits';
import {
  CancelledError,
  FileTooLargeError,
  RecordNotFoundError,
  StorageFullError,
} from '../../src/utils/errors';
import {createTestStore} from '../support/create_test_store';
import {IMAGE_FILES} from '../support/export_fixtures';
import {importFiles, readChapters} from '../support/import_files';
import {listStoredResourceIds} from '../support/stored_state';

const {dataBase64} = IMAGE_FILES.png;
const NOTE_FILE = {fileName: 'Ideas.txt', text: 'one two'};
const BOOK_FILE = {
  fileName: 'draft.md',
  text: '# Emma\n## One\na b\n## Two\nc',
};
const IMAGE_BOOK_FILE = {
  ...BOOK_FILE,
  text: `${BOOK_FILE.text} ![](data:image/png;base64,${dataBase64})`,
};

let rootStore;

beforeEach(async () => {
  rootStore = await createTestStore();
});

it('adds a file without chapters to the folder as a note', async () => {
  const {id: folderId} = await rootStore.libraryStore.createFolder({name: 'A'});

  await importFiles(rootStore, [NOTE_FILE], {folderId});

  expect(rootStore.libraryStore.liveItems).toMatchObject([
    {kind: 'note', title: 'Ideas', folderId, previewText: 'one two'},
  ]);
});

it('names an item after the title in its front matter', async () => {
  const file = {fileName: 'a.md', text: '---\ntitle: Emma\n---\nb'};

  const [{items}] = await importFiles(rootStore, [file]);

  expect(items).toMatchObject([{title: 'Emma'}]);
});

it('offers a file with chapters as a book, with its counts', async () => {
  const {importStore, services} = rootStore;
  services.documentPicker.queueFiles([BOOK_FILE]);

  importStore.importFiles({folderId: null});
  await when(() => importStore.pendingChoice !== null);

  expect(importStore.pendingChoice).toEqual({
    title: 'Emma',
    chapterCount: 2,
    wordCount: 3,
  });
});

it('stores a book that survives a restart', async () => {
  const [{items}] = await importFiles(rootStore, [BOOK_FILE]);

  const restartedStore = await createTestStore(rootStore.services);

  expect(await readChapters(restartedStore, items[0].id)).toEqual([
    {title: 'One', pages: [{title: '', bodyHtml: '<p>a b</p>'}]},
    {title: 'Two', pages: [{title: '', bodyHtml: '<p>c</p>'}]},
  ]);
});

it('keeps chapter headings in the body of a note', async () => {
  const [{items}] = await importFiles(rootStore, [BOOK_FILE], {kind: 'note'});

  expect(items).toMatchObject([
    {kind: 'note', title: 'Emma', previewText: 'One a b Two c'},
  ]);
});

it.each([
  ['book', 'page', 'pages'],
  ['note', 'item', 'items'],
])(
  'stores an image of a %s as media of the %s that shows it',
  async (kind, ownerType, collectionName) => {
    const {libraryStore, services} = rootStore;

    await importFiles(rootStore, [IMAGE_BOOK_FILE], {kind});

    const [media] = libraryStore.listRecords('media');
    expect(media.ownerType).toBe(ownerType);
    expect(
      libraryStore.getRecord(collectionName, media.ownerId).mediaIds,
    ).toEqual([media.id]);
    expect(
      await services.fileSystem.readBase64(
        libraryStore.resolvePath(media.localPath),
      ),
    ).toBe(dataBase64);
  },
);

it('continues an oversized note in a second note', async () => {
  const text = `${'word '.repeat(1000)}\n`.repeat(210);

  const [result] = await importFiles(rootStore, [{fileName: 'Long.txt', text}]);

  expect(result).toMatchObject({
    items: [{title: 'Long'}, {title: 'Long (2)'}],
    wordCount: 210000,
  });
});

it.each([
  ['an empty file', {fileName: 'a.docx', text: ''}, EmptyFileError],
  ['a .doc file', {fileName: 'a.DOC', text: 'a'}, LegacyWordFileError],
  [
    'another file type',
    {fileName: 'a.pdf', text: 'a'},
    UnsupportedFileTypeError,
  ],
  [
    'an oversized file',
    {...NOTE_FILE, sizeBytes: MAX_TEXT_FILE_BYTES + 1},
    FileTooLargeError,
  ],
  [
    'an oversized file of unknown size',
    {
      fileName: 'a.txt',
      bytes: new Uint8Array(MAX_TEXT_FILE_BYTES + 1),
      sizeBytes: null,
    },
    FileTooLargeError,
  ],
])(
  'reports %s and imports the next file',
  async (description, file, expectedError) => {
    const results = await importFiles(rootStore, [file, NOTE_FILE]);

    expect(results).toMatchObject([
      {error: expect.any(expectedError)},
      {wordCount: 2},
    ]);
  },
);

it('removes its temporary copies', async () => {
  const {fileSystem} = rootStore.services;

  await importFiles(rootStore, [NOTE_FILE, {fileName: 'a.docx', text: 'a'}]);

  expect(fileSystem.listFilePaths()).toEqual([]);
});

it('reports a full disk', async () => {
  rootStore.services.writeFaults.setDiskFull(true);

  const [{error}] = await importFiles(rootStore, [NOTE_FILE]);

  expect(error).toBeInstanceOf(StorageFullError);
});

it('reports a folder that no longer exists', async () => {
  const [{error}] = await importFiles(rootStore, [NOTE_FILE], {
    folderId: 'deleted',
  });

  expect(error).toBeInstanceOf(RecordNotFoundError);
});

it('stores all of a file or nothing, whichever write fails', async () => {
  const {writeFaults} = rootStore.services;
  const initialWriteCount = writeFaults.writeCount;
  await importFiles(rootStore, [IMAGE_BOOK_FILE]);

  for (
    let writeNumber = 1;
    writeNumber <= writeFaults.writeCount - initialWriteCount;
    writeNumber += 1
  ) {
    const store = await createTestStore();
    store.services.writeFaults.failWriteAt(writeNumber);

    const [{error}] = await importFiles(store, [IMAGE_BOOK_FILE]);

    expect(store.libraryStore.liveItems).toHaveLength(error ? 0 : 1);
    expect(await listStoredResourceIds(store.services)).toHaveLength(
      error ? 0 : 3,
    );
  }
});

it('keeps earlier files and skips later ones after a cancellation', async () => {
  const {importStore, libraryStore, services} = rootStore;
  services.documentPicker.queueFiles([NOTE_FILE, BOOK_FILE, NOTE_FILE]);
  const importPromise = importStore.importFiles({folderId: null});
  await when(() => importStore.pendingChoice !== null);

  importStore.cancelImport();

  const cancelledResult = {error: expect.any(CancelledError)};
  expect(await importPromise).toMatchObject([
    {wordCount: 2},
    cancelledResult,
    cancelledResult,
  ]);
  expect(libraryStore.liveItems).toHaveLength(1);
});
