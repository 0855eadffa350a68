import {MAX_FOLDER_DEPTH} from '../../utils/limits';
import {indexById} from '../../utils/record_index';

/**
 * Returns folders as a tree of at most MAX_FOLDER_DEPTH levels. A folder that
 * closes a cycle or lacks its parent moves to the top level, and one that is too
 * deep moves up to the last level. Other folders keep their identity.
 */
export function repairFolders(folders) {
  const foldersById = indexById(folders);
  const depthsById = new Map();

  function attachFolder(folder) {
    const parentDepth = depthsById.get(folder.parentId) ?? 0;
    let {parentId} = folder;
    if (parentDepth === 0) {
      parentId = null;
    } else if (parentDepth === MAX_FOLDER_DEPTH) {
      parentId = foldersById.get(parentId).parentId;
    }
    if (parentId !== folder.parentId) {
      foldersById.set(folder.id, {...folder, parentId});
    }
    depthsById.set(folder.id, Math.min(parentDepth + 1, MAX_FOLDER_DEPTH));
  }

  for (const {id} of folders) {
    const unattached = new Set();
    let folder = foldersById.get(id);
    while (folder && !depthsById.has(folder.id) && !unattached.has(folder)) {
      unattached.add(folder);
      folder = foldersById.get(folder.parentId);
    }
    [...unattached].reverse().forEach(attachFolder);
  }
  return [...foldersById.values()];
}
