import {createExportLabels} from '../../src/components/export/export_labels';
import {normalizeHtml} from '../../src/formats/html/normalize_html';
import {createI18n} from '../../src/locales/create_i18n';
import {
  createBookRecord,
  createChapterRecord,
  createNoteRecord,
  createPageRecord,
} from '../../src/stores/library/create_records';
import {createTestStore} from './create_test_store';
import {addMedia} from './library_builders';

export const EXPORT_FORMATS = ['docx', 'pdf', 'epub', 'markdown'];
export const EXPORT_LABELS = createExportLabels(createI18n().t);

/** files maps a media id to {fileName, mime, dataBase64, kind}. */
async function addDocument(
  rootStore,
  collectionName,
  record,
  {html = '', files = {}},
) {
  const {libraryStore, services} = rootStore;
  await libraryStore.withStaging(async staging => {
    const [bodyFields] = await staging.writeBodies([normalizeHtml(html)]);
    await libraryStore.commit(changes =>
      changes.put(collectionName, {...record, ...bodyFields}),
    );
  });
  for (const [id, {dataBase64, ...fields}] of Object.entries(files)) {
    const {localPath} = await addMedia(libraryStore, services, {
      id,
      ownerType: collectionName === 'pages' ? 'page' : 'item',
      ownerId: record.id,
      ...fields,
    });
    const path = libraryStore.resolvePath(localPath);
    await services.fileSystem.writeBase64(path, dataBase64);
  }
}

async function addBook(rootStore, {title, chapters}) {
  const {commit} = rootStore.libraryStore;
  const book = createBookRecord({title});
  await commit(changes => changes.put('items', book));
  for (const [chapterOrder, {pages = [], ...fields}] of chapters.entries()) {
    const chapter = createChapterRecord({
      bookId: book.id,
      order: chapterOrder,
      ...fields,
    });
    await commit(changes => changes.put('chapters', chapter));
    for (const [order, {html, files, ...pageFields}] of pages.entries()) {
      const page = createPageRecord({
        chapterId: chapter.id,
        order,
        ...pageFields,
      });
      await addDocument(rootStore, 'pages', page, {html, files});
    }
  }
  return book.id;
}

/**
 * Commits a note, {title, html, files}, or a book, {title, chapters: [{title,
 * pages: [{title, html, files}]}]}, and returns its id.
 */
export async function addItem(rootStore, input) {
  if (input.chapters) {
    return addBook(rootStore, input);
  }
  const note = createNoteRecord({title: input.title ?? 'Note'});
  await addDocument(rootStore, 'items', note, input);
  return note.id;
}

/** Returns the result of exportItem with `format`, `bytes`, and for a PDF its `printRequest`. */
export async function exportFile({exportStore, services}, request) {
  const result = await exportStore.exportItem({
    labels: EXPORT_LABELS,
    ...request,
  });
  return {
    ...result,
    format: request.format,
    bytes: services.fileSystem.readBytes(result.path),
    printRequest: services.pdfRenderer.renderedDocuments.at(-1),
  };
}

/** Adds input, as for addItem, to rootStore or a new store, and exports it. */
export async function exportInput(input, format, rootStore) {
  const store = rootStore ?? (await createTestStore());
  return exportFile(store, {itemId: await addItem(store, input), format});
}

/** Returns a new store whose writing font is a family of the fake catalog. */
export async function createStoreWithFont(family) {
  const rootStore = await createTestStore();
  await rootStore.fontStore.loadListing();
  await rootStore.fontStore.selectFont(family);
  return rootStore;
}
