import {indexById} from '../../utils/record_index';
import {summarizeBody} from '../html/summarize_body';
import {deriveId} from './derive_id';
import {getOwner, listDocuments, TREE_COLLECTIONS} from './record_tree';
import {repairFolders} from './repair_folders';

/** Returns the distinct values of records' field that are no id in parents. */
function listMissingIds(records, field, parents) {
  const parentsById = indexById(parents);
  const ids = new Set(records.map(record => record[field]));
  return [...ids].filter(id => !parentsById.has(id));
}

/**
 * Returns library with a placeholder for each missing note, page, chapter and
 * book. A placeholder has the missing id and updatedAt 0, so merging a backup
 * that holds the real record replaces it.
 */
function addMissingParents(library, {now, recoveredTitle}) {
  const fields = {title: recoveredTitle, updatedAt: 0, deletedAt: null};
  const itemFields = {...fields, folderId: null, createdAt: now};
  const emptyBody = {bodyId: null, ...summarizeBody('')};

  function listMissingOwnerIds(ownerType, owners) {
    const records = [...library.media, ...library.versions].filter(
      record => record.ownerType === ownerType,
    );
    return listMissingIds(records, 'ownerId', owners);
  }

  const notes = listMissingOwnerIds('item', library.items).map(id => ({
    id,
    kind: 'note',
    ...itemFields,
    ...emptyBody,
  }));
  const pages = library.pages.concat(
    listMissingOwnerIds('page', library.pages).map((id, order, ids) => ({
      id,
      chapterId: deriveId('parent', ids[0]),
      order,
      ...fields,
      ...emptyBody,
    })),
  );
  const chapters = library.chapters.concat(
    listMissingIds(pages, 'chapterId', library.chapters).map(
      (id, order, ids) => ({
        id,
        bookId: deriveId('parent', ids[0]),
        order,
        ...fields,
      }),
    ),
  );
  const books = listMissingIds(chapters, 'bookId', library.items).map(id => ({
    id,
    kind: 'book',
    ...itemFields,
  }));
  const items = [...library.items, ...notes, ...books];
  return {...library, items, chapters, pages};
}

/**
 * An image whose owner is missing goes to the document that shows it. If no body
 * shows it, it becomes an attachment, which garbage collection keeps.
 */
function attachOrphanedImages(library) {
  const documents = listDocuments(library);
  const documentsById = indexById(documents);
  const recordsByMediaId = new Map(
    [...library.versions, ...documents].flatMap(record =>
      record.mediaIds.map(mediaId => [mediaId, record]),
    ),
  );
  return library.media.map(media => {
    if (media.kind !== 'image' || documentsById.has(media.ownerId)) {
      return media;
    }
    const record = recordsByMediaId.get(media.id);
    return {...media, ...(record ? getOwner(record) : {kind: 'attachment'})};
  });
}

/**
 * Returns {library, repairedCount}, where every reference of library resolves
 * and its folders form a valid tree. No record is dropped.
 */
export function repairLibrary(library, options) {
  const folders = repairFolders(library.folders);
  const foldersById = indexById(folders);
  const items = library.items.map(item =>
    item.folderId === null || foldersById.has(item.folderId)
      ? item
      : {...item, folderId: null},
  );
  const media = attachOrphanedImages(library);
  const repaired = addMissingParents(
    {...library, folders, items, media},
    options,
  );

  const repairedRecords = TREE_COLLECTIONS.flatMap(name =>
    repaired[name].filter((record, index) => record !== library[name][index]),
  );
  return {library: repaired, repairedCount: repairedRecords.length};
}
