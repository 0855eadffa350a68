/**
 * Every release must pass these tests on the fixtures as they are. Release 1.0.0
 * wrote backup.json and storage.json from one library; never regenerate them.
 */
import fs from 'node:fs';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import {createFakeServices} from '../../dev/createFakeServices';
import {decodeBase64} from '../../src/utils/bytes';
import backup from '../fixtures/version_1/backup.json';
import requiredFieldsBackup from '../fixtures/version_1/required_fields_backup.json';
import storage from '../fixtures/version_1/storage.json';
import {restoreBackupFile} from '../support/backup_actions';
import {createTestStore} from '../support/create_test_store';
import {readLibraryContents} from '../support/library_contents';

/** Returns the records of file in the shape of readLibraryContents. */
function getExpectedContents(file) {
  const convertRecord = record => ({
    ...omit(record, 'localPath'),
    // A restore restarts the retention period.
    ...(record.deletedAt && {deletedAt: expect.any(Number)}),
  });
  return Object.fromEntries(
    Object.entries(file)
      .filter(([, value]) => Array.isArray(value))
      .map(([name, records]) => [
        name,
        sortBy(records, 'id').map(convertRecord),
      ]),
  );
}

async function launchOnStorageSnapshot() {
  const services = createFakeServices();
  const {fileSystem, keyValueStore} = services;
  await keyValueStore.setMany(storage.valuesByKey);
  for (const [localPath, base64] of Object.entries(storage.base64ByLocalPath)) {
    const path = `${fileSystem.documentsDirectory}/${localPath}`;
    await fileSystem.addFile(path, decodeBase64(base64));
  }
  return createTestStore(services);
}

describe.each([
  ['backup.json', backup],
  ['required_fields_backup.json', requiredFieldsBackup],
])('Replace all with %s', (fileName, file) => {
  let rootStore;

  beforeAll(async () => {
    const path = require.resolve(`../fixtures/version_1/${fileName}`);
    const bytes = new Uint8Array(fs.readFileSync(path));
    rootStore = await createTestStore();
    await restoreBackupFile(rootStore, bytes, 'replace');
  });

  it('restores every record, body and file', async () => {
    expect(await readLibraryContents(rootStore)).toMatchObject(
      getExpectedContents(file),
    );
  });

  it('restores the settings', () => {
    expect(rootStore.settingsStore).toMatchObject(file.settings);
  });
});

describe('the storage snapshot', () => {
  it('keeps every record, body and file through garbage collection', async () => {
    const rootStore = await launchOnStorageSnapshot();

    await rootStore.libraryStore.collectGarbage();

    expect(await readLibraryContents(rootStore)).toMatchObject(
      getExpectedContents(backup),
    );
  });

  it('has each item in the shard where a lookup expects it', async () => {
    const {libraryStore} = await launchOnStorageSnapshot();

    const titles = backup.items.map(
      ({id}) => libraryStore.getRecord('items', id)?.title,
    );

    expect(titles.sort()).toEqual(['Empty', 'Novel', 'Old list', 'Packing']);
  });

  it('keeps the settings', async () => {
    const {settingsStore} = await launchOnStorageSnapshot();

    expect(settingsStore).toMatchObject(backup.settings);
  });

  it('keeps the downloaded font', async () => {
    const {fontStore} = await launchOnStorageSnapshot();

    expect(await fontStore.readActiveFaces()).toMatchObject({
      family: 'Lora',
      faces: [{face: 'regular', dataBase64: 'Zm9udA=='}],
    });
  });
});
