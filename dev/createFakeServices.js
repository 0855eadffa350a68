import {createFakeAppearance} from './fakeAppearance';
import {createFakeClipboard} from './fakeClipboard';
import {createFakeDeviceLocale} from './fakeDeviceLocale';
import {createFakeDialog} from './fakeDialog';
import {createFakeDocumentPicker} from './fakeDocumentPicker';
import {createFakeFileSystem} from './fakeFileSystem';
import {createFakeFileViewer} from './fakeFileViewer';
import {createFakeFontCatalog} from './fakeFontCatalog';
import {createFakeImagePicker} from './fakeImagePicker';
import {createFakeKeyValueStore} from './fakeKeyValueStore';
import {createFakeLinkOpener} from './fakeLinkOpener';
import {createFakePdfRenderer} from './fakePdfRenderer';
import {createFakePermissions} from './fakePermissions';
import {createFakeShareSheet} from './fakeShareSheet';
import {createFakeToast} from './fakeToast';
import {createMemoryTable} from './memoryTable';
import {createWriteFaults} from './writeFaults';

/**
 * Returns a fake of every service except the views. The fakes import neither
 * React Native nor the DOM, so tests, benchmarks and the preview share them.
 */
export function createFakeServices({
  keyValueTable = createMemoryTable(),
  fileTable = createMemoryTable(),
} = {}) {
  const writeFaults = createWriteFaults();
  const fileSystem = createFakeFileSystem({table: fileTable, writeFaults});
  const permissions = createFakePermissions();

  return {
    appearance: createFakeAppearance(),
    clipboard: createFakeClipboard(),
    deviceLocale: createFakeDeviceLocale(),
    dialog: createFakeDialog(),
    documentPicker: createFakeDocumentPicker({fileSystem, writeFaults}),
    fileSystem,
    fileViewer: createFakeFileViewer({fileSystem}),
    fontCatalog: createFakeFontCatalog(),
    imagePicker: createFakeImagePicker({fileSystem, permissions}),
    keyValueStore: createFakeKeyValueStore({table: keyValueTable, writeFaults}),
    linkOpener: createFakeLinkOpener(),
    pdfRenderer: createFakePdfRenderer({fileSystem}),
    permissions,
    shareSheet: createFakeShareSheet({fileSystem}),
    toast: createFakeToast(),
    writeFaults,
  };
}
