import {when} from 'mobx';
import {StorageFullError} from '../../../src/utils/errors';
import {createTestStore} from '../../support/create_test_store';
import {
  openDocument,
  openNote,
  readStoredBody,
  readVersionBodies,
  replaceBody,
} from '../../support/editor_builders';
import {
  addMedia,
  addOutline,
  replaceNoteBody,
} from '../../support/library_builders';
import {
  listStoredResourceIds,
  readStoredValues,
} from '../../support/stored_state';

// MobX State Tree settles each flow through queueMicrotask.
beforeEach(() => jest.useFakeTimers({doNotFake: ['queueMicrotask']}));
afterEach(() => jest.clearAllTimers());

describe('autosave', () => {
  it.each([
    [799, '<p>old</p>'],
    [800, '<p>new</p>'],
  ])('%i ms after the last edit, has stored %s', async (delayMs, expected) => {
    const {rootStore, document} = await openNote();

    replaceBody(document, '<p>ne</p>');
    await jest.advanceTimersByTimeAsync(500);
    replaceBody(document, '<p>new</p>');
    await jest.advanceTimersByTimeAsync(delayMs);

    expect(await readStoredBody(rootStore, document)).toBe(expected);
  });

  it('saves after 3 s of continuous typing', async () => {
    const {rootStore, document} = await openNote();

    for (let keyCount = 1; keyCount <= 6; keyCount++) {
      replaceBody(document, `<p>${keyCount}</p>`);
      await jest.advanceTimersByTimeAsync(500);
    }

    expect(await readStoredBody(rootStore, document)).toBe('<p>6</p>');
  });

  it('saves an edit that arrives during a save', async () => {
    const {rootStore, document} = await openNote();
    const {keyValueStore} = rootStore.services;
    const {setMany} = keyValueStore;
    jest.spyOn(keyValueStore, 'setMany').mockImplementationOnce(values => {
      replaceBody(document, '<p>second</p>');
      return setMany(values);
    });

    replaceBody(document, '<p>first</p>');
    await document.saveEdits();
    await jest.advanceTimersByTimeAsync(800);

    expect(await readStoredBody(rootStore, document)).toBe('<p>second</p>');
  });

  it('writes nothing when edits cancel out', async () => {
    const {rootStore, document} = await openNote();
    const expectedValues = await readStoredValues(rootStore.services);

    replaceBody(document, '<p>older</p>');
    replaceBody(document, '<p dir="auto">old</p>');
    await jest.advanceTimersByTimeAsync(800);

    expect(await readStoredValues(rootStore.services)).toEqual(expectedValues);
  });
});

describe('a save', () => {
  it('keeps the body when only the title changed', async () => {
    const {note, document} = await openNote();

    document.setTitle(' Harbour ');
    await document.saveEdits();

    expect(document.record).toMatchObject({
      title: 'Harbour',
      bodyId: note.bodyId,
    });
  });

  it('leaves a trailing space in the title being typed', async () => {
    const {document} = await openNote();

    document.setTitle('The ');
    await document.saveEdits();

    expect(document.title).toBe('The ');
  });

  it('keeps a change that another store made to the record', async () => {
    const {rootStore, note, document} = await openNote();

    replaceBody(document, '<p>new</p>');
    await rootStore.libraryStore.setItemPinned(note.id, true);
    await document.saveEdits();

    expect(document.record).toMatchObject({isPinned: true, previewText: 'new'});
  });

  it('updates the book of a page', async () => {
    const rootStore = await createTestStore();
    const {libraryStore} = rootStore;
    const {book, Page} = await addOutline(
      libraryStore,
      {One: ['Page']},
      {updatedAt: 1},
    );
    const document = await openDocument(rootStore, Page.id);

    replaceBody(document, '<p>new</p>');
    await document.saveEdits();

    expect(libraryStore.getRecord('items', book.id).updatedAt).toBe(Date.now());
  });

  it('copies the size of an image to its Media record', async () => {
    const {rootStore, note, document} = await openNote();
    const {libraryStore, services} = rootStore;
    const {id} = await addMedia(libraryStore, services, {ownerId: note.id});

    replaceBody(
      document,
      `<p><img src="media:${id}" width="120" height="90"></p>`,
    );
    await document.saveEdits();

    expect(libraryStore.getRecord('media', id)).toMatchObject({
      width: 120,
      height: 90,
    });
  });

  it('keeps the opened body as a version, also after a title-only save', async () => {
    const {rootStore, document} = await openNote();

    document.setTitle('Harbour');
    await document.saveEdits();
    for (const text of ['old and', 'old and new']) {
      replaceBody(document, `<p>${text}</p>`);
      await document.saveEdits();
    }

    expect(await readVersionBodies(rootStore, document)).toEqual([
      '<p>old</p>',
    ]);
  });
});

