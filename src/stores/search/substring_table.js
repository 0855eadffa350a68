/**
 * Finds values by any substring of their keys. The keys are the lines of one
 * string, because one native scan is far faster than a call for each key.
 */
export function createSubstringTable() {
  const valuesByLineEnd = new Map();
  let lines = '';

  function addValue(key, value) {
    lines += `${key.replaceAll('\n', ' ')}\n`;
    valuesByLineEnd.set(lines.length - 1, value);
  }

  /** Returns the value of each key that contains term, which has no whitespace. */
  function findValues(term) {
    const values = [];
    let matchIndex = lines.indexOf(term);
    while (matchIndex !== -1) {
      const lineEnd = lines.indexOf('\n', matchIndex);
      values.push(valuesByLineEnd.get(lineEnd));
      matchIndex = lines.indexOf(term, lineEnd);
    }
    return values;
  }

  return {addValue, findValues};
}
