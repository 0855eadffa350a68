import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import times from 'lodash/times';
import {normalizeHtml} from '../../src/formats/html/normalize_html';
import {
  createBookRecord,
  createChapterRecord,
  createFolderRecord,
  createNoteRecord,
  createPageRecord,
} from '../../src/stores/library/create_records';
import {createRootStore} from '../../src/stores/Root';
import {createId} from '../../src/utils/create_id';
import {drawSampleImage} from './drawSampleImage';
import {SAMPLE_BOOK} from './sampleBook';
import {SAMPLE_FOLDERS, SAMPLE_IMAGE_ID, SAMPLE_NOTES} from './sampleNotes';

const HOUR_MS = 3600000;

const folderIdsByName = mapValues(SAMPLE_FOLDERS, () => createId());

/** The extra notes repeat a few bodies thousands of times. */
const normalizeOnce = memoize(normalizeHtml);

function getItemFields({title, folderName, ageHours}) {
  const updatedAt = Date.now() - ageHours * HOUR_MS;
  const folderId = folderIdsByName[folderName] ?? null;
  return {title, folderId, createdAt: updatedAt, updatedAt};
}

function writeBodies(staging, documents) {
  return staging.writeBodies(
    documents.map(({bodyHtml}) => normalizeOnce(bodyHtml)),
  );
}

function createFolders() {
  return Object.entries(SAMPLE_FOLDERS).map(([name, parentName]) =>
    createFolderRecord({
      id: folderIdsByName[name],
      name,
      parentId: folderIdsByName[parentName] ?? null,
    }),
  );
}

async function stageNotes(staging, extraNoteCount) {
  const pages = SAMPLE_BOOK.chapters.flatMap(chapter => chapter.pages);
  const extraNotes = times(extraNoteCount, index => {
    const {title, bodyHtml} = pages[index % pages.length];
    return {
      title: `${title}, draft ${index + 1}`,
      bodyHtml,
      ageHours: 500 + index,
    };
  });
  const notes = [...SAMPLE_NOTES, ...extraNotes];
  const bodyFieldsList = await writeBodies(staging, notes);
  return notes.map((note, index) =>
    createNoteRecord({
      ...getItemFields(note),
      ...bodyFieldsList[index],
      isPinned: Boolean(note.isPinned),
    }),
  );
}

async function stageBook(staging) {
  const book = createBookRecord({
    ...getItemFields(SAMPLE_BOOK),
    wordGoal: SAMPLE_BOOK.wordGoal,
  });
  const chapters = [];
  const pages = [];
  for (const [order, sampleChapter] of SAMPLE_BOOK.chapters.entries()) {
    const chapter = createChapterRecord({
      bookId: book.id,
      title: sampleChapter.title,
      order,
    });
    const bodyFieldsList = await writeBodies(staging, sampleChapter.pages);
    chapters.push(chapter);
    pages.push(
      ...sampleChapter.pages.map(({title}, index) =>
        createPageRecord({
          chapterId: chapter.id,
          title,
          order: index,
          ...bodyFieldsList[index],
        }),
      ),
    );
  }
  return {book, chapters, pages};
}

async function stageImage(staging, fileSystem, notes) {
  const {localPath, path} = await staging.reserveMediaFile();
  await fileSystem.writeBase64(path, drawSampleImage());
  return {
    id: SAMPLE_IMAGE_ID,
    ownerType: 'item',
    ownerId: notes.find(note => note.mediaIds.includes(SAMPLE_IMAGE_ID)).id,
    kind: 'image',
    fileName: 'estuary.png',
    mime: 'image/png',
    sizeBytes: await fileSystem.getFileSize(path),
    localPath,
    width: null,
    height: null,
  };
}

/** Stores the sample library, unless services already hold a folder or an item. */
export async function addSampleLibrary(services, {extraNoteCount}) {
  const {libraryStore} = createRootStore(services);
  await libraryStore.loadLibrary();
  const hasRecords = ['folders', 'items'].some(
    name => libraryStore.listRecords(name).length > 0,
  );
  if (hasRecords) {
    return;
  }

  await libraryStore.withStaging(async staging => {
    const notes = await stageNotes(staging, extraNoteCount);
    const image = await stageImage(staging, services.fileSystem, notes);
    const {book, chapters, pages} = await stageBook(staging);
    const library = {
      folders: createFolders(),
      items: [book, ...notes],
      chapters,
      pages,
      media: [image],
    };
    await libraryStore.commit(changes => {
      for (const [collectionName, records] of Object.entries(library)) {
        records.forEach(record => changes.put(collectionName, record));
      }
    });
  });
}
