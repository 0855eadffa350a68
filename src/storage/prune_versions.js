import difference from 'lodash/difference';
import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

const DEFAULT_VERSION_LIMIT = 30;
const REDUCED_VERSION_LIMIT = 6;
const LIBRARY_VERSION_THRESHOLD = 50000;

/**
 * Returns how many versions one document keeps. The reduced limit holds a shard
 * near 400 KB at 10,000 documents; Android reads at most 2 MiB per value.
 */
export function getVersionLimit(libraryVersionCount) {
  return libraryVersionCount > LIBRARY_VERSION_THRESHOLD
    ? REDUCED_VERSION_LIMIT
    : DEFAULT_VERSION_LIMIT;
}

/** Returns the time since the preceding version, as a fraction of that one's age. */
function getRelativeInterval(sortedVersions, index) {
  const precedingTime = sortedVersions[index - 1].createdAt;
  const interval = sortedVersions[index].createdAt - precedingTime;
  return (
    interval / Math.max(1, sortedVersions.at(-1).createdAt - precedingTime)
  );
}

/**
 * Returns the versions of one document to remove so that versionLimit remain.
 * A third of the limit is reserved for the newest versions, and a third for the
 * newest that have a reason. The others are thinned so that intervals grow with
 * age, and the oldest stays, so a burst of edits cannot evict all older history.
 * A version dated after now comes from a wrong clock and is not among the newest.
 */
export function selectVersionsToPrune(versions, versionLimit, now = Infinity) {
  const keptVersions = sortBy(versions, 'createdAt');
  const pastVersions = keptVersions.filter(({createdAt}) => createdAt <= now);
  const reservedCount = Math.floor(versionLimit / 3);
  const reservedVersions = new Set([
    ...pastVersions.slice(-reservedCount),
    ...pastVersions.filter(version => version.reason).slice(-reservedCount),
  ]);
  while (keptVersions.length > versionLimit) {
    const candidateIndexes = range(1, keptVersions.length).filter(
      index => !reservedVersions.has(keptVersions[index]),
    );
    const prunedIndex = minBy(candidateIndexes, index =>
      getRelativeInterval(keptVersions, index),
    );
    keptVersions.splice(prunedIndex, 1);
  }
  return difference(versions, keptVersions);
}
