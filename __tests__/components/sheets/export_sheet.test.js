import {screen, waitFor} from '@testing-library/react-native';
import {TimeoutError} from '../../../src/utils/errors';
import {createTestStore} from '../../support/create_test_store';
import {
  editBody,
  renderEditor,
  waitForEditor,
} from '../../support/editor_screen';
import {addItem} from '../../support/export_helpers';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  selectMenuAction,
  selectRowAction,
  waitForSheet,
  waitForSheetToClose,
} from '../../support/render_app';
import {decodeUtf8} from '../../../src/utils/bytes';

const BOOK = {
  title: 'Mill',
  chapters: [
    {title: 'Flood', pages: [{title: 'Night', html: 'a'}]},
    {title: 'Repairs', pages: [{title: 'Morning', html: 'b'}]},
  ],
};

const NOTE_WITH_MISSING_IMAGE = {
  title: 'Mill',
  html: '<img src="media:photo">',
  files: {photo: {fileName: 'wheel.png', dataBase64: ''}},
};

async function renderLibrary(input) {
  const rootStore = await createTestStore();
  await addItem(rootStore, input);
  return renderApp({services: rootStore.services});
}

async function openSheetFromMenu() {
  await selectMenuAction('More', 'Export');
  await waitForSheet();
}

async function openSheetFromLibrary(input = {title: 'Mill'}) {
  const rootStore = await renderLibrary(input);
  await selectRowAction(/^Mill/, 'Export');
  await waitForSheet();
  return rootStore;
}

async function openSheetFromPage() {
  const rootStore = await renderLibrary(BOOK);
  await pressButton(/^Mill/);
  await pressButton(/^Morning/);
  await waitForEditor();
  await openSheetFromMenu();
  return rootStore;
}

/** Resolves to the file that the share sheet received. */
async function shareAs({services}, formatName) {
  await pressButton(formatName);
  await waitForSheetToClose();
  return services.shareSheet.sharedFiles[0];
}

function waitForFormatList() {
  return waitFor(() =>
    expect(screen.getByRole('button', {name: 'PDF'})).toBeEnabled(),
  );
}

it('shares the latest text of the open note', async () => {
  const {rootStore} = await renderEditor();
  await editBody('<p>new</p>');
  await openSheetFromMenu();

  const {bytes} = await shareAs(rootStore, 'Markdown');

  expect(decodeUtf8(bytes)).toBe('# Draft\n\nnew\n');
});

it("shares a page's chapter by default", async () => {
  const rootStore = await openSheetFromPage();

  const {fileName} = await shareAs(rootStore, 'DOCX');

  expect(fileName).toBe('Mill - Repairs.docx');
});

it('shares the whole book from a page', async () => {
  const rootStore = await openSheetFromPage();

  await pressControl('radio', /^Whole book/);

  expect((await shareAs(rootStore, 'PDF')).fileName).toBe('Mill.pdf');
});

it('shares a chapter that is chosen from the outline', async () => {
  const rootStore = await renderLibrary(BOOK);
  await pressButton(/^Mill/);
  await openSheetFromMenu();

  await pressControl('radio', /^One chapter/);
  await pressControl('radio', 'Flood');

  expect((await shareAs(rootStore, 'EPUB')).fileName).toBe('Mill - Flood.epub');
});

it('applies the submission format', async () => {
  const rootStore = await openSheetFromLibrary();

  await pressControl('switch', /^Submission format/);
  await shareAs(rootStore, 'PDF');

  const [{html}] = rootStore.services.pdfRenderer.renderedDocuments;
  expect(html).toContain('font-size: 12pt');
});

it('shows progress until the export is cancelled', async () => {
  const {services} = await openSheetFromLibrary();
  jest
    .spyOn(services.pdfRenderer, 'renderPdf')
    .mockReturnValue(new Promise(() => {}));
  await pressButton('PDF');
  await screen.findByText('Creating the PDF file…');

  await pressButton('Cancel');
  await waitForFormatList();

  expect(services.shareSheet.sharedFiles).toEqual([]);
  expect(services.toast.messages).toEqual([]);
});

it('suggests chapters or DOCX when the PDF renderer times out', async () => {
  const {services} = await openSheetFromLibrary(BOOK);
  jest
    .spyOn(services.pdfRenderer, 'renderPdf')
    .mockRejectedValue(new TimeoutError());

  await pressButton('PDF');
  await waitForFormatList();

  expect(services.toast.messages).toEqual([
    'Too large for one PDF. Export by chapter or as DOCX.',
  ]);
});

it('names a missing image before sharing', async () => {
  const {services} = await openSheetFromLibrary(NOTE_WITH_MISSING_IMAGE);

  await pressButton('EPUB');
  await pressDialogButton({services}, 'Share anyway');
  await waitForSheetToClose();

  expect(services.dialog.shownDialogs).toMatchObject([
    {
      title: '1 image is missing',
      message: expect.stringContaining('wheel.png'),
    },
  ]);
  expect(services.shareSheet.sharedFiles).toHaveLength(1);
});

it('shares nothing if the user declines a file with a missing image', async () => {
  const {services} = await openSheetFromLibrary(NOTE_WITH_MISSING_IMAGE);

  await pressButton('EPUB');
  await pressDialogButton({services}, 'Cancel');
  await waitForFormatList();

  expect(services.shareSheet.sharedFiles).toEqual([]);
});
