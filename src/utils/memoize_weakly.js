/** Caches computeValue(key) for as long as key, an immutable object, is reachable. */
export function memoizeWeakly(computeValue) {
  const valuesByKey = new WeakMap();

  return function getValue(key) {
    if (!valuesByKey.has(key)) {
      valuesByKey.set(key, computeValue(key));
    }
    return valuesByKey.get(key);
  };
}
