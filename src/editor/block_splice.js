/**
 * Returns blocks with `deleteCount` entries from `index` replaced by
 * `splice.blocks`.
 *
 * A list is one block however long it is, so a splice omits the unchanged ends:
 * the first `prefixLength` characters of the first deleted block and the last
 * `suffixLength` characters of the last one carry over.
 */
export function applyBlockSplice(blocks, splice) {
  const {index, deleteCount, prefixLength = 0, suffixLength = 0} = splice;
  const endIndex = index + deleteCount;
  const inserted = [...splice.blocks];
  if (prefixLength > 0) {
    inserted[0] = blocks[index].slice(0, prefixLength) + inserted[0];
  }
  if (suffixLength > 0) {
    inserted[inserted.length - 1] += blocks[endIndex - 1].slice(-suffixLength);
  }
  return blocks.slice(0, index).concat(inserted, blocks.slice(endIndex));
}
