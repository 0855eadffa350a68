import {getAncestry, indexTree, mapTree} from './record_tree';

function listDeletedAncestry(tree, id) {
  return getAncestry(tree, id).filter(record => record.deletedAt !== null);
}

function isInTrash(tree, id) {
  return listDeletedAncestry(tree, id).length > 0;
}

/** Sets deletedAt on each deleted record that is, or contains, one of ids. */
function updateDeletedAncestry(library, ids, deletedAt) {
  const tree = indexTree(library);
  const records = new Set(ids.flatMap(id => listDeletedAncestry(tree, id)));
  return mapTree(library, record =>
    records.has(record) ? {...record, deletedAt} : record,
  );
}

/**
 * Returns {library, trashedCount}. Each of localOnlyIds that was outside Trash
 * stays outside it, with its ancestors. Whatever else the merge puts in Trash
 * gets a full retention period, through every deleted record that contains it.
 */
export function mergeTrash(local, merged, {localOnlyIds, now}) {
  const localTree = indexTree(local);
  const protectedIds = localOnlyIds.filter(id => !isInTrash(localTree, id));
  const library = updateDeletedAncestry(merged, protectedIds, null);

  const tree = indexTree(library);
  const trashedIds = [...tree.keys()].filter(
    id =>
      isInTrash(tree, id) &&
      (tree.get(id) !== localTree.get(id) || !isInTrash(localTree, id)),
  );
  return {
    library: updateDeletedAncestry(library, trashedIds, now),
    trashedCount: trashedIds.length,
  };
}
