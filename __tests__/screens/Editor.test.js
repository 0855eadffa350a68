import {FlashList} from '@shopify/flash-list';
import {act, screen, waitFor} from '@testing-library/react-native';
import {getObserverTree} from 'mobx';
import {AppState} from 'react-native';
import {getMountedEditor} from '../../dev/fakeRichEditor';
import {EditorCommand, EditorEvent} from '../../src/editor/protocol';
import {createTestStore} from '../support/create_test_store';
import {readStoredBody} from '../support/editor_builders';
import {
  editBody,
  emitEditorEvent,
  findCommand,
  renderEditor,
  waitForEditor,
  waitForEditorToClose,
} from '../support/editor_screen';
import {addOutline, replaceNoteBody} from '../support/library_builders';
import {
  pressAndroidBack,
  pressButton,
  pressDialogButton,
  renderApp,
  selectMenuAction,
  TABLET_WINDOW,
} from '../support/render_app';

function waitForBlocks(...blocks) {
  return waitFor(() => expect(getMountedEditor().blocks).toEqual(blocks));
}

describe('saving', () => {
  it.each([
    ['Android back', pressAndroidBack],
    ['the sidebar', () => pressButton('All items')],
  ])('saves at once on leaving by %s', async (_routeName, leaveScreen) => {
    const {rootStore, document} = await renderEditor({window: TABLET_WINDOW});

    await editBody('<p>abc</p>');
    await leaveScreen();

    expect(await readStoredBody(rootStore, document)).toBe('<p>abc</p>');
    await waitForEditorToClose();
  });

  it('saves at once when the app leaves the foreground', async () => {
    AppState.addEventListener.mockClear();
    const {rootStore, document} = await renderEditor();

    await editBody('<p>abc</p>');
    await act(async () => {
      AppState.addEventListener.mock.calls.forEach(([, listener]) =>
        listener('inactive'),
      );
    });

    expect(await readStoredBody(rootStore, document)).toBe('<p>abc</p>');
  });

  it('saves at once an edit that arrives in the background', async () => {
    const {rootStore, document} = await renderEditor();
    AppState.currentState = 'background';

    await editBody('<p>abc</p>');

    AppState.currentState = 'active';
    expect(await readStoredBody(rootStore, document)).toBe('<p>abc</p>');
  });

  it('neither sorts nor renders the list behind the editor', async () => {
    const {rootStore, document} = await renderEditor({window: TABLET_WINDOW});
    const getListProps = () =>
      screen.UNSAFE_getAllByType(FlashList).map(list => list.props);
    const [sidebarProps, libraryProps] = getListProps();

    await editBody('<p>abc</p>');
    await act(() => document.saveEdits());

    expect(
      getObserverTree(rootStore.libraryListStore, 'sortedItems').observers,
    ).toBeUndefined();
    expect(libraryProps.data).toMatchObject([{previewText: 'old'}]);
    expect(getListProps()[0] === sidebarProps).toBe(true);
    expect(getListProps()[1] === libraryProps).toBe(true);
  });

  it('loads the unsaved text into a new WebView when its process ends', async () => {
    await renderEditor();
    const endedEditor = getMountedEditor();

    await editBody('<p><em>abc</em></p>');
    await act(async () => endedEditor.terminateProcess());

    expect(getMountedEditor()).not.toBe(endedEditor);
    await waitForBlocks('<p><i>abc</i></p>');
  });
});

describe('a full disk', () => {
  let editor;

  beforeEach(async () => {
    editor = await renderEditor();
    editor.services.writeFaults.setDiskFull(true);
    await editBody('<p>abc</p>');
    await pressButton('Back');
  });

  // Ends the retries.
  afterEach(async () => {
    editor.services.writeFaults.setDiskFull(false);
    await act(() => editor.document.saveEdits());
  });

  it('shows the error until a retry succeeds', async () => {
    await pressDialogButton(editor.rootStore, 'Keep editing');
    expect(screen.getByText('Not enough storage')).toBeVisible();

    editor.services.writeFaults.setDiskFull(false);
    await pressButton('Try again');
    expect(screen.queryByText('Not enough storage')).toBeNull();
  });

  it('offers to copy the text on leaving', async () => {
    await pressDialogButton(editor.rootStore, 'Copy text and leave');

    await waitForEditorToClose();
    expect(editor.services.clipboard.copiedTexts).toEqual(['Draft\n\nabc']);
  });
});

