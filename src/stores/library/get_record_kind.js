const KINDS_BY_COLLECTION_NAME = {
  folders: 'folder',
  chapters: 'chapter',
  pages: 'page',
};

/** Returns 'folder', 'note', 'book', 'chapter' or 'page'. */
export function getRecordKind({collectionName, record}) {
  return KINDS_BY_COLLECTION_NAME[collectionName] ?? record.kind;
}
