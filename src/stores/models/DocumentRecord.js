import {getEnv, types} from 'mobx-state-tree';
import {OWNER_COLLECTION_NAMES} from '../../storage/collections';

/**
 * Finds the record of a note or page, and its surroundings, in the library. Its
 * environment holds the stores that it reads.
 */
export const DocumentRecord = types
  .model('DocumentRecord', {
    id: types.string,
    ownerType: types.enumeration(Object.keys(OWNER_COLLECTION_NAMES)),
    /** {folderId} for a note that did not exist when it was opened. */
    draft: types.frozen(null),
  })
  .views(self => {
    const {bookStore, libraryStore} = getEnv(self);

    function getAdjacentPageId(offset) {
      const pages = bookStore.getBookPages(self.chapter?.bookId);
      const index = pages.findIndex(page => page.id === self.id);
      return index === -1 ? null : pages[index + offset]?.id ?? null;
    }

    return {
      get isPage() {
        return self.ownerType === 'page';
      },

      get collectionName() {
        return OWNER_COLLECTION_NAMES[self.ownerType];
      },

      /** undefined before a draft's first save and after permanent deletion. */
      get record() {
        return libraryStore.getRecord(self.collectionName, self.id);
      },

      get isStored() {
        return self.record !== undefined;
      },

      get isInTrash() {
        return (
          self.isStored && !libraryStore.isLive(self.collectionName, self.id)
        );
      },

      /** undefined for a note. */
      get chapter() {
        const chapterId = self.record?.chapterId;
        return chapterId && libraryStore.getRecord('chapters', chapterId);
      },

      get previousPageId() {
        return getAdjacentPageId(-1);
      },

      get nextPageId() {
        return getAdjacentPageId(1);
      },

      get attachments() {
        return libraryStore
          .getMedia(self.id)
          .filter(media => media.kind === 'attachment')
          .sort((first, second) =>
            first.fileName.localeCompare(second.fileName),
          );
      },
    };
  });
