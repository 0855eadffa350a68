import {COLLECTION_NAMES} from '../../storage/collections';
import {indexById} from '../../utils/record_index';

/** The collections whose records have a parent. Ids are unique across them. */
export const TREE_COLLECTIONS = ['folders', 'items', 'chapters', 'pages'];

export function createEmptyLibrary() {
  return Object.fromEntries(COLLECTION_NAMES.map(name => [name, []]));
}

/** Returns a Map of the library's folders, items, chapters and pages by id. */
export function indexTree(library) {
  return indexById(TREE_COLLECTIONS.flatMap(name => library[name]));
}

/** Returns library with mapRecord applied to each folder, item, chapter and page. */
export function mapTree(library, mapRecord) {
  const result = {...library};
  for (const name of TREE_COLLECTIONS) {
    result[name] = library[name].map(record => mapRecord(record));
  }
  return result;
}

/** Returns the notes and pages of library. */
export function listDocuments({items, pages}) {
  return [...items.filter(item => item.kind === 'note'), ...pages];
}

/** Returns the record with id and then its ancestors. The tree has no cycle. */
export function getAncestry(tree, id) {
  const ancestry = [];
  let record = tree.get(id);
  while (record) {
    ancestry.push(record);
    const {parentId, folderId, bookId, chapterId} = record;
    record = tree.get(parentId ?? folderId ?? bookId ?? chapterId);
  }
  return ancestry;
}

/** Returns the {ownerType, ownerId} that refers to a note, a page or a version's owner. */
export function getOwner({id, kind, ownerType, ownerId = id}) {
  return {ownerType: ownerType ?? (kind === 'note' ? 'item' : 'page'), ownerId};
}
