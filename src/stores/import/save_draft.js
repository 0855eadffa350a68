import {serializeInSections} from '../../formats/import/serialize_in_sections';
import {getPartTitle} from '../../utils/part_title';
import {indexById} from '../../utils/record_index';
import {
  createBookRecord,
  createChapterRecord,
  createNoteRecord,
  createPageRecord,
} from '../library/create_records';
import {stageDataImage} from '../media/stage_media';

/** Returns the fields of each body that paragraphs fill. */
async function stageBodies(staging, paragraphs, reportProgress) {
  const bodyFieldsList = [];
  for (const html of await serializeInSections(paragraphs, reportProgress)) {
    bodyFieldsList.push(...(await staging.writeBodies([html])));
    await reportProgress(1);
  }
  return bodyFieldsList;
}

/** Text above the size limit of a body continues in further notes. */
async function stageNotes(
  staging,
  {title, paragraphs},
  {folderId, reportProgress},
) {
  const bodyFieldsList = await stageBodies(staging, paragraphs, reportProgress);
  const items = bodyFieldsList.map((bodyFields, partIndex) =>
    createNoteRecord({
      title: getPartTitle(title, partIndex + 1),
      folderId,
      ...bodyFields,
    }),
  );
  return {items, chapters: [], pages: []};
}

/** Text above the size limit of a body continues on untitled pages. */
async function stagePages(staging, draftPages, {chapterId, reportProgress}) {
  const pages = [];
  for (const {title, paragraphs} of draftPages) {
    const bodyFieldsList = await stageBodies(
      staging,
      paragraphs,
      reportProgress,
    );
    bodyFieldsList.forEach((bodyFields, partIndex) =>
      pages.push(
        createPageRecord({
          chapterId,
          title: partIndex === 0 ? title : '',
          order: pages.length,
          ...bodyFields,
        }),
      ),
    );
  }
  return pages;
}

async function stageBook(staging, draft, {folderId, reportProgress}) {
  const book = createBookRecord({title: draft.title, folderId});
  const chapters = draft.chapters.map(({title}, order) =>
    createChapterRecord({bookId: book.id, title, order}),
  );
  const pagesByChapter = [];
  for (const {id, order} of chapters) {
    pagesByChapter.push(
      await stagePages(staging, draft.chapters[order].pages, {
        chapterId: id,
        reportProgress: () => reportProgress(order / chapters.length),
      }),
    );
  }
  return {items: [book], chapters, pages: pagesByChapter.flat()};
}

async function stageImages(
  staging,
  owners,
  {ownerType, images, services, reportProgress},
) {
  const imagesById = indexById(images);
  const media = [];
  for (const owner of owners) {
    for (const mediaId of owner.mediaIds) {
      const fields = await stageDataImage(
        services,
        staging,
        imagesById.get(mediaId),
      );
      media.push({...fields, ownerType, ownerId: owner.id});
      await reportProgress(1);
    }
  }
  return media;
}

/**
 * Stores a note or book draft and its images in one commit, so a failure leaves
 * nothing behind. Resolves to the new records by collection name.
 */
export function saveDraft(
  {libraryStore, services},
  draft,
  {folderId, images, reportProgress},
) {
  const isBook = 'chapters' in draft;
  return libraryStore.withStaging(async staging => {
    const stageRecords = isBook ? stageBook : stageNotes;
    const records = await stageRecords(staging, draft, {
      folderId,
      reportProgress,
    });
    records.media = await stageImages(
      staging,
      isBook ? records.pages : records.items,
      {
        ownerType: isBook ? 'page' : 'item',
        images,
        services,
        reportProgress,
      },
    );
    await reportProgress(1);
    await libraryStore.commit(changes => {
      libraryStore.assertLiveFolder(folderId);
      for (const [collectionName, collection] of Object.entries(records)) {
        collection.forEach(record => changes.put(collectionName, record));
      }
    });
    return records;
  });
}
