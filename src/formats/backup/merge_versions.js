import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import takeRight from 'lodash/takeRight';
import {createVersion} from '../../storage/create_version';
import {
  getVersionLimit,
  selectVersionsToPrune,
} from '../../storage/prune_versions';
import {groupByField, indexById} from '../../utils/record_index';
import {getOwner} from './record_tree';

/**
 * Returns {versions, conflictCount}. Incoming versions fill the room that each
 * document has left, newest first, so they never evict local ones. The body of
 * each of losingDocuments then becomes a version, unless one already equals it.
 */
export function mergeVersions(
  localVersions,
  incomingVersions,
  {losingDocuments, hasSameBody, now},
) {
  const versionLimit = getVersionLimit(localVersions.length);
  const versionsByOwner = groupByField(localVersions, 'ownerId');
  const localVersionsById = indexById(localVersions);
  const newVersions = incomingVersions.filter(
    ({id}) => !localVersionsById.has(id),
  );

  for (const [ownerId, candidates] of groupByField(newVersions, 'ownerId')) {
    const versions = versionsByOwner.get(ownerId) ?? [];
    const freeCount = versionLimit - versions.length;
    versions.push(...takeRight(sortBy(candidates, 'createdAt'), freeCount));
    versionsByOwner.set(ownerId, versions);
  }

  let conflictCount = 0;
  for (const record of losingDocuments) {
    const versions = versionsByOwner.get(record.id) ?? [];
    if (!versions.some(version => hasSameBody(version, record))) {
      const {ownerType} = getOwner(record);
      const prunedVersions = selectVersionsToPrune(
        versions,
        versionLimit - 1,
        now,
      );
      versionsByOwner.set(record.id, [
        ...difference(versions, prunedVersions),
        createVersion({ownerType, record, createdAt: now, reason: 'merge'}),
      ]);
      conflictCount += 1;
    }
  }
  return {versions: [...versionsByOwner.values()].flat(), conflictCount};
}
