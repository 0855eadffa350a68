import {removeBodies} from '../../src/storage/bodies';
import {
  CancelledError,
  RecordNotFoundError,
  StorageFullError,
  UnreadableDataError,
} from '../../src/utils/errors';
import {createTestStore} from '../support/create_test_store';
import {openNote, replaceBody} from '../support/editor_builders';
import {IMAGE_FILES} from '../support/export_fixtures';
import {
  EXPORT_FORMATS,
  addItem,
  createStoreWithFont,
  exportFile,
  exportInput,
} from '../support/export_helpers';
import {
  listZipEntries,
  readLines,
  readZipText,
} from '../support/export_readers';
import {addOutline} from '../support/library_builders';
import {readStoredValues} from '../support/stored_state';

/** Returns the root store, the outline's records by title, and exportBook(request). */
async function createBook() {
  const rootStore = await createTestStore();
  const records = await addOutline(rootStore.libraryStore, {
    One: ['a', 'b'],
    Two: ['c'],
  });
  const exportBook = request =>
    exportFile(rootStore, {
      itemId: records.book.id,
      format: 'epub',
      ...request,
    });
  return {rootStore, services: rootStore.services, records, exportBook};
}

/** Awaits interrupt() after the first write to the exported file. */
function interruptAfterFirstWrite({fileSystem}, interrupt) {
  const {appendBase64} = fileSystem;
  jest
    .spyOn(fileSystem, 'appendBase64')
    .mockImplementationOnce(async (path, base64) => {
      await appendBase64(path, base64);
      await interrupt();
    });
}

const readText = file => readLines(file).join(' ');

it.each([
  [
    'docx',
    'docx',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  ],
  ['pdf', 'pdf', 'application/pdf'],
  ['epub', 'epub', 'application/epub+zip'],
  ['markdown', 'md', 'text/markdown'],
])('writes %s to the temporary directory', async (format, extension, mime) => {
  expect(await exportInput({title: 'Ideas'}, format)).toMatchObject({
    path: expect.stringMatching(`^/temporary/.*/Ideas\\.${extension}$`),
    mime,
  });
});

it('includes edits that were not saved yet', async () => {
  const {rootStore, note, document} = await openNote();
  document.setTitle('Draft');
  replaceBody(document, '<p>new</p>');

  const file = await exportFile(rootStore, {itemId: note.id, format: 'epub'});

  expect(readLines(file)).toEqual(['Draft', 'new']);
});

it("follows the outline's order", async () => {
  const {rootStore, records, exportBook} = await createBook();
  await rootStore.libraryStore.commit(changes => {
    changes.put('chapters', {...records.One, order: 2});
    changes.put('pages', {...records.a, order: 2});
  });

  expect(readText(await exportBook())).toBe('Book Two c c One b b a a');
});

it('exports one chapter under both titles', async () => {
  const {records, exportBook} = await createBook();

  const file = await exportBook({chapterId: records.Two.id});

  expect(readText(file)).toBe('Book Two c c');
  expect(file.path).toMatch(/\/Book - Two\.epub$/);
});

it('omits chapters and pages in Trash', async () => {
  const {rootStore, records, exportBook} = await createBook();
  await rootStore.trashStore.moveToTrash('pages', records.a.id);
  await rootStore.trashStore.moveToTrash('chapters', records.Two.id);

  expect(readText(await exportBook())).toBe('Book One b b');
});

it('rejects a book in Trash', async () => {
  const {rootStore, records, exportBook} = await createBook();
  await rootStore.trashStore.moveToTrash('items', records.book.id);

  await expect(exportBook()).rejects.toThrow(RecordNotFoundError);
});

it('rejects a book with an unreadable page', async () => {
  const {services, records, exportBook} = await createBook();
  await removeBodies(services.keyValueStore, [records.b.bodyId]);

  await expect(exportBook()).rejects.toThrow(UnreadableDataError);
});

it.each(EXPORT_FORMATS)(
  'leaves the data untouched when the disk is too full for %s',
  async format => {
    const {services, exportBook} = await createBook();
    const expectedValues = await readStoredValues(services);
    services.writeFaults.setDiskFull(true);

    await expect(exportBook({format})).rejects.toThrow(StorageFullError);

    expect(await readStoredValues(services)).toEqual(expectedValues);
  },
);

it('removes the partial file after a failed write', async () => {
  const {services, exportBook} = await createBook();
  interruptAfterFirstWrite(services, () =>
    services.writeFaults.setDiskFull(true),
  );

  await expect(exportBook()).rejects.toThrow(StorageFullError);

  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

it('removes the partial file after a cancellation', async () => {
  const {rootStore, services, exportBook} = await createBook();
  interruptAfterFirstWrite(services, () => rootStore.exportStore.job.cancel());

  await expect(exportBook()).rejects.toThrow(CancelledError);

  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

it('runs one export at a time', async () => {
  const {exportBook} = await createBook();

  const results = await Promise.allSettled([exportBook(), exportBook()]);

  expect(results).toMatchObject([
    {status: 'fulfilled'},
    {reason: expect.any(CancelledError)},
  ]);
});

it('keeps the images of a note that is deleted during its export', async () => {
  const rootStore = await createTestStore();
  const itemId = await addItem(rootStore, {
    html: '<img src="media:png">',
    files: IMAGE_FILES,
  });
  interruptAfterFirstWrite(rootStore.services, () =>
    rootStore.trashStore.deleteNow('items', itemId),
  );

  const {bytes} = await exportFile(rootStore, {itemId, format: 'epub'});

  expect(listZipEntries(bytes)).toContain('EPUB/images/image-1.png');
});

it('removes an export on the next launch', async () => {
  const {services, exportBook} = await createBook();
  const {path} = await exportBook();

  await createTestStore(services);

  expect(await services.fileSystem.exists(path)).toBe(false);
});

it('writes a submission in Times at 12 pt, double-spaced', async () => {
  const rootStore = await createStoreWithFont('Lora');
  const itemId = await addItem(rootStore, {});

  const {bytes} = await exportFile(rootStore, {
    itemId,
    format: 'docx',
    usesSubmissionFormat: true,
  });

  expect(readZipText(bytes, 'word/styles.xml')).toMatch(
    /"Times New Roman".*<w:sz w:val="24".*w:line="480".*<\/w:docDefaults>/,
  );
});
