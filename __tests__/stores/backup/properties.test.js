import fc from 'fast-check';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {
  createBackupFile,
  restoreBackupFile,
} from '../../support/backup_actions';
import {
  consistentContents,
  inconsistentContents,
} from '../../support/backup_arbitraries';
import {buildBackup} from '../../support/backup_builders';
import {
  createStoreWithContents,
  listUnreferencedResources,
  readLibraryContents,
} from '../../support/library_contents';

function assertForLibraryPairs(secondArbitrary, checkPair) {
  return fc.assert(
    fc.asyncProperty(consistentContents, secondArbitrary, checkPair),
    {numRuns: Number(process.env.RUNS ?? 25)},
  );
}

/** Calls checkMerge({rootStore, local, incoming, merged}) for random merges. */
function assertForMerges(checkMerge) {
  return assertForLibraryPairs(
    inconsistentContents,
    async (local, incoming) => {
      const rootStore = await createStoreWithContents(local);
      await restoreBackupFile(rootStore, buildBackup(incoming), 'merge');
      const merged = await readLibraryContents(rootStore);
      await checkMerge({rootStore, local, incoming, merged});
    },
  );
}

const listIds = records => records.map(record => record.id);
const listRecords = contents => Object.values(contents).flat();

/** A restore restarts the retention period, so only the Trash state is compared. */
function omitTrashTimes(contents) {
  return mapValues(contents, records =>
    records.map(record => ({...record, deletedAt: Boolean(record.deletedAt)})),
  );
}

it('preserves any library through a round trip over any other', () =>
  assertForLibraryPairs(consistentContents, async (original, replaced) => {
    const sourceStore = await createStoreWithContents(original);
    const targetStore = await createStoreWithContents(replaced);

    const backup = await createBackupFile(sourceStore);
    await restoreBackupFile(targetStore, backup, 'replace');

    expect(omitTrashTimes(await readLibraryContents(targetStore))).toEqual(
      omitTrashTimes(mapValues(original, records => sortBy(records, 'id'))),
    );
  }));

it('gives the same library whether a backup is merged once or twice', () =>
  assertForMerges(async ({rootStore, incoming, merged}) => {
    await restoreBackupFile(rootStore, buildBackup(incoming), 'merge');

    expect(await readLibraryContents(rootStore)).toEqual(merged);
  }));

it('keeps every record and every text of both sides of a merge', () =>
  assertForMerges(({local, incoming, merged}) => {
    const listTexts = records =>
      records
        .filter(record => record.bodyHtml)
        .map(({id, ownerId = id, bodyHtml}) => ({ownerId, bodyHtml}));
    const inputRecords = [...listRecords(local), ...listRecords(incoming)];
    // Versions are immutable, so one id stands for one text.
    const incomingTexts = listTexts(
      listRecords(incoming).filter(
        ({id}) => !listIds(local.versions).includes(id),
      ),
    );

    expect(listIds(listRecords(merged))).toEqual(
      expect.arrayContaining(listIds(inputRecords)),
    );
    expect(listTexts(listRecords(merged))).toEqual(
      expect.arrayContaining([
        ...listTexts(listRecords(local)),
        ...incomingTexts,
      ]),
    );
  }));

it('leaves a consistent library after any merge', () =>
  assertForMerges(async ({rootStore, merged}) => {
    const {folders, items, chapters, pages, media, versions} = merged;
    const references = [
      [folders, 'parentId', folders],
      [items, 'folderId', folders],
      [chapters, 'bookId', items],
      [pages, 'chapterId', chapters],
      [[...media, ...versions], 'ownerId', [...items, ...pages]],
    ];
    const siblingGroups = groupBy(
      [...chapters, ...pages].filter(record => record.deletedAt === null),
      record => record.bookId ?? record.chapterId,
    );

    for (const [records, field, parents] of references) {
      expect([null, ...listIds(parents)]).toEqual(
        expect.arrayContaining(records.map(record => record[field])),
      );
    }
    for (const folder of folders) {
      const ancestors = rootStore.libraryStore.listAncestors('folders', folder);
      expect(ancestors.length).toBeLessThan(8);
    }
    for (const siblings of Object.values(siblingGroups)) {
      const orders = sortBy(siblings.map(sibling => sibling.order));
      expect(orders).toEqual(range(siblings.length));
    }
    expect(await listUnreferencedResources(rootStore)).toEqual([]);
  }));
