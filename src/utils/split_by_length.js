/** Returns values in consecutive groups. A group ends once it reaches groupLength. */
export function splitByLength(values, getLength, groupLength) {
  const groups = [];
  let length = Infinity;
  for (const value of values) {
    if (length >= groupLength) {
      groups.push([]);
      length = 0;
    }
    groups[groups.length - 1].push(value);
    length += getLength(value);
  }
  return groups;
}
