import {memoizeWeakly} from '../utils/memoize_weakly';
import {indexById} from '../utils/record_index';

/**
 * A collection is an immutable array of SHARD_COUNT shards, and a shard is an
 * array of records. A change copies and stores only the shards that it touches.
 */

const SHARD_COUNT = 64;

export const COLLECTION_NAMES = [
  'folders',
  'items',
  'chapters',
  'pages',
  'media',
  'versions',
];

/** The collection that holds the owner of a media or version record, by ownerType. */
export const OWNER_COLLECTION_NAMES = {item: 'items', page: 'pages'};

export const EMPTY_COLLECTION = Array.from({length: SHARD_COUNT}, () => []);

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 1000003;

/** This hash is part of the storage format: a change needs a migration. */
export function getShardIndex(id) {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * HASH_MULTIPLIER + id.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % SHARD_COUNT;
}

/** All versions of one document share a shard. */
export function getRecordShardIndex(collectionName, record) {
  return getShardIndex(
    collectionName === 'versions' ? record.ownerId : record.id,
  );
}

export function getShardKey(collectionName, shardIndex) {
  return `${collectionName}/${String(shardIndex).padStart(2, '0')}`;
}

export function listRecords(collection) {
  return [].concat(...collection);
}

const indexShard = memoizeWeakly(indexById);

/** Returns undefined for an unknown id. Versions are found by owner instead. */
export function findRecord(collection, id) {
  return indexShard(collection[getShardIndex(id)]).get(id);
}

export function findVersions(versions, ownerId) {
  const shard = versions[getShardIndex(ownerId)];
  return shard.filter(version => version.ownerId === ownerId);
}
