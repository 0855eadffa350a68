import {screen} from '@testing-library/react-native';
import {getMountedEditor} from '../../../dev/fakeRichEditor';
import {TOOL_GROUPS} from '../../../src/components/keyboard/toolbar_tools';
import {
  ALIGNMENTS,
  BLOCK_FORMATS,
  EditorCommand,
  EditorEvent,
  INLINE_FORMATS,
} from '../../../src/editor/protocol';
import {
  emitEditorEvent,
  findCommand,
  renderEditor,
  selectImage,
} from '../../support/editor_screen';
import {
  pressButton,
  pressDialogButton,
  selectMenuAction,
  typeText,
  waitForSheet,
  waitForSheetToClose,
} from '../../support/render_app';

it('has a tool for every format and alignment', () => {
  const toolNames = TOOL_GROUPS.flat().map(tool => tool.name);

  expect(toolNames).toEqual(
    expect.arrayContaining([
      ...INLINE_FORMATS,
      ...BLOCK_FORMATS,
      ...ALIGNMENTS,
    ]),
  );
});

it('shows the state of the selection', async () => {
  await renderEditor();

  await emitEditorEvent(EditorEvent.TOOLBAR_STATE_CHANGED, {
    state: {formats: ['italic'], alignment: 'justify', canUndo: true},
  });

  expect(screen.getByLabelText('Italic')).toBeSelected();
  expect(screen.getByLabelText('Justify')).toBeSelected();
  expect(screen.getByLabelText('Bold')).not.toBeSelected();
  expect(screen.getByLabelText('Undo')).toBeEnabled();
  expect(screen.getByLabelText('Redo')).toBeDisabled();
});

it('focuses the body before it toggles a format', async () => {
  await renderEditor();

  await pressButton('All tools');
  await pressButton('Quote');

  expect(getMountedEditor().commands.slice(-2)).toEqual([
    {type: EditorCommand.FOCUS},
    {type: EditorCommand.TOGGLE_FORMAT, format: 'blockquote'},
  ]);
});

it('checks the task at the selection without focusing the body', async () => {
  await renderEditor();
  await emitEditorEvent(EditorEvent.TOOLBAR_STATE_CHANGED, {
    state: {formats: ['taskList'], isChecked: false},
  });
  const commandCount = getMountedEditor().commands.length;

  await pressButton('Task done');

  expect(getMountedEditor().commands.slice(commandCount)).toEqual([
    {type: EditorCommand.TOGGLE_CHECKED},
  ]);
});

it('resizes a selected image with a preset', async () => {
  await renderEditor();
  await selectImage();

  await pressButton('50% of the page width');

  expect((await findCommand(EditorCommand.SET_IMAGE_WIDTH)).width).toBe(150);
});

describe('links', () => {
  async function openLinkSheet(eventType, url) {
    const {services} = await renderEditor();
    await emitEditorEvent(eventType, {text: 'site', url});
    await waitForSheet();
    return services;
  }

  it('sets a trimmed URL', async () => {
    await openLinkSheet(EditorEvent.LINK_READ, null);

    await typeText('URL', ' MAILTO:a@example.com ');
    await pressButton('Save');
    await waitForSheetToClose();

    expect(await findCommand(EditorCommand.SET_LINK)).toMatchObject({
      text: 'site',
      url: 'mailto:a@example.com',
    });
  });

  it('explains a refused URL', async () => {
    await openLinkSheet(EditorEvent.LINK_READ, null);

    await typeText('URL', 'ftp://example.com');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/starts with https/);
  });

  it('edits a tapped link', async () => {
    await openLinkSheet(EditorEvent.LINK_TAPPED, 'https://example.com');

    await pressButton('Edit link');
    await typeText('Text', 'home page');
    await pressButton('Save');
    await waitForSheetToClose();

    expect(await findCommand(EditorCommand.SET_LINK)).toMatchObject({
      text: 'home page',
      url: 'https://example.com',
    });
  });

  it('opens a tapped link', async () => {
    const {linkOpener} = await openLinkSheet(
      EditorEvent.LINK_TAPPED,
      'https://example.com',
    );

    await pressButton('Open link');
    await waitForSheetToClose();

    expect(linkOpener.openedUrls).toEqual(['https://example.com']);
  });

  it('removes a tapped link', async () => {
    await openLinkSheet(EditorEvent.LINK_TAPPED, 'https://example.com');

    await pressButton('Remove link');
    await waitForSheetToClose();

    expect(await findCommand(EditorCommand.REMOVE_LINK)).toMatchObject({
      documentId: getMountedEditor().documentId,
    });
  });

  it('copies the URL of a tapped link', async () => {
    const {clipboard} = await openLinkSheet(
      EditorEvent.LINK_TAPPED,
      'https://example.com',
    );

    await pressButton('Copy link');
    await waitForSheetToClose();

    expect(clipboard.copiedTexts).toEqual(['https://example.com']);
  });
});

describe('attachments', () => {
  async function attachFile(fields) {
    const {rootStore, services} = await renderEditor();
    services.documentPicker.queueFiles([
      {fileName: 'plot.txt', text: 'plot', ...fields},
    ]);
    await pressButton('Attach');
    return rootStore;
  }

  it('opens the file of a chip', async () => {
    const {services} = await attachFile();

    await pressButton('Open plot.txt, 4 B');

    expect(services.fileViewer.viewedFiles).toMatchObject([
      {fileName: 'plot.txt'},
    ]);
  });

  it('removes a chip after a confirmation', async () => {
    const rootStore = await attachFile();

    await pressButton('Remove plot.txt');
    await pressDialogButton(rootStore, 'Remove');

    expect(screen.queryByText('plot.txt')).toBeNull();
  });

  it('names the limit that a file exceeds', async () => {
    const {services} = await attachFile({sizeBytes: 2 ** 30});

    expect(services.toast.messages).toEqual([
      'This file is too large. The limit is 50 MB.',
    ]);
  });
});

it('ends the search when the find bar closes', async () => {
  await renderEditor();
  await selectMenuAction('More', 'Find and replace');
  await typeText('Find', 'old');

  await pressButton('Close find and replace');

  const commands = getMountedEditor().getCommands(EditorCommand.FIND);
  expect(commands.slice(-2)).toMatchObject([{query: 'old'}, {query: ''}]);
});
