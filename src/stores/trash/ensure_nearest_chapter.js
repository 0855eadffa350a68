import {createChapterRecord} from '../library/create_records';

/**
 * Returns the chapter outside Trash that takes over the pages of chapter: the
 * one before it, else the first. A book that has no other gets a new chapter.
 */
export function ensureNearestChapter(libraryStore, changes, chapter) {
  const otherChapters = libraryStore
    .getChapters(chapter.bookId)
    .filter(({id}) => id !== chapter.id);
  if (otherChapters.length === 0) {
    const newChapter = createChapterRecord({bookId: chapter.bookId});
    changes.put('chapters', newChapter);
    return newChapter;
  }
  return (
    otherChapters.findLast(({order}) => order < chapter.order) ??
    otherChapters[0]
  );
}
