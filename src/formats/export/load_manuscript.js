import uniq from 'lodash/uniq';
import {RecordNotFoundError} from '../../utils/errors';
import {sortByOrder} from '../../utils/ordering';
import {groupByField, indexById} from '../../utils/record_index';
import {removeInvalidCharacters} from '../html/parser/source_text';
import {loadImages} from './load_images';
import {isRightToLeftText} from './text_direction';

/** Returns a title or file name as one line that XML can hold. */
function cleanName(name) {
  return removeInvalidCharacters(name)
    .replace(/[\t\r\n]+/g, ' ')
    .trim();
}

function findRecord(records, id) {
  const record = records.find(candidate => candidate.id === id);
  if (!record || record.deletedAt) {
    throw new RecordNotFoundError(`no live record has id ${id}`);
  }
  return record;
}

function sortLiveRecords(records = []) {
  return sortByOrder(records.filter(record => !record.deletedAt));
}

/** Returns {role, title, documents} for a note, or for a book's title page and chapters. */
function selectSections(library, item, chapterId) {
  if (item.kind === 'note') {
    const documents = [{...item, title: ''}];
    return [{role: 'noteTitle', title: item.title, documents}];
  }
  const bookChapters = sortLiveRecords(
    library.chapters.filter(chapter => chapter.bookId === item.id),
  );
  const chapters = chapterId
    ? [findRecord(bookChapters, chapterId)]
    : bookChapters;
  const pagesByChapterId = groupByField(library.pages, 'chapterId');
  return [
    {role: 'bookTitle', title: item.title, documents: []},
    ...chapters.map(chapter => ({
      role: 'chapter',
      title: chapter.title,
      documents: sortLiveRecords(pagesByChapterId.get(chapter.id)),
    })),
  ];
}

async function loadPages(documents, library, storage) {
  const bodies = await storage.readBodies(documents.map(({bodyId}) => bodyId));
  const attachmentsByOwnerId = groupByField(
    library.media.filter(media => media.kind === 'attachment'),
    'ownerId',
  );
  const pages = documents.map(({id, title}, index) => ({
    id,
    title: cleanName(title),
    bodyHtml: bodies[index],
    attachmentNames: (attachmentsByOwnerId.get(id) ?? []).map(({fileName}) =>
      cleanName(fileName),
    ),
  }));
  return indexById(pages);
}

async function loadDocumentImages(documents, library, storage, getName) {
  const mediaById = indexById(library.media);
  const mediaIds = uniq(documents.flatMap(document => document.mediaIds));
  const imagesById = await loadImages(
    mediaIds
      .flatMap(id => mediaById.get(id) ?? [])
      .map(media => ({...media, fileName: getName(media.fileName)})),
    storage,
  );
  const missingImageNamesById = new Map(
    mediaIds
      .filter(id => !imagesById.has(id))
      .map(id => [id, getName(mediaById.get(id)?.fileName ?? '')]),
  );
  return {images: [...imagesById.values()], imagesById, missingImageNamesById};
}

function isMostlyRightToLeft(documents) {
  const texts = documents.map(({previewText}) => previewText).filter(Boolean);
  return texts.filter(isRightToLeftText).length > texts.length / 2;
}

/**
 * Reads what an export contains: a note, a book, or the chapter chapterId of a
 * book, without the chapters and pages in Trash. Each of the result's sections
 * is {role, title, pages}, and each page is {title, bodyHtml, attachmentNames}.
 *
 * library is a snapshot, and storage is {fileSystem, readBodies, resolvePath}.
 * labels holds the translated text that an export adds: {untitled, attachments,
 * contents, formatMissingImage(fileName)}.
 */
export async function loadManuscript(request, library, storage) {
  const {itemId, chapterId, labels, language} = request;
  const getName = name => cleanName(name) || labels.untitled;
  const item = findRecord(library.items, itemId);
  const selectedSections = selectSections(library, item, chapterId);
  const documents = selectedSections.flatMap(section => section.documents);
  const pagesById = await loadPages(documents, library, storage);
  const sections = selectedSections.map(section => ({
    role: section.role,
    title: getName(section.title),
    pages: section.documents.map(({id}) => pagesById.get(id)),
  }));
  const titles = sections.map(section => section.title);

  return {
    isBook: item.kind === 'book',
    isRightToLeft: isMostlyRightToLeft(documents),
    title: titles[0],
    baseName: chapterId ? titles.join(' - ') : titles[0],
    labels,
    language,
    sections,
    ...(await loadDocumentImages(documents, library, storage, getName)),
  };
}
