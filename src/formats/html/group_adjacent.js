/** Splits values into arrays of neighbours for which getKey returns the same key. */
export function groupAdjacent(values, getKey) {
  const groups = [];
  let previousKey;
  for (const value of values) {
    const key = getKey(value);
    if (groups.length > 0 && key === previousKey) {
      groups.at(-1).push(value);
    } else {
      groups.push([value]);
    }
    previousKey = key;
  }
  return groups;
}
