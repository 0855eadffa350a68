import range from 'lodash/range';
import {encodeBase64} from '../../../src/utils/bytes';
import {StorageFullError} from '../../../src/utils/errors';
import {pickBackupFile} from '../../support/backup_actions';
import {
  buildBackup,
  buildMedia,
  buildNote,
} from '../../support/backup_builders';
import {createTestStore} from '../../support/create_test_store';
import {
  createStoreWithContents,
  listUnreferencedResources,
  readLibraryContents,
} from '../../support/library_contents';

const LOCAL_CONTENTS = {
  items: [buildNote('local'), buildNote('shared')],
  media: [buildMedia('sharedFile', 'shared')],
};

const BACKUP = buildBackup({
  items: [
    buildNote('shared', {updatedAt: 2, bodyHtml: '<p>Newer</p>'}),
    buildNote('added'),
  ],
  media: [
    buildMedia('sharedFile', 'shared'),
    buildMedia('twoChunks', 'added', {
      dataBase64: encodeBase64(new Uint8Array(200000)),
    }),
  ],
  settings: {theme: 'dark'},
});

/** Leaves out the id and time of a merge's version, which differ between runs. */
async function readState(rootStore) {
  const {versions, ...contents} = await readLibraryContents(rootStore);
  return {
    ...contents,
    versionBodies: versions.map(version => version.bodyHtml),
    theme: rootStore.settingsStore.theme,
  };
}

async function createStoreWithPickedBackup() {
  const rootStore = await createStoreWithContents(LOCAL_CONTENTS);
  await pickBackupFile(rootStore, BACKUP);
  return rootStore;
}

function failWrite({services}, writeNumber) {
  services.writeFaults.failWriteAt(writeNumber);
}

function crashAtWrite({services}, writeNumber) {
  services.writeFaults.failWritesFrom(writeNumber);
}

function cancelAtWrite({backupStore, services: {writeFaults}}, writeNumber) {
  const {recordAllocatingWrite, writeCount} = writeFaults;
  writeFaults.recordAllocatingWrite = () => {
    recordAllocatingWrite();
    if (writeFaults.writeCount === writeCount + writeNumber) {
      backupStore.cancelJobs();
    }
  };
}

describe.each(['replace', 'merge'])('%s', mode => {
  let oldState;
  let newState;
  let totalWriteCount;
  let commitWriteNumber;

  beforeAll(async () => {
    const rootStore = await createStoreWithPickedBackup();
    const {keyValueStore, writeFaults} = rootStore.services;
    const {setMany} = keyValueStore;
    const initialWriteCount = writeFaults.writeCount;
    keyValueStore.setMany = async valuesByKey => {
      await setMany(valuesByKey);
      commitWriteNumber = writeFaults.writeCount - initialWriteCount;
    };
    oldState = await readState(rootStore);
    await rootStore.backupStore.restoreBackup({mode});
    totalWriteCount = writeFaults.writeCount - initialWriteCount;
    newState = await readState(rootStore);
  });

  /** Returns the restarted store, and the status of the restore's promise. */
  async function interruptAndRestart(interruptWrite, writeNumber) {
    const rootStore = await createStoreWithPickedBackup();
    interruptWrite(rootStore, writeNumber);
    const [{status}] = await Promise.allSettled([
      rootStore.backupStore.restoreBackup({mode}),
    ]);
    rootStore.services.writeFaults.clearFaults();
    return {status, restartedStore: await createTestStore(rootStore.services)};
  }

  it.each([
    ['a failure', failWrite, () => commitWriteNumber],
    ['a cancellation', cancelAtWrite, () => commitWriteNumber - 1],
  ])(
    'leaves the old library and nothing staged after %s at each write',
    async (name, interruptWrite, getLastWriteNumber) => {
      expect(getLastWriteNumber()).toBeGreaterThan(4);
      for (const writeNumber of range(1, getLastWriteNumber() + 1)) {
        const {status, restartedStore} = await interruptAndRestart(
          interruptWrite,
          writeNumber,
        );

        expect(status).toBe('rejected');
        expect(await readState(restartedStore)).toEqual(oldState);
        expect(await listUnreferencedResources(restartedStore)).toEqual([]);
      }
    },
  );

  it('leaves one whole library and nothing staged after a crash at each write', async () => {
    for (const writeNumber of range(1, totalWriteCount + 1)) {
      const {restartedStore} = await interruptAndRestart(
        crashAtWrite,
        writeNumber,
      );
      await restartedStore.runMaintenance();

      expect(await readState(restartedStore)).toEqual(
        writeNumber <= commitWriteNumber ? oldState : newState,
      );
      expect(await listUnreferencedResources(restartedStore)).toEqual([]);
    }
  });

  it('can be retried after the disk was full', async () => {
    const rootStore = await createStoreWithPickedBackup();
    const {backupStore, services} = rootStore;
    services.writeFaults.setDiskFull(true);
    await expect(backupStore.restoreBackup({mode})).rejects.toThrow(
      StorageFullError,
    );

    services.writeFaults.clearFaults();
    await backupStore.restoreBackup({mode});

    expect(await readState(rootStore)).toEqual(newState);
  });
});
