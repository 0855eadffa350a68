import fc from 'fast-check';
import noop from 'lodash/noop';
import {EditorEvent} from '../../src/editor/protocol';
import {StorageFullError} from '../../src/utils/errors';
import {createTestStore} from '../support/create_test_store';
import {
  openDocument,
  openDraft,
  openNote,
  readStoredBody,
  readVersionBodies,
  replaceBody,
} from '../support/editor_builders';

// MobX State Tree settles each flow through queueMicrotask.
beforeEach(() => jest.useFakeTimers({doNotFake: ['queueMicrotask']}));
afterEach(() => jest.clearAllTimers());

describe('a new note', () => {
  it('is not created while it is blank', async () => {
    const {rootStore, document} = await openDraft();

    document.setTitle(' ');
    replaceBody(document, '<p> </p>', '<p><br></p>');
    await rootStore.editorStore.closeDocument(document);

    expect(rootStore.services.writeFaults.writeCount).toBe(0);
  });

  it('is created in its folder by the first save with a title', async () => {
    const rootStore = await createTestStore();
    const folder = await rootStore.libraryStore.createFolder({name: 'A'});
    const document = await openDocument(rootStore, 'id', {folderId: folder.id});

    document.setTitle('Harbour');
    await document.saveEdits();

    expect(rootStore.libraryStore.liveItems).toMatchObject([
      {id: 'id', title: 'Harbour', folderId: folder.id},
    ]);
  });

  it('is created at the top level if its folder was deleted', async () => {
    const rootStore = await createTestStore();
    const document = await openDocument(rootStore, 'id', {folderId: 'deleted'});

    replaceBody(document, '<p>text</p>');
    await document.saveEdits();

    expect(rootStore.libraryStore.liveItems).toMatchObject([{folderId: null}]);
  });

  it('is deleted on closing if its title was erased', async () => {
    const {rootStore, document} = await openDraft();
    document.setTitle('Harbour');
    await document.saveEdits();

    document.setTitle('');
    await rootStore.editorStore.closeDocument(document);

    expect(rootStore.libraryStore.listRecords('items')).toEqual([]);
  });

  it('goes to Trash with its history if its text was erased', async () => {
    const {rootStore, document} = await openDraft();
    replaceBody(document, '<p>text</p>');
    await document.saveEdits();

    replaceBody(document, '<p><br></p>');
    await rootStore.editorStore.closeDocument(document);

    expect(rootStore.libraryStore.liveItems).toEqual([]);
    expect(await readVersionBodies(rootStore, document)).toEqual([
      '<p>text</p>',
    ]);
  });

  it('is not created by a retry after it was deleted on a full disk', async () => {
    const {rootStore, document} = await openDraft();
    rootStore.services.writeFaults.setDiskFull(true);
    document.setTitle('Harbour');
    await document.saveEdits().catch(noop);

    await rootStore.editorStore.deleteDraft(document);
    rootStore.services.writeFaults.setDiskFull(false);
    await jest.advanceTimersByTimeAsync(5000);

    expect(rootStore.libraryStore.listRecords('items')).toEqual([]);
  });

  it('is kept if it has only an attachment', async () => {
    const {rootStore, document} = await openDraft();
    rootStore.services.documentPicker.queueFiles([
      {fileName: 'a.txt', text: 'a'},
    ]);
    await rootStore.mediaStore.pickAttachment(document);

    await rootStore.editorStore.closeDocument(document);

    expect(rootStore.libraryStore.liveItems).toHaveLength(1);
  });
});

it('keeps an existing note whose text was erased', async () => {
  const {rootStore, document} = await openNote();

  replaceBody(document, '<p><br></p>');
  await rootStore.editorStore.closeDocument(document);

  expect(rootStore.libraryStore.liveItems).toMatchObject([{bodyId: null}]);
});

it('writes nothing when a note is opened and closed', async () => {
  const {rootStore, document} = await openNote();
  const {writeFaults} = rootStore.services;
  const expectedWriteCount = writeFaults.writeCount;

  await rootStore.editorStore.closeDocument(document);

  expect(writeFaults.writeCount).toBe(expectedWriteCount);
});

it('ignores a change that carries the id of another document', async () => {
  const {rootStore, document} = await openNote();

  rootStore.editorStore.receiveEvent({
    type: EditorEvent.BLOCKS_CHANGED,
    documentId: 'other',
    splice: {index: 0, deleteCount: 1, blocks: ['<p>new</p>']},
  });

  expect(document.getText()).toBe('old');
});

it('reports a document that does not exist as removed', async () => {
  const document = await openDocument(await createTestStore(), 'unknown');

  expect(document.isRemoved).toBe(true);
});

describe('a document closed while the disk is full', () => {
  async function closeUnsavedNote() {
    const {rootStore, document} = await openNote();
    rootStore.services.writeFaults.setDiskFull(true);
    replaceBody(document, '<p>new</p>');
    rootStore.editorStore.closeDocument(document);
    await jest.advanceTimersByTimeAsync(0);
    return {rootStore, document};
  }

  it('opens again with its unsaved text', async () => {
    const {rootStore, document} = await closeUnsavedNote();

    const reopenedDocument = await openDocument(rootStore, document.id);

    expect(reopenedDocument.getText()).toBe('new');
  });

  it('is saved and released once there is space', async () => {
    const {rootStore, document} = await closeUnsavedNote();

    rootStore.services.writeFaults.setDiskFull(false);
    await jest.advanceTimersByTimeAsync(5000);

    expect(await readStoredBody(rootStore, document)).toBe('<p>new</p>');
    expect(rootStore.editorStore.documents).toEqual([]);
  });

  it('makes savePendingEdits reject', async () => {
    const {rootStore} = await closeUnsavedNote();

    await expect(rootStore.editorStore.savePendingEdits()).rejects.toThrow(
      StorageFullError,
    );
  });
});

it('stores the last text after any sequence of edits, delays, failures and reopenings', async () => {
  const stepArbitrary = fc.record({
    delayMs: fc.constantFrom(0, 500, 800, 5000),
    failingWriteNumber: fc.integer({min: 1, max: 5}),
    reopens: fc.boolean(),
    savesAtOnce: fc.boolean(),
    text: fc.constantFrom('old', 'one', 'two'),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, {minLength: 1}), async steps => {
      const {rootStore, note} = await openNote();
      const {editorStore, services} = rootStore;
      for (const step of steps) {
        services.writeFaults.failWriteAt(step.failingWriteNumber);
        replaceBody(editorStore.activeDocument, `<p>${step.text}</p>`);
        await jest.advanceTimersByTimeAsync(step.delayMs);
        if (step.savesAtOnce) {
          editorStore.savePendingEdits().catch(noop);
        }
        if (step.reopens) {
          editorStore.closeDocument(editorStore.activeDocument);
          await openDocument(rootStore, note.id);
        }
      }
      await jest.advanceTimersByTimeAsync(10000);

      expect(await readStoredBody(rootStore, editorStore.activeDocument)).toBe(
        `<p>${steps.at(-1).text}</p>`,
      );
    }),
    {numRuns: 40},
  );
});
