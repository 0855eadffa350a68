/** The entry file of the bundle that formats.js runs. It has no access to Node. */
import '../../src/utils/polyfills';
// Installs React Native's own globals, such as its partial URL.
import 'react-native';
import {unzipSync, zipSync} from 'fflate';
import {createFakeServices} from '../../dev/createFakeServices';
import {createFakeFontCatalog} from '../../dev/fakeFontCatalog';
import {createExportLabels} from '../../src/components/export/export_labels';
import {normalizeHtml} from '../../src/formats/html/normalize_html';
import {createI18n} from '../../src/locales/create_i18n';
import {createRootStore} from '../../src/stores/Root';
import {decodeBase64, decodeUtf8} from '../../src/utils/bytes';

const TEXT = '你好 😀';
const BODY_HTML = `<p>Café <b>мир</b> ${TEXT} <a href="https://example.com/">link</a></p>`;
const PASTED_HTML = `<div>Caf&eacute; <span style="font-weight:700">мир</span> ${TEXT} <a href="https://example.com/" target="_blank">link</a></div>`;
const MARKDOWN = `Café **мир** ${TEXT} [link](https://example.com/)`;
const UTF_16_BYTES = Uint8Array.of(0xff, 0xfe, 0x60, 0x4f, 0x7d, 0x59);
const PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAABAAAAAMAQMAAABRKa/CAAAABlBMVEX0olk6fKWbTG/FAAAAEElEQVQI12Ng+M+Ahv6jIwAKKBHveP19XAAAAABJRU5ErkJggg==';

/** Has every kind of block, so that each writer runs all of its branches. */
const RICH_FILE = {
  fileName: 'Note.html',
  text: `${BODY_HTML}
    <p style="text-align:center"><img src="data:image/png;base64,${PNG_BASE64}"></p>
    <ul><li data-checked="true">Task<ol><li>Step</li></ol></li></ul>
    <blockquote>Quotation</blockquote><pre>code</pre>`,
};

function assertIncludes(actual, expected) {
  if (!actual.includes(expected)) {
    throw new Error(`Expected ${expected} in ${actual}`);
  }
}

function createServices() {
  const fontCatalog = createFakeFontCatalog({
    readFontFile: filePath => decodeBase64(globalThis.readFontBase64(filePath)),
  });
  return {...createFakeServices(), fontCatalog};
}

async function launchStore(services = createServices()) {
  const rootStore = createRootStore(services);
  await rootStore.libraryStore.loadLibrary();
  return rootStore;
}

/** Returns a new root store whose only item is imported from file. */
async function importNote(file) {
  const rootStore = await launchStore();
  rootStore.services.documentPicker.queueFiles([file]);
  const [{error}] = await rootStore.importStore.importFiles({folderId: null});
  if (error) {
    throw error;
  }
  return rootStore;
}

function readNote({libraryStore}) {
  return libraryStore.readBody(libraryStore.liveItems[0].bodyId);
}

function readImage({libraryStore, services}) {
  const [{localPath}] = libraryStore.listRecords('media');
  return services.fileSystem.readBase64(libraryStore.resolvePath(localPath));
}

async function assertRichNote(rootStore) {
  assertIncludes(await readNote(rootStore), BODY_HTML);
  assertIncludes(await readImage(rootStore), PNG_BASE64);
}

/** Exports RICH_FILE with a downloaded font, and returns {bytes, services}. */
async function exportNote(format) {
  const {exportStore, fontStore, libraryStore, services} = await importNote(
    RICH_FILE,
  );
  await fontStore.loadListing();
  await fontStore.selectFont('Lora');
  const {path} = await exportStore.exportItem({
    itemId: libraryStore.liveItems[0].id,
    format,
    labels: createExportLabels(createI18n().t),
  });
  return {bytes: services.fileSystem.readBytes(path), services};
}

function readXmlEntries(zipBytes) {
  const entries = unzipSync(zipBytes, {
    filter: ({name}) => /\.x(ht)?ml$/.test(name),
  });
  return Object.values(entries).map(decodeUtf8).join('');
}

async function createBackupFile({backupStore, services}) {
  const {path} = await backupStore.createBackup();
  return services.fileSystem.readBytes(path);
}

async function restoreFile({backupStore, services}, file, mode) {
  services.documentPicker.queueFiles([{fileName: 'backup.json', ...file}]);
  await backupStore.pickBackup();
  await backupStore.restoreBackup({mode});
}

globalThis.scenarios = {
  async normalizeHtml() {
    assertIncludes(normalizeHtml(PASTED_HTML), BODY_HTML);
  },

  async storage() {
    const {services} = await importNote(RICH_FILE);
    await assertRichNote(await launchStore(services));
  },

  async 'DOCX export'() {
    const {bytes} = await exportNote('docx');
    assertIncludes(readXmlEntries(bytes), TEXT);
  },

  async 'EPUB export'() {
    const {bytes} = await exportNote('epub');
    assertIncludes(readXmlEntries(bytes), TEXT);
  },

  async 'Markdown export'() {
    const {bytes} = await exportNote('markdown');
    assertIncludes(decodeUtf8(unzipSync(bytes)['Note.md']), MARKDOWN);
  },

  async 'PDF export'() {
    const {services} = await exportNote('pdf');
    assertIncludes(services.pdfRenderer.renderedDocuments[0].html, TEXT);
  },

  async 'DOCX import'() {
    const {bytes} = await exportNote('docx');
    // Word compresses its parts, whereas the export may store them.
    const compressedBytes = zipSync(unzipSync(bytes));
    await assertRichNote(
      await importNote({fileName: 'Note.docx', bytes: compressedBytes}),
    );
  },

  async 'Markdown import'() {
    const rootStore = await importNote({fileName: 'Note.md', text: MARKDOWN});
    assertIncludes(await readNote(rootStore), BODY_HTML);
  },

  async 'HTML import'() {
    const file = {fileName: 'Note.html', text: PASTED_HTML};
    assertIncludes(await readNote(await importNote(file)), BODY_HTML);
  },

  async 'text import'() {
    const file = {fileName: 'Note.txt', bytes: UTF_16_BYTES};
    assertIncludes(await readNote(await importNote(file)), '<p>你好</p>');
  },

  async 'backup and Replace all'() {
    const bytes = await createBackupFile(await importNote(RICH_FILE));
    const rootStore = await launchStore();
    await restoreFile(rootStore, {bytes}, 'replace');
    await assertRichNote(rootStore);
  },

  async Merge() {
    const rootStore = await importNote({fileName: 'Note.txt', text: 'Old'});
    const backup = JSON.parse(decodeUtf8(await createBackupFile(rootStore)));
    // The inline image makes the restore derive an id.
    backup.items[0].bodyHtml = RICH_FILE.text;
    backup.items[0].updatedAt += 1;
    await restoreFile(rootStore, {text: JSON.stringify(backup)}, 'merge');
    await assertRichNote(rootStore);
  },
};
