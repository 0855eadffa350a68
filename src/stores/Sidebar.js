import union from 'lodash/union';
import xor from 'lodash/xor';
import {getRoot, types} from 'mobx-state-tree';
import {listDescendants} from '../utils/folder_tree';
import {groupByField} from '../utils/record_index';
import {createTextComparator} from './library/create_comparator';

export const SidebarStore = types
  .model('SidebarStore', {
    /** Whether the sidebar covers the content of a narrow window. */
    isDrawerOpen: false,
    /** Whether a wide window omits the sidebar, as in focus mode. */
    isHidden: false,
    expandedFolderIds: types.frozen([]),
  })
  .views(self => ({
    get sortedFoldersByParentId() {
      const {libraryStore, settingsStore} = getRoot(self);
      const compareText = createTextComparator(settingsStore.language);
      const folders = [...libraryStore.liveFolders].sort((first, second) =>
        compareText(first.name, second.name),
      );
      return groupByField(folders, 'parentId');
    },

    /** {folder, depth, hasChildren, isExpanded} for each visible row of the tree. */
    get rows() {
      const expandedIds = new Set(self.expandedFolderIds);
      const isExpanded = folder => expandedIds.has(folder.id);
      return listDescendants(
        self.sortedFoldersByParentId,
        null,
        isExpanded,
      ).map(row => ({...row, isExpanded: isExpanded(row.folder)}));
    },
  }))
  .actions(self => ({
    openDrawer() {
      self.isDrawerOpen = true;
    },

    closeDrawer() {
      self.isDrawerOpen = false;
    },

    setHidden(isHidden) {
      self.isHidden = isHidden;
    },

    toggleFolder(folderId) {
      self.expandedFolderIds = xor(self.expandedFolderIds, [folderId]);
    },

    /** Expands folderId and its ancestors, which makes its children visible. */
    expandPath(folderId) {
      const path = getRoot(self).libraryStore.getFolderPath(folderId);
      const pathIds = path.map(folder => folder.id);
      self.expandedFolderIds = union(self.expandedFolderIds, pathIds);
    },
  }));
