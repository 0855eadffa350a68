import times from 'lodash/times';
import {mergeVersions} from '../../../src/formats/backup/merge_versions';
import {getVersionLimit} from '../../../src/storage/prune_versions';

const NOW = 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

function createVersionAt(createdAt) {
  return {id: `v${createdAt}`, ownerId: 'note', createdAt};
}

it('keeps the latest version when the others are dated in the future', () => {
  const latestVersion = createVersionAt(NOW - 1);
  const futureVersions = times(getVersionLimit(0) - 2, index =>
    createVersionAt(NOW + (index + 1) * DAY_MS),
  );

  const {versions} = mergeVersions(
    [createVersionAt(0), latestVersion, ...futureVersions],
    [],
    {
      losingDocuments: [{id: 'note', kind: 'note', bodyId: 'losing'}],
      hasSameBody: () => false,
      now: NOW,
    },
  );

  expect(versions).toContain(latestVersion);
});
