import {
  MAX_PDF_IMAGE_BYTES,
  PdfTooLargeError,
} from '../../../src/formats/export/pdf/write_pdf';
import {
  CancelledError,
  FileTooLargeError,
  TimeoutError,
} from '../../../src/utils/errors';
import {yieldToEventLoop} from '../../../src/utils/time_slice';
import {createTestStore} from '../../support/create_test_store';
import {IMAGE_FILES} from '../../support/export_fixtures';
import {createStoreWithFont, exportInput} from '../../support/export_helpers';
import {listAttributes, readMarkup} from '../../support/export_readers';

async function exportHtml(input, rootStore) {
  return readMarkup(await exportInput(input, 'pdf', rootStore));
}

/** Cancels an export while the renderer is busy; the renderer ends at finishRendering(). */
async function cancelDuringRendering() {
  const rootStore = await createTestStore();
  const {pdfRenderer} = rootStore.services;
  const {renderPdf} = pdfRenderer;
  let finishRendering;
  pdfRenderer.renderPdf = async request => {
    rootStore.exportStore.job.cancel();
    const path = await renderPdf(request);
    return new Promise(resolve => {
      finishRendering = () => resolve(path);
    });
  };
  const error = await exportHtml({}, rootStore).catch(reason => reason);
  return {error, finishRendering, services: rootStore.services};
}

it("requests the region's paper size with margins of one inch", async () => {
  const {printRequest} = await exportInput({}, 'pdf');

  expect(printRequest).toMatchObject({
    pageWidth: 612,
    pageHeight: 792,
    margin: 72,
  });
});

it.each(Object.entries(IMAGE_FILES))(
  'embeds a %s image as a data: URI that fits the page',
  async (id, {mime, dataBase64}) => {
    const html = await exportHtml({
      html: `<img src="media:${id}" width="2000">`,
      files: IMAGE_FILES,
    });

    expect(listAttributes(html, 'img')).toMatchObject([
      {src: `data:${mime};base64,${dataBase64}`, width: '624', height: '468'},
    ]);
  },
);

it('embeds each face of the writing font as a data: URI', async () => {
  const html = await exportHtml({}, await createStoreWithFont('Lora'));

  expect(html.match(/url\("data:font\/ttf;base64,/g)).toHaveLength(4);
});

it('uses the font size and line height of the settings', async () => {
  const rootStore = await createTestStore();
  await rootStore.settingsStore.updateSettings({fontSize: 14, lineHeight: 2});

  const html = await exportHtml({}, rootStore);

  expect(html).toMatch(/body {[^}]*font-size: 14pt;/);
  expect(html).toMatch(/body {[^}]*line-height: 2;/);
});

it('is black on white in the dark theme', async () => {
  const rootStore = await createTestStore();
  await rootStore.settingsStore.updateSettings({theme: 'dark'});

  expect(await exportHtml({}, rootStore)).toContain(
    'background: #fff; color: #000;',
  );
});

it("takes each paragraph's direction from its first letter", async () => {
  const html = await exportHtml({html: '<p>שלום abc!</p><p>abc שלום!</p>'});

  expect(listAttributes(html, 'p')).toEqual([{dir: 'rtl'}, {dir: 'ltr'}]);
});

it('gives a paragraph without letters the direction of the one above', async () => {
  const html = await exportHtml({html: '<p>1</p><p>שלום</p><p>* * *</p>'});

  expect(listAttributes(html, 'p').map(({dir}) => dir)).toEqual([
    'ltr',
    'rtl',
    'rtl',
  ]);
});

it.each(['left', 'center', 'right', 'justify'])(
  'keeps the alignment %s of right-to-left text',
  async alignment => {
    const html = await exportHtml({
      html: `<p style="text-align:${alignment}">שלום</p>`,
    });

    expect(listAttributes(html, 'p')).toMatchObject([{class: alignment}]);
    expect(html).toContain(`.${alignment} { text-align: ${alignment}; }`);
  },
);

it('keeps the running title inside its CSS string', async () => {
  const html = await exportHtml({title: '"}</style>', chapters: []});

  expect(html).toContain('content: "\\22 }\\3c /style>";');
});

it.each([TimeoutError, FileTooLargeError])(
  "reports the renderer's %p as too large",
  async ErrorClass => {
    const rootStore = await createTestStore();
    jest
      .spyOn(rootStore.services.pdfRenderer, 'renderPdf')
      .mockRejectedValue(new ErrorClass());

    await expect(exportHtml({}, rootStore)).rejects.toThrow(PdfTooLargeError);
  },
);

it('refuses images above the size limit', async () => {
  const rootStore = await createTestStore();
  const note = {html: '<img src="media:png">', files: IMAGE_FILES};
  jest
    .spyOn(rootStore.services.fileSystem, 'getFileSize')
    .mockResolvedValue(MAX_PDF_IMAGE_BYTES + 1);

  await expect(exportHtml(note, rootStore)).rejects.toThrow(PdfTooLargeError);
});

it('is cancelled without waiting for the renderer', async () => {
  const {error} = await cancelDuringRendering();

  expect(error).toBeInstanceOf(CancelledError);
});

it('removes a file that the renderer finishes after a cancellation', async () => {
  const {finishRendering, services} = await cancelDuringRendering();

  finishRendering();
  await yieldToEventLoop();

  expect(services.fileSystem.listFilePaths()).toEqual([]);
});