describe('a body that has not loaded', () => {
  it('ignores edits while it loads', async () => {
    const rootStore = await createTestStore();
    const note = await rootStore.libraryStore.createNote({
      bodyHtml: '<p>old</p>',
    });
    const document = rootStore.editorStore.openDocument({documentId: note.id});

    replaceBody(document, '<p><br></p>');
    document.setTitle('Harbour');
    await document.saveEdits();

    expect(await readStoredBody(rootStore, document)).toBe('<p>old</p>');
  });

  it('is not overwritten when it is unreadable', async () => {
    const rootStore = await createTestStore();
    const note = await rootStore.libraryStore.createNote({
      bodyHtml: '<p>old</p>',
    });
    jest
      .spyOn(rootStore.services.keyValueStore, 'getMany')
      .mockRejectedValueOnce(new Error('I/O error'));
    const document = await openDocument(rootStore, note.id);

    replaceBody(document, '<p>new</p>');
    document.setTitle('Harbour');
    await document.saveEdits();

    expect(document.status).toBe('unreadable');
    expect(await readStoredBody(rootStore, document)).toBe('<p>old</p>');
  });
});

describe('a full disk', () => {
  async function failSave() {
    const {rootStore, document} = await openNote();
    rootStore.services.writeFaults.setDiskFull(true);
    replaceBody(document, '<p>new</p>');
    await jest.advanceTimersByTimeAsync(800);
    return {rootStore, document};
  }

  it('sets saveError and keeps the text', async () => {
    const {document} = await failSave();

    expect(document.saveError).toBeInstanceOf(StorageFullError);
    expect(document.getText()).toBe('new');
  });

  it('retries until there is space', async () => {
    const {rootStore, document} = await failSave();

    await jest.advanceTimersByTimeAsync(20000);
    rootStore.services.writeFaults.setDiskFull(false);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readStoredBody(rootStore, document)).toBe('<p>new</p>');
    expect(document.saveError).toBeNull();
  });
});

describe('a commit by another store', () => {
  it('cancels the pending save of a deleted document', async () => {
    const {rootStore, note, document} = await openNote();

    replaceBody(document, '<p>new</p>');
    await rootStore.trashStore.deleteNow('items', note.id);
    await jest.advanceTimersByTimeAsync(800);

    expect(rootStore.libraryStore.listRecords('items')).toEqual([]);
  });

  it('abandons a running save of a deleted document', async () => {
    const {rootStore, note, document} = await openNote();

    replaceBody(document, '<p>new</p>');
    await Promise.all([
      document.saveEdits(),
      rootStore.trashStore.deleteNow('items', note.id),
    ]);

    expect(await listStoredResourceIds(rootStore.services)).toEqual([]);
  });

  it('leaves a trashed document in Trash with its last edits', async () => {
    const {rootStore, note, document} = await openNote();

    replaceBody(document, '<p>new</p>');
    await rootStore.trashStore.moveToTrash('items', note.id);
    await jest.advanceTimersByTimeAsync(800);

    expect(document.record).toMatchObject({
      previewText: 'new',
      deletedAt: expect.any(Number),
    });
  });

  it('replaces unsaved edits with a restored body', async () => {
    const {rootStore, note, document} = await openNote();

    replaceBody(document, '<p>new</p>');
    await replaceNoteBody(rootStore.libraryStore, note.id, '<p>restored</p>');
    await jest.advanceTimersByTimeAsync(800);

    expect(document.getText()).toBe('restored');
    expect(await readStoredBody(rootStore, document)).toBe('<p>restored</p>');
  });

  it('reloads after a version is restored', async () => {
    const {rootStore, note, document} = await openNote();
    const {historyStore} = rootStore;
    replaceBody(document, '<p>new</p>');
    await document.saveEdits();

    await historyStore.restoreVersion(historyStore.getVersions(note.id)[0]);
    await when(() => document.status === 'ready');

    expect(document.getText()).toBe('old');
  });

  it('follows a rename', async () => {
    const {rootStore, note, document} = await openNote();

    await rootStore.libraryStore.renameItem(note.id, 'Harbour');

    expect(document.title).toBe('Harbour');
  });
});
