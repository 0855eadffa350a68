import {createTestStore} from '../support/create_test_store';
import {
  addMedia,
  addVersion,
  replaceNoteBody,
} from '../support/library_builders';
import {listStoredResourceIds} from '../support/stored_state';

const IMAGE_HTML = '<p><img src="media:image" /></p>';

/** Stores an empty note that owns one media record with id "image". */
async function createNoteWithMedia(mediaFields) {
  const {libraryStore, trashStore, services} = await createTestStore();
  const note = await libraryStore.createNote();
  const media = await addMedia(libraryStore, services, {
    id: 'image',
    ownerId: note.id,
    ...mediaFields,
  });
  return {libraryStore, trashStore, services, note, media};
}

async function collectAfterRestart(services) {
  const {libraryStore} = await createTestStore(services);
  await libraryStore.collectGarbage();
  return listStoredResourceIds(services);
}

it('removes a body that no record references', async () => {
  const {services} = await createTestStore();
  await services.keyValueStore.setMany({'bodies/orphan': '<p>one</p>'});

  expect(await collectAfterRestart(services)).toEqual([]);
});

it('removes a file that no record references', async () => {
  const {libraryStore, services} = await createTestStore();
  await services.fileSystem.addFile(
    libraryStore.resolvePath('media/orphan'),
    new Uint8Array(1),
  );

  expect(await collectAfterRestart(services)).toEqual([]);
});

it('removes an image that no body shows', async () => {
  const {services} = await createNoteWithMedia();

  expect(await collectAfterRestart(services)).toEqual([]);
});

it('keeps an attachment', async () => {
  const {services, media} = await createNoteWithMedia({kind: 'attachment'});

  expect(await collectAfterRestart(services)).toEqual([media.localPath]);
});

it('keeps an image that a trashed note shows', async () => {
  const {libraryStore, trashStore, services, note, media} =
    await createNoteWithMedia();
  await replaceNoteBody(libraryStore, note.id, IMAGE_HTML);
  await trashStore.moveToTrash('items', note.id);

  expect(await collectAfterRestart(services)).toContain(media.localPath);
});

it('keeps the body and image of a version', async () => {
  const {libraryStore, services, note, media} = await createNoteWithMedia();
  const version = await addVersion(libraryStore, {
    ownerId: note.id,
    bodyHtml: IMAGE_HTML,
  });

  expect(await collectAfterRestart(services)).toEqual([
    version.bodyId,
    media.localPath,
  ]);
});

it('keeps an image created since launch', async () => {
  const {libraryStore, services, media} = await createNoteWithMedia();

  await libraryStore.collectGarbage();

  expect(await listStoredResourceIds(services)).toEqual([media.localPath]);
});

it('keeps an image whose owner was edited since launch', async () => {
  const {services, note, media} = await createNoteWithMedia();
  const {libraryStore} = await createTestStore(services);
  await replaceNoteBody(libraryStore, note.id, '');

  await libraryStore.collectGarbage();

  expect(await listStoredResourceIds(services)).toEqual([media.localPath]);
});

it('keeps a body that is staged and not yet committed', async () => {
  const {libraryStore} = await createTestStore();

  const html = await libraryStore.withStaging(async staging => {
    const [{bodyId}] = await staging.writeBodies(['<p>one</p>']);
    await libraryStore.collectGarbage();
    return libraryStore.readBody(bodyId);
  });

  expect(html).toBe('<p>one</p>');
});

it('removes nothing while a shard is unreadable', async () => {
  const {services} = await createTestStore();
  await services.keyValueStore.setMany({
    'bodies/orphan': '<p>one</p>',
    'versions/00': '{',
  });

  expect(await collectAfterRestart(services)).toEqual(['orphan']);
});
