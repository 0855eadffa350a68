/** Returns the ids from the top-level folder down to folderId; [] for null. */
export function getPathIds(foldersById, folderId) {
  const pathIds = [];
  let folder = foldersById.get(folderId);
  while (folder) {
    pathIds.unshift(folder.id);
    folder = foldersById.get(folder.parentId);
  }
  return pathIds;
}

/**
 * Returns {folder, depth, hasChildren} for each descendant of parentId, parents
 * first, with depth 0 for its children. It descends where isExpanded(folder) is true.
 */
export function listDescendants(
  foldersByParentId,
  parentId,
  isExpanded = () => true,
) {
  const rows = [];

  function addChildren(folderId, depth) {
    for (const folder of foldersByParentId.get(folderId) ?? []) {
      rows.push({folder, depth, hasChildren: foldersByParentId.has(folder.id)});
      if (isExpanded(folder)) {
        addChildren(folder.id, depth + 1);
      }
    }
  }

  addChildren(parentId, 0);
  return rows;
}

/** Returns the number of levels that folderId and its descendants occupy. */
export function getSubtreeHeight(foldersByParentId, folderId) {
  return listDescendants(foldersByParentId, folderId).reduce(
    (height, {depth}) => Math.max(height, depth + 2),
    1,
  );
}
