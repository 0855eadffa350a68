import fc from 'fast-check';
import noop from 'lodash/noop';
import uuid from 'react-native-uuid';
import {COLLECTION_NAMES} from '../../src/storage/collections';
import {createTestStore} from '../support/create_test_store';
import {operationArbitrary, runOperation} from '../support/library_operations';

const SETUP_OPERATIONS = [
  'createFolder',
  'createNote',
  'attachFile',
  'createBook',
  'addPageVersion',
].map(name => ({name, choices: [1, 1, 1]}));

afterEach(() => jest.restoreAllMocks());

/** Runs operations on an empty library, with the same ids and times on every call. */
async function replayOperations(operations) {
  let idCount = 0;
  jest.spyOn(uuid, 'v4').mockImplementation(() => `id-${idCount++}`);
  jest.spyOn(Date, 'now').mockReturnValue(1);
  const rootStore = await createTestStore();
  for (const operation of [...SETUP_OPERATIONS, ...operations]) {
    await runOperation(rootStore, operation);
  }
  return rootStore;
}

/** Returns every record, body and file, as a restarted app reads them. */
async function reloadContent({services}) {
  services.writeFaults.clearFaults();
  const {libraryStore} = await createTestStore(services);
  return libraryStore.readSnapshot(async library => {
    const records = COLLECTION_NAMES.flatMap(name => library[name]);
    const paths = library.media.map(media =>
      libraryStore.resolvePath(media.localPath),
    );
    return {
      records,
      bodies: await libraryStore.readBodies(records.map(({bodyId}) => bodyId)),
      files: await Promise.all(
        paths.map(path => services.fileSystem.readBase64(path)),
      ),
    };
  });
}

async function checkEachWriteFailure(faultName, earlierOperations, operation) {
  const referenceStore = await replayOperations(earlierOperations);
  const {writeFaults} = referenceStore.services;
  const contentBefore = await reloadContent(referenceStore);
  const initialWriteCount = writeFaults.writeCount;
  await runOperation(referenceStore, operation);
  const writeCount = writeFaults.writeCount - initialWriteCount;
  const contentAfter = await reloadContent(referenceStore);

  for (let writeNumber = 1; writeNumber <= writeCount; writeNumber++) {
    const rootStore = await replayOperations(earlierOperations);
    rootStore.services.writeFaults[faultName](writeNumber);
    const hasSucceeded = await runOperation(rootStore, operation).then(
      () => true,
      noop,
    );

    expect(await reloadContent(rootStore)).toEqual(
      hasSucceeded ? contentAfter : contentBefore,
    );
  }
}

it.each(['failWriteAt', 'failWritesFrom'])(
  'reloads the state before or after an operation under %s',
  async faultName => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(operationArbitrary),
        operationArbitrary,
        (earlierOperations, operation) =>
          checkEachWriteFailure(faultName, earlierOperations, operation),
      ),
    );
  },
);
