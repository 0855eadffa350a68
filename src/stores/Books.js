import sumBy from 'lodash/sumBy';
import {getRoot, types} from 'mobx-state-tree';
import {RecordNotFoundError} from '../utils/errors';
import {putSiblings, touchBook} from './library/book_changes';
import {
  createBookRecord,
  createChapterRecord,
  createPageRecord,
  normalizeTitle,
} from './library/create_records';
import {removeFromOutline} from './trash/outline_position';

/** Returns siblings with record at index, or last if index is past the end. */
function insertSibling(siblings, record, index) {
  const records = siblings.filter(({id}) => id !== record.id);
  records.splice(Math.max(index, 0), 0, record);
  return records;
}

/**
 * The chapters and pages of books. Each action resolves to the record that it
 * created or changed. TrashStore deletes them.
 */
export const BookStore = types
  .model('BookStore')
  .views(self => ({
    /** Returns {chapter, pages, wordCount} for each live chapter, in order. */
    getSections(bookId) {
      const {libraryStore} = getRoot(self);
      return libraryStore.getChapters(bookId).map(chapter => {
        const pages = libraryStore.getPages(chapter.id);
        return {chapter, pages, wordCount: sumBy(pages, 'wordCount')};
      });
    },

    /** Returns the live pages of a book in reading order. */
    getBookPages(bookId) {
      return self.getSections(bookId).flatMap(section => section.pages);
    },
  }))
  .actions(self => {
    const getLibrary = () => getRoot(self).libraryStore;

    function requireLiveRecord(collectionName, id) {
      if (!getLibrary().isLive(collectionName, id)) {
        throw new RecordNotFoundError(`${collectionName} id ${id} is not live`);
      }
      return getLibrary().getRecord(collectionName, id);
    }

    function putChapter(changes, chapter, index) {
      const library = getLibrary();
      const book = requireLiveRecord('items', chapter.bookId);
      const siblings = library.getChapters(book.id);
      const chapters = insertSibling(siblings, chapter, index);
      putSiblings(library, changes, 'chapters', chapters);
      touchBook(library, changes, book.id);
      return {...chapter, order: chapters.indexOf(chapter)};
    }

    function putPage(changes, page, index) {
      const library = getLibrary();
      const chapter = requireLiveRecord('chapters', page.chapterId);
      const pages = insertSibling(library.getPages(chapter.id), page, index);
      putSiblings(library, changes, 'pages', pages);
      touchBook(library, changes, chapter.bookId);
      return {...page, order: pages.indexOf(page)};
    }

    return {
      /** A new book has one chapter with one page. */
      createBook({title = '', folderId = null} = {}) {
        return getLibrary().commit(changes => {
          getLibrary().assertLiveFolder(folderId);
          const book = createBookRecord({title, folderId});
          const chapter = createChapterRecord({bookId: book.id});
          changes.put('items', book);
          changes.put('chapters', chapter);
          changes.put('pages', createPageRecord({chapterId: chapter.id}));
          return book;
        });
      },

      /** The chapter has no pages, and is the last one unless index is given. */
      addChapter(bookId, {title = '', index = Infinity} = {}) {
        return getLibrary().commit(changes =>
          putChapter(changes, createChapterRecord({bookId, title}), index),
        );
      },

      addPage(chapterId, {title = '', index = Infinity} = {}) {
        return getLibrary().commit(changes =>
          putPage(changes, createPageRecord({chapterId, title}), index),
        );
      },

      renameChapter(chapterId, title) {
        return getLibrary().commit(changes => {
          const chapter = requireLiveRecord('chapters', chapterId);
          const fields = {title: normalizeTitle(title), updatedAt: Date.now()};
          return putChapter(changes, {...chapter, ...fields}, chapter.order);
        });
      },

      renamePage(pageId, title) {
        return getLibrary().commit(changes => {
          const page = requireLiveRecord('pages', pageId);
          const fields = {title: normalizeTitle(title), updatedAt: Date.now()};
          return putPage(changes, {...page, ...fields}, page.order);
        });
      },

      /** index is the chapter's position after the move. */
      moveChapter(chapterId, index) {
        return getLibrary().commit(changes =>
          putChapter(changes, requireLiveRecord('chapters', chapterId), index),
        );
      },

      /**
       * index is the page's position in chapterId after the move. The page keeps
       * its updatedAt, so that a move cannot make stale text win a Merge.
       */
      movePage(pageId, {chapterId, index}) {
        const library = getLibrary();
        return library.commit(changes => {
          const page = requireLiveRecord('pages', pageId);
          if (page.chapterId !== chapterId) {
            const entry = {collectionName: 'pages', record: page};
            removeFromOutline(library, changes, entry);
          }
          return putPage(changes, {...page, chapterId}, index);
        });
      },

      /** A null wordGoal removes the goal. */
      setWordGoal(bookId, wordGoal) {
        return getLibrary().updateRecord('items', bookId, () => ({
          wordGoal,
          updatedAt: Date.now(),
        }));
      },
    };
  });
