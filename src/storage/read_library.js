import isPlainObject from 'lodash/isPlainObject';
import {NewerStorageVersionError} from '../utils/errors';
import {COLLECTION_NAMES, EMPTY_COLLECTION, getShardKey} from './collections';

export const STORAGE_VERSION = 1;

/** Versions are read later: the first screen does not need them. */
const STARTUP_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  name => name !== 'versions',
);

const EMPTY_LIBRARY = {
  ...Object.fromEntries(COLLECTION_NAMES.map(name => [name, EMPTY_COLLECTION])),
  settings: {},
  fonts: [],
  unreadableKeys: [],
};

function getShardKeys(collectionName) {
  return EMPTY_COLLECTION.map((_, index) => getShardKey(collectionName, index));
}

function isShard(value) {
  return (
    Array.isArray(value) && value.every(record => typeof record.id === 'string')
  );
}

/** One unreadable value fails a whole batch, so a failed batch is reread key by key. */
async function readReadableValues(keyValueStore, keys) {
  try {
    return await keyValueStore.getMany(keys);
  } catch {
    const valuesByKey = {};
    for (const key of keys) {
      const value = await keyValueStore.getMany([key]).catch(() => ({}));
      Object.assign(valuesByKey, value);
    }
    return valuesByKey;
  }
}

/** Reads keys. Its parse functions add each key that fails to unreadableKeys. */
async function createReader(keyValueStore, keys) {
  const valuesByKey = await readReadableValues(keyValueStore, keys);
  const unreadableKeys = [];

  function parseDocument(key, isValid, emptyValue) {
    if (valuesByKey[key] === null) {
      return emptyValue;
    }
    try {
      const value = JSON.parse(valuesByKey[key]);
      if (isValid(value)) {
        return value;
      }
    } catch {
      // Invalid JSON is reported below, like valid JSON of the wrong shape.
    }
    unreadableKeys.push(key);
    return emptyValue;
  }

  function parseCollection(collectionName) {
    return getShardKeys(collectionName).map(key =>
      parseDocument(key, isShard, []),
    );
  }

  return {parseDocument, parseCollection, unreadableKeys};
}

/**
 * Returns everything readable except versions. Throws NewerStorageVersionError
 * if a later release wrote the data.
 */
export async function readLibrary(keyValueStore) {
  const {parseDocument, parseCollection, unreadableKeys} = await createReader(
    keyValueStore,
    [
      'storageMetadata',
      'settings',
      'fonts',
      ...STARTUP_COLLECTION_NAMES.flatMap(getShardKeys),
    ],
  );

  const {storageVersion} = parseDocument(
    'storageMetadata',
    metadata => Number.isInteger(metadata.storageVersion),
    {storageVersion: STORAGE_VERSION},
  );
  if (storageVersion > STORAGE_VERSION) {
    throw new NewerStorageVersionError(
      `storageVersion ${storageVersion} exceeds ${STORAGE_VERSION}`,
    );
  }

  return {
    ...EMPTY_LIBRARY,
    ...Object.fromEntries(
      STARTUP_COLLECTION_NAMES.map(name => [name, parseCollection(name)]),
    ),
    settings: parseDocument('settings', isPlainObject, {}),
    fonts: parseDocument('fonts', Array.isArray, []),
    unreadableKeys,
  };
}

export async function readVersions(keyValueStore) {
  const {parseCollection, unreadableKeys} = await createReader(
    keyValueStore,
    getShardKeys('versions'),
  );
  return {versions: parseCollection('versions'), unreadableKeys};
}
