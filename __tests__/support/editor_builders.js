import {when} from 'mobx';
import {decodeBase64} from '../../src/utils/bytes';
import {createTestStore} from './create_test_store';

/** A transparent image of 4x3 pixels. */
export const PNG_BYTES = decodeBase64(
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAYAAAC09K7GAAAAC0lEQVR4AWMgHQAAADMAAQyxr6wAAAAASUVORK5CYII=',
);

/** Resolves to the OpenDocument once its body has been read. */
export async function openDocument({editorStore}, documentId, draft) {
  const document = editorStore.openDocument({documentId, draft});
  await when(() => document.status !== 'loading');
  return document;
}

/** Creates a note with noteFields in a new store and opens it. */
export async function openNote(noteFields = {bodyHtml: '<p>old</p>'}) {
  const rootStore = await createTestStore();
  const note = await rootStore.libraryStore.createNote(noteFields);
  const document = await openDocument(rootStore, note.id);
  return {rootStore, note, document};
}

export async function openDraft() {
  const rootStore = await createTestStore();
  const document = await openDocument(rootStore, 'draft', {folderId: null});
  return {rootStore, document};
}

/** Applies the change of a user who edits the body until it equals blocks. */
export function replaceBody(document, ...blocks) {
  const deleteCount = document.prepareEditorBlocks().length;
  document.applySplice({index: 0, deleteCount, blocks});
}

/** Resolves to the body that a restart would find. */
export async function readStoredBody({services}, {collectionName, id}) {
  const {libraryStore} = await createTestStore(services);
  return libraryStore.readBody(
    libraryStore.requireRecord(collectionName, id).bodyId,
  );
}

/** Resolves to the body of each version of document, newest first. */
export function readVersionBodies({historyStore}, document) {
  const versions = historyStore.getVersions(document.id);
  return Promise.all(
    versions.map(version => historyStore.readVersionHtml(version)),
  );
}
