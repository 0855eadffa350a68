import {getRecordType} from './backup_schema';
import {deriveId} from './derive_id';
import {TREE_COLLECTIONS} from './record_tree';

/**
 * Returns incoming with a derived id wherever one id names records of two
 * types, within the backup or across it and local. References follow.
 */
export function resolveIdConflicts(local, incoming) {
  const typesById = new Map();

  function resolveId(type, id) {
    if (id === null) {
      return null;
    }
    if (!typesById.has(id)) {
      typesById.set(id, type);
    }
    return typesById.get(id) === type ? id : deriveId(type, id);
  }

  function resolveOwner(record) {
    const type = record.ownerType === 'page' ? 'pages' : 'notes';
    return {...record, ownerId: resolveId(type, record.ownerId)};
  }

  // Records claim their ids before any reference to a missing record does.
  for (const library of [local, incoming]) {
    for (const name of TREE_COLLECTIONS) {
      for (const record of library[name]) {
        resolveId(getRecordType(name, record), record.id);
      }
    }
  }

  return {
    folders: incoming.folders.map(folder => ({
      ...folder,
      id: resolveId('folders', folder.id),
      parentId: resolveId('folders', folder.parentId),
    })),
    items: incoming.items.map(item => ({
      ...item,
      id: resolveId(getRecordType('items', item), item.id),
      folderId: resolveId('folders', item.folderId),
    })),
    chapters: incoming.chapters.map(chapter => ({
      ...chapter,
      id: resolveId('chapters', chapter.id),
      bookId: resolveId('books', chapter.bookId),
    })),
    pages: incoming.pages.map(page => ({
      ...page,
      id: resolveId('pages', page.id),
      chapterId: resolveId('chapters', page.chapterId),
    })),
    media: incoming.media.map(resolveOwner),
    versions: incoming.versions.map(resolveOwner),
  };
}
