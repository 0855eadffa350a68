import fc from 'fast-check';
import {OWNER_COLLECTION_NAMES} from '../../src/storage/collections';
import {listDescendants} from '../../src/utils/folder_tree';
import {groupByField} from '../../src/utils/record_index';
import {createTestStore} from '../support/create_test_store';
import {addFolderPath, addOutline} from '../support/library_builders';
import {operationArbitrary, runOperation} from '../support/library_operations';
import {
  listReferencedResourceIds,
  listStoredResourceIds,
} from '../support/stored_state';

/** Calls checkInvariant(rootStore) after each operation of many random sequences. */
function assertInvariant(checkInvariant) {
  const operationLists = fc.array(operationArbitrary, {
    minLength: 40,
    maxLength: 40,
  });
  return fc.assert(
    fc.asyncProperty(operationLists, async operations => {
      const rootStore = await createTestStore();
      const {libraryStore} = rootStore;
      await addFolderPath(libraryStore, [...'1234567']);
      const [folder] = await addFolderPath(libraryStore, [...'ABC']);
      await addOutline(
        libraryStore,
        {One: ['a', 'b'], Two: ['c']},
        {folderId: folder.id},
      );
      for (const operation of operations) {
        await runOperation(rootStore, operation);
        await checkInvariant(rootStore);
      }
    }),
    {numRuns: 40},
  );
}

it('keeps every folder reachable from the top level', () =>
  assertInvariant(({libraryStore}) => {
    const folders = libraryStore.listRecords('folders');

    expect(
      listDescendants(groupByField(folders, 'parentId'), null),
    ).toHaveLength(folders.length);
  }));

it('keeps live folders within 8 levels', () =>
  assertInvariant(({libraryStore}) => {
    const depths = libraryStore.liveFolders.map(
      ({id}) => libraryStore.getFolderPath(id).length,
    );

    expect(Math.max(0, ...depths)).toBeLessThanOrEqual(8);
  }));

it('leaves no record without its parent', () =>
  assertInvariant(({libraryStore: {listRecords, getRecord}}) => {
    const parentReferences = [
      ...listRecords('items').map(item => ['folders', item.folderId]),
      ...listRecords('chapters').map(chapter => ['items', chapter.bookId]),
      ...listRecords('pages').map(page => ['chapters', page.chapterId]),
      ...[...listRecords('media'), ...listRecords('versions')].map(record => [
        OWNER_COLLECTION_NAMES[record.ownerType],
        record.ownerId,
      ]),
    ];

    expect(
      parentReferences.filter(
        ([name, id]) => id !== null && !getRecord(name, id),
      ),
    ).toEqual([]);
  }));

it('stores exactly the bodies and files that records reference', () =>
  assertInvariant(async ({libraryStore, services}) => {
    expect(await listStoredResourceIds(services)).toEqual(
      await listReferencedResourceIds(libraryStore),
    );
  }));

it('leaves no gap in order', () =>
  assertInvariant(({libraryStore: {listRecords, getChapters, getPages}}) => {
    const siblingLists = [
      ...listRecords('items').map(book => getChapters(book.id)),
      ...listRecords('chapters').map(chapter => getPages(chapter.id)),
    ];

    expect(
      siblingLists.filter(records =>
        records.some(({order}, index) => order !== index),
      ),
    ).toEqual([]);
  }));
