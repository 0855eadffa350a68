import {BodyTooLargeError, StorageFullError} from '../../src/utils/errors';
import {MAX_BODY_BYTES} from '../../src/utils/limits';
import {createTestStore} from '../support/create_test_store';
import {addMedia, addNotes, replaceNoteBody} from '../support/library_builders';
import {listStoredResourceIds, readStoredValues} from '../support/stored_state';

it('writes nothing at the first launch', async () => {
  const {services} = await createTestStore();

  expect(await readStoredValues(services)).toEqual({});
});

it('stores the storage version with the first record', async () => {
  const {libraryStore, services} = await createTestStore();

  await libraryStore.createNote();

  const {storageMetadata} = await readStoredValues(services);
  expect(JSON.parse(storageMetadata)).toEqual({storageVersion: 1});
});

it.each([
  [300, 10000],
  [10000, 100],
])('saves and loads %i notes of %i bytes', async (noteCount, byteLength) => {
  const {libraryStore, services} = await createTestStore();
  const bodies = Array.from(
    {length: noteCount},
    (_, index) => `<p>${String(index).padEnd(byteLength, ' word')}</p>`,
  );
  const notes = await addNotes(
    libraryStore,
    bodies.map(bodyHtml => ({bodyHtml})),
  );

  const reloadedStore = (await createTestStore(services)).libraryStore;

  const bodyIds = notes.map(
    ({id}) => reloadedStore.getRecord('items', id).bodyId,
  );
  expect(await reloadedStore.readBodies(bodyIds)).toEqual(bodies);
});

it('applies concurrent commits to one record in turn', async () => {
  const {libraryStore} = await createTestStore();
  const note = await libraryStore.createNote();

  await Promise.all([
    libraryStore.renameItem(note.id, 'Renamed'),
    libraryStore.setItemPinned(note.id, true),
  ]);

  expect(libraryStore.liveItems).toMatchObject([
    {title: 'Renamed', isPinned: true},
  ]);
});

it('removes the body that a commit supersedes', async () => {
  const {libraryStore, services} = await createTestStore();
  const note = await libraryStore.createNote({bodyHtml: '<p>one</p>'});

  const {bodyId} = await replaceNoteBody(libraryStore, note.id, '<p>two</p>');

  expect(await listStoredResourceIds(services)).toEqual([bodyId]);
});

it('keeps a body that a commit hands to another record', async () => {
  const {libraryStore} = await createTestStore();
  const note = await libraryStore.createNote({bodyHtml: '<p>one</p>'});

  await libraryStore.commit(changes => {
    changes.put('items', {...note, bodyId: null});
    changes.put('versions', {
      id: 'version',
      ownerId: note.id,
      bodyId: note.bodyId,
    });
  });

  expect(await libraryStore.readBody(note.bodyId)).toBe('<p>one</p>');
});

it('keeps a committed body when a media record has the same id', async () => {
  const {libraryStore, services} = await createTestStore();

  await libraryStore.withStaging(async staging => {
    const [bodyFields] = await staging.writeBodies(['<p>one</p>']);
    await libraryStore.commit(changes => {
      changes.put('items', {id: '1', ...bodyFields});
      changes.put('media', {id: '1'});
    });
  });

  expect(await listStoredResourceIds(services)).toHaveLength(1);
});

it('removes a staged body when its commit fails', async () => {
  const {libraryStore, services} = await createTestStore();
  services.writeFaults.failWriteAt(2);

  await expect(
    libraryStore.createNote({bodyHtml: '<p>one</p>'}),
  ).rejects.toThrow('Simulated');

  expect(await readStoredValues(services)).toEqual({});
});

it('keeps the records in memory unchanged when the disk is full', async () => {
  const {libraryStore, services} = await createTestStore();
  const note = await libraryStore.createNote({title: 'Before'});
  services.writeFaults.setDiskFull(true);

  await expect(libraryStore.renameItem(note.id, 'After')).rejects.toThrow(
    StorageFullError,
  );

  expect(libraryStore.liveItems).toEqual([note]);
});

it('measures the body limit in UTF-8 bytes', async () => {
  const {libraryStore} = await createTestStore();
  const bodyHtml = `<p>${'я'.repeat(MAX_BODY_BYTES / 2)}</p>`;

  await expect(addNotes(libraryStore, [{bodyHtml}])).rejects.toThrow(
    BodyTooLargeError,
  );
});

describe('a record deleted while a snapshot is read', () => {
  async function deleteDuringSnapshot() {
    const {libraryStore, trashStore, services} = await createTestStore();
    const note = await libraryStore.createNote({bodyHtml: '<p>one</p>'});
    await addMedia(libraryStore, services, {ownerId: note.id});
    const idsDuringRead = await libraryStore.readSnapshot(async () => {
      await trashStore.deleteNow('items', note.id);
      return listStoredResourceIds(services);
    });
    return {idsDuringRead, idsAfterRead: await listStoredResourceIds(services)};
  }

  it('keeps its body and file during the read', async () => {
    expect((await deleteDuringSnapshot()).idsDuringRead).toHaveLength(2);
  });

  it('loses its body and file after the read', async () => {
    expect((await deleteDuringSnapshot()).idsAfterRead).toEqual([]);
  });
});
