import {getShardIndex, getShardKey} from '../../src/storage/collections';
import {
  NewerStorageVersionError,
  UnreadableDataError,
} from '../../src/utils/errors';
import {createTestStore} from '../support/create_test_store';
import {
  addNotes,
  addVersion,
  replaceNoteBody,
} from '../support/library_builders';
import {readStoredValues} from '../support/stored_state';

const NOTE_ID = 'note';
const VERSIONS_KEY = getShardKey('versions', getShardIndex(NOTE_ID));

/** Stores one note, overwrites valuesByKey and restarts. */
async function launchWithValues(valuesByKey) {
  const {libraryStore, services} = await createTestStore();
  await addNotes(libraryStore, [{id: NOTE_ID, bodyHtml: '<p>one</p>'}]);
  await services.keyValueStore.setMany(valuesByKey);
  return createTestStore(services);
}

it.each([
  ['folders/00', '[{"id":'],
  ['folders/00', '{}'],
  ['folders/00', '[null]'],
  ['folders/00', ''],
  ['settings', '[]'],
  ['storageMetadata', 'null'],
])('fails the launch when %s holds "%s"', async (key, value) => {
  const {launchError} = await launchWithValues({[key]: value});

  expect(launchError).toBeInstanceOf(UnreadableDataError);
});

it('refuses commits after a failed launch', async () => {
  const {libraryStore} = await launchWithValues({'folders/00': '{'});

  await expect(libraryStore.renameItem(NOTE_ID, 'New')).rejects.toThrow(
    UnreadableDataError,
  );
});

it('reads the other keys when one key fails its batch', async () => {
  const {services} = await launchWithValues({});
  const {getMany} = services.keyValueStore;
  services.keyValueStore.getMany = keys =>
    keys.includes('pages/05')
      ? Promise.reject(new Error('Row too big'))
      : getMany(keys);

  const {libraryStore} = await createTestStore(services);

  expect(libraryStore.unreadableKeys).toEqual(['pages/05']);
  expect(libraryStore.liveItems).toHaveLength(1);
});

it('launches again after clearLibrary replaces an unreadable shard', async () => {
  const rootStore = await launchWithValues({'folders/00': '{', fonts: '{'});

  await rootStore.libraryStore.commit(changes => changes.clearLibrary());
  await rootStore.launchApp();

  expect(rootStore.launchStatus).toBe('ready');
});

it('reports a missing body instead of returning empty text', async () => {
  const {libraryStore} = await createTestStore();

  await expect(libraryStore.readBody('missing')).rejects.toThrow(
    UnreadableDataError,
  );
});

describe('a newer storage version', () => {
  const NEWER_VALUES = {storageMetadata: '{"storageVersion":2}'};

  it('fails the launch', async () => {
    const {launchError} = await launchWithValues(NEWER_VALUES);

    expect(launchError).toBeInstanceOf(NewerStorageVersionError);
  });

  it('is not overwritten by clearLibrary', async () => {
    const {libraryStore, services} = await launchWithValues(NEWER_VALUES);
    const expectedValues = await readStoredValues(services);

    await expect(
      libraryStore.commit(changes => changes.clearLibrary()),
    ).rejects.toThrow(UnreadableDataError);

    expect(await readStoredValues(services)).toEqual(expectedValues);
  });
});

describe('an unreadable versions shard', () => {
  it('does not block a save', async () => {
    const {libraryStore} = await launchWithValues({[VERSIONS_KEY]: '{'});

    const {bodyId} = await replaceNoteBody(libraryStore, NOTE_ID, '<p>two</p>');

    expect(await libraryStore.readBody(bodyId)).toBe('<p>two</p>');
  });

  it('is not overwritten', async () => {
    const {libraryStore, services} = await launchWithValues({
      [VERSIONS_KEY]: '{',
    });

    await expect(addVersion(libraryStore, {ownerId: NOTE_ID})).rejects.toThrow(
      UnreadableDataError,
    );

    expect((await readStoredValues(services))[VERSIONS_KEY]).toBe('{');
  });
});
