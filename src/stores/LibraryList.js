import memoize from 'lodash/memoize';
import {getRoot, types} from 'mobx-state-tree';
import {createIncrementalSorter} from '../utils/incremental_sorter';
import {createComparator} from './library/create_comparator';

/** What the Library screen lists: the current folder's content, sorted. */
export const LibraryListStore = types
  .model('LibraryListStore', {
    /** The path of the folder that the user opened last, outermost first. */
    openedPathIds: types.frozen([]),
  })
  .views(self => {
    const getItemSorter = memoize(
      (sortOrder, language) =>
        createIncrementalSorter(createComparator(sortOrder, language)),
      (sortOrder, language) => `${sortOrder}/${language}`,
    );

    return {
      /** Null for All items. After a deletion, it is the nearest live ancestor. */
      get currentFolderId() {
        const {liveFoldersById} = getRoot(self).libraryStore;
        return (
          self.openedPathIds.findLast(id => liveFoldersById.has(id)) ?? null
        );
      },

      get currentPath() {
        return getRoot(self).libraryStore.getFolderPath(self.currentFolderId);
      },

      get sortedItems() {
        const {libraryStore, settingsStore} = getRoot(self);
        const sortItems = getItemSorter(
          settingsStore.sortOrder,
          settingsStore.language,
        );
        return sortItems(libraryStore.liveItems);
      },

      /** All items lists the notes and books of every folder. */
      get items() {
        const {currentFolderId, sortedItems} = self;
        return currentFolderId === null
          ? sortedItems
          : sortedItems.filter(item => item.folderId === currentFolderId);
      },

      /** In the sidebar's order, by name, whatever the sort order of items. */
      get subfolders() {
        const {sortedFoldersByParentId} = getRoot(self).sidebarStore;
        return sortedFoldersByParentId.get(self.currentFolderId) ?? [];
      },

      get rows() {
        return self.subfolders.concat(self.items);
      },
    };
  })
  .actions(self => ({
    openFolder(folderId) {
      const {libraryStore, sidebarStore} = getRoot(self);
      const path = libraryStore.getFolderPath(folderId);
      self.openedPathIds = path.map(folder => folder.id);
      sidebarStore.expandPath(path.at(-1)?.parentId ?? null);
    },

    openParentFolder() {
      self.openFolder(self.currentPath.at(-1)?.parentId ?? null);
    },
  }));
