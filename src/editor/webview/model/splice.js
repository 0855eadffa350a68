/** Returns a copy of values with deleteCount entries from index replaced. */
export function replaceRange(values, index, deleteCount, inserted) {
  return values
    .slice(0, index)
    .concat(inserted, values.slice(index + deleteCount));
}

/**
 * Returns the smallest `{index, deleteCount, inserted}` that turns oldValues
 * into newValues while deleting and inserting at least one value.
 */
export function findChangedRange(oldValues, newValues, areEqual) {
  const maxSharedCount = Math.min(oldValues.length, newValues.length) - 1;
  let index = 0;
  while (
    index < maxSharedCount &&
    areEqual(oldValues[index], newValues[index])
  ) {
    index += 1;
  }
  let oldEnd = oldValues.length;
  let newEnd = newValues.length;
  while (
    Math.min(oldEnd, newEnd) > index + 1 &&
    areEqual(oldValues[oldEnd - 1], newValues[newEnd - 1])
  ) {
    oldEnd -= 1;
    newEnd -= 1;
  }
  return {
    index,
    deleteCount: oldEnd - index,
    inserted: newValues.slice(index, newEnd),
  };
}
