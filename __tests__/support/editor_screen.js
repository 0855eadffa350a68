import {act, waitFor} from '@testing-library/react-native';
import {getMountedEditor} from '../../dev/fakeRichEditor';
import {EditorEvent} from '../../src/editor/protocol';
import {createTestStore} from './create_test_store';
import {pressButton, renderApp, selectMenuAction} from './render_app';

export function waitForEditor() {
  return waitFor(() => expect(getMountedEditor()?.documentId).toBeTruthy());
}

export function waitForEditorToClose() {
  return waitFor(() => expect(getMountedEditor() === null).toBe(true));
}

export async function openNoteFromLibrary(title) {
  await pressButton(new RegExp(`^${title}`));
  await waitForEditor();
}

export async function openNewNote() {
  await selectMenuAction('Create', 'New note');
  await waitForEditor();
}

export async function leaveEditor() {
  await pressButton('Back');
  await waitForEditorToClose();
}

/** Launches the app with one note, titled "Draft", and opens it. */
export async function renderEditor({bodyHtml = '<p>old</p>', window} = {}) {
  const {libraryStore, services} = await createTestStore();
  await libraryStore.createNote({title: 'Draft', bodyHtml});
  const rootStore = await renderApp({services, window});
  await openNoteFromLibrary('Draft');
  return {rootStore, services, document: rootStore.editorStore.activeDocument};
}

export function editBody(...blocks) {
  return act(async () => getMountedEditor().replaceBlocks(blocks));
}

export function emitEditorEvent(type, fields) {
  return act(async () => getMountedEditor().emitEvent({type, ...fields}));
}

/** Selects a 300x200 image in a column of width 300. */
export function selectImage(mediaId = 'photo') {
  return emitEditorEvent(EditorEvent.IMAGE_SELECTION_CHANGED, {
    image: {mediaId, x: 20, y: 10, width: 300, height: 200, maxWidth: 300},
  });
}

/** Resolves to the last command of type, once there is one. */
export function findCommand(type) {
  return waitFor(() => {
    const command = getMountedEditor().getCommands(type).at(-1);
    expect(command).toBeDefined();
    return command;
  });
}
