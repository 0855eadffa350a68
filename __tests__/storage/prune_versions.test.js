import fc from 'fast-check';
import difference from 'lodash/difference';
import times from 'lodash/times';
import {
  getVersionLimit,
  selectVersionsToPrune,
} from '../../src/storage/prune_versions';

const MINUTE_MS = 60 * 1000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const VERSION_LIMIT = 30;

function createSeries(versionCount, {startTime = 0, intervalMs, reason}) {
  return times(versionCount, index => ({
    createdAt: startTime + index * intervalMs,
    reason,
  }));
}

function pruneVersions(versions) {
  return difference(versions, selectVersionsToPrune(versions, VERSION_LIMIT));
}

/** Prunes after each version, as saving does. */
function addVersions(versions) {
  return versions.reduce(
    (kept, version) => pruneVersions([...kept, version]),
    [],
  );
}

it('keeps as many versions as the limit allows', () => {
  const version = fc.record({
    createdAt: fc.nat(50),
    reason: fc.constantFrom(undefined, 'deletion'),
  });

  fc.assert(
    fc.property(fc.array(version, {maxLength: 60, size: 'max'}), versions => {
      expect(pruneVersions(versions)).toHaveLength(
        Math.min(versions.length, VERSION_LIMIT),
      );
    }),
  );
});

it('keeps the oldest version and the ten newest', () => {
  const versions = createSeries(200, {intervalMs: DAY_MS});

  expect(addVersions(versions)).toEqual(
    expect.arrayContaining([versions[0], ...versions.slice(-10)]),
  );
});

it.each([undefined, 'deletion'])(
  'keeps older history through a burst of versions with reason %s',
  reason => {
    const dailyVersions = createSeries(30, {intervalMs: DAY_MS});
    const burst = createSeries(500, {
      startTime: 30 * DAY_MS,
      intervalMs: MINUTE_MS,
      reason,
    });

    const keptVersions = addVersions([...dailyVersions, ...burst]);

    expect(difference(keptVersions, burst).length).toBeGreaterThanOrEqual(8);
  },
);

it('keeps a version with a reason in the middle of a burst', () => {
  const versions = createSeries(500, {intervalMs: MINUTE_MS});
  versions[101].reason = 'deletion';

  expect(addVersions(versions)).toContain(versions[101]);
});

it('reduces the limit once the library holds more than 50,000 versions', () => {
  expect([50000, 50001].map(getVersionLimit)).toEqual([30, 6]);
});

it('keeps a new version after the clock was set back', () => {
  const versions = [
    {createdAt: 0},
    ...createSeries(29, {startTime: 30 * DAY_MS, intervalMs: DAY_MS}),
  ];
  const newVersion = {createdAt: MINUTE_MS};

  expect(
    selectVersionsToPrune([...versions, newVersion], VERSION_LIMIT, MINUTE_MS),
  ).not.toContain(newVersion);
});
