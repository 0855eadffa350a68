import chunk from 'lodash/chunk';
import {UnreadableDataError} from '../utils/errors';

const BODY_KEY_PREFIX = 'bodies/';

/** SQLite before 3.32 binds 999 variables, two for each key. */
const MAX_KEYS_PER_CALL = 499;

function getBodyKey(bodyId) {
  return BODY_KEY_PREFIX + bodyId;
}

/** Returns the HTML of each id. A null id is an empty body; a missing body throws. */
export async function readBodies(keyValueStore, bodyIds) {
  const keys = bodyIds.filter(Boolean).map(getBodyKey);
  const htmlByKey = {};
  for (const keyBatch of chunk(keys, MAX_KEYS_PER_CALL)) {
    try {
      Object.assign(htmlByKey, await keyValueStore.getMany(keyBatch));
    } catch (cause) {
      throw new UnreadableDataError(`reading ${keyBatch} failed`, {cause});
    }
  }
  const missingKey = keys.find(key => htmlByKey[key] === null);
  if (missingKey) {
    throw new UnreadableDataError(`key ${missingKey} is missing`);
  }
  return bodyIds.map(bodyId => (bodyId ? htmlByKey[getBodyKey(bodyId)] : ''));
}

/** Stores each {bodyId, html} of bodies. */
export async function writeBodies(keyValueStore, bodies) {
  const entries = bodies.map(({bodyId, html}) => [getBodyKey(bodyId), html]);
  for (const entryBatch of chunk(entries, MAX_KEYS_PER_CALL)) {
    await keyValueStore.setMany(Object.fromEntries(entryBatch));
  }
}

export async function removeBodies(keyValueStore, bodyIds) {
  for (const keyBatch of chunk(bodyIds.map(getBodyKey), MAX_KEYS_PER_CALL)) {
    await keyValueStore.removeMany(keyBatch);
  }
}

export async function listBodyIds(keyValueStore) {
  const keys = await keyValueStore.getAllKeys();
  return keys
    .filter(key => key.startsWith(BODY_KEY_PREFIX))
    .map(key => key.slice(BODY_KEY_PREFIX.length));
}
