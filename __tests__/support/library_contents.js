import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import {COLLECTION_NAMES} from '../../src/storage/collections';
import {createTestStore} from './create_test_store';

const STORAGE_FIELDS = [
  'bodyId',
  'previewText',
  'wordCount',
  'characterCount',
  'mediaIds',
  'localPath',
];

async function stageRecord({services}, staging, record) {
  const {bodyHtml, dataBase64, ...fields} = record;
  if (!('ownerId' in record)) {
    fields.deletedAt ??= null;
    fields.updatedAt ??= 1;
  }
  if (bodyHtml !== undefined) {
    Object.assign(fields, ...(await staging.writeBodies([bodyHtml])));
  }
  if (dataBase64 !== undefined) {
    const {localPath, path} = await staging.reserveMediaFile();
    await services.fileSystem.writeBase64(path, dataBase64);
    fields.localPath = localPath;
  }
  return fields;
}

/** Returns a store that holds contents, records in the shape of a backup file. */
export async function createStoreWithContents(contents) {
  const rootStore = await createTestStore();
  const {libraryStore} = rootStore;
  await libraryStore.withStaging(async staging => {
    const entries = [];
    for (const name of COLLECTION_NAMES) {
      for (const record of contents[name] ?? []) {
        entries.push([name, await stageRecord(rootStore, staging, record)]);
      }
    }
    await libraryStore.commit(changes =>
      entries.forEach(entry => changes.put(...entry)),
    );
  });
  return rootStore;
}

/** Returns the records by id, with bodyHtml and dataBase64 in place of storage fields. */
export function readLibraryContents({libraryStore, services}) {
  async function readRecord(record) {
    const fields = omit(record, STORAGE_FIELDS);
    if ('bodyId' in record) {
      fields.bodyHtml = await libraryStore.readBody(record.bodyId);
    }
    if ('localPath' in record) {
      const path = libraryStore.resolvePath(record.localPath);
      fields.dataBase64 = await services.fileSystem.readBase64(path);
    }
    return fields;
  }

  return libraryStore.readSnapshot(async library => {
    const contents = {};
    for (const name of COLLECTION_NAMES) {
      const records = sortBy(library[name], 'id');
      contents[name] = await Promise.all(records.map(readRecord));
    }
    return contents;
  });
}

/** Returns the stored bodies and files that no record references. */
export async function listUnreferencedResources({libraryStore, services}) {
  const records = await libraryStore.readSnapshot(library =>
    COLLECTION_NAMES.flatMap(name => library[name]),
  );
  const references = records.flatMap(({bodyId, localPath}) => [
    `bodies/${bodyId}`,
    libraryStore.resolvePath(localPath),
  ]);
  const keys = await services.keyValueStore.getAllKeys();
  return keys
    .filter(key => key.startsWith('bodies/'))
    .concat(services.fileSystem.listFilePaths())
    .filter(resource => !references.includes(resource));
}