it('offers a retry instead of an editable body when reading fails', async () => {
  const {libraryStore, services} = await createTestStore();
  await libraryStore.createNote({title: 'Draft', bodyHtml: '<p>old</p>'});
  await renderApp({services});
  jest
    .spyOn(services.keyValueStore, 'getMany')
    .mockRejectedValueOnce(new Error('I/O error'));

  await pressButton(/^Draft/);
  await screen.findByText('This text could not be read');
  expect(getMountedEditor().documentId).toBeNull();

  await pressButton('Try again');
  await waitForBlocks('<p>old</p>');
});

it('shows a body that a restore replaced', async () => {
  const {rootStore, document} = await renderEditor();

  await act(() =>
    replaceNoteBody(rootStore.libraryStore, document.id, '<p>restored</p>'),
  );

  await waitForBlocks('<p>restored</p>');
});

it('closes when its note is deleted from the menu', async () => {
  const {rootStore} = await renderEditor();

  await selectMenuAction('More', 'Delete');
  await pressDialogButton(rootStore, 'Move to Trash');

  await waitForEditorToClose();
  expect(rootStore.libraryStore.liveItems).toEqual([]);
});

it('sends changed settings without reloading the body', async () => {
  const {rootStore} = await renderEditor();

  await act(() =>
    rootStore.settingsStore.updateSettings({fontSize: 24, theme: 'dark'}),
  );

  expect(await findCommand(EditorCommand.SET_APPEARANCE)).toMatchObject({
    fontSize: 24,
    colorScheme: 'dark',
  });
  expect(
    getMountedEditor().getCommands(EditorCommand.LOAD_DOCUMENT),
  ).toHaveLength(1);
});

it("scales the body's font size by the system's text size", async () => {
  await renderEditor({window: {...TABLET_WINDOW, fontScale: 2}});

  const {fontSize} = await findCommand(EditorCommand.SET_APPEARANCE);

  expect(fontSize).toBe(36);
});

it('sends a newly selected font', async () => {
  const {fontStore} = (await renderEditor()).rootStore;

  await act(async () => {
    await fontStore.loadListing();
    await fontStore.selectFont('Caveat');
  });

  expect((await findCommand(EditorCommand.SET_FONT)).font.family).toBe(
    'Caveat',
  );
});

it('counts the selection instead of the document while there is one', async () => {
  await renderEditor({bodyHtml: '<p>one two</p>'});
  expect(screen.getByText('2 words · 7 characters')).toBeVisible();

  await emitEditorEvent(EditorEvent.SELECTION_COUNTS_CHANGED, {
    counts: {wordCount: 1, characterCount: 3},
  });

  expect(screen.getByText('Selected: 1 word · 3 characters')).toBeVisible();
});

describe('focus mode', () => {
  it('leaves only the button that ends it', async () => {
    await renderEditor({window: TABLET_WINDOW});

    await selectMenuAction('More', 'Focus mode');

    expect(screen.queryByLabelText('Formatting')).toBeNull();
    expect(screen.queryByTestId('sidebar')).toBeNull();
    expect(screen.getByText('Exit focus mode')).toBeVisible();
  });

  it('ends on Android back without closing the editor', async () => {
    await renderEditor();
    await selectMenuAction('More', 'Focus mode');

    await pressAndroidBack();

    expect(screen.getByLabelText('Formatting')).toBeVisible();
  });
});

describe('a page', () => {
  async function renderPage(pageTitle) {
    const {libraryStore, services} = await createTestStore();
    const outline = await addOutline(libraryStore, {
      One: ['Dawn'],
      Two: [],
      Three: ['Dusk'],
    });
    const rootStore = await renderApp({services});
    await pressButton(/^Book/);
    await pressButton(new RegExp(`^${pageTitle}`));
    await waitForEditor();
    return {libraryStore: rootStore.libraryStore, outline};
  }

  it('is saved before the next page opens, in a later chapter', async () => {
    const {libraryStore, outline} = await renderPage('Dawn');

    await editBody('<p>abc</p>');
    await pressButton('Next page');

    await waitForBlocks('<p>Dusk</p>');
    expect(libraryStore.getRecord('pages', outline.Dawn.id).previewText).toBe(
      'abc',
    );
  });

  it('offers a new page at the end of the book', async () => {
    const {libraryStore, outline} = await renderPage('Dusk');

    await pressButton('New page');

    await waitForBlocks();
    expect(getMountedEditor().documentId).toBe(
      libraryStore.getPages(outline.Three.id)[1].id,
    );
  });

  it('offers no new page after a blank one', async () => {
    await renderPage('Dusk');

    await pressButton('New page');

    await waitForBlocks();
    expect(screen.getByRole('button', {name: 'New page'})).toBeDisabled();
  });
});
