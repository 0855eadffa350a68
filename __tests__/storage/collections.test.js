import {
  getRecordShardIndex,
  getShardIndex,
  getShardKey,
} from '../../src/storage/collections';

it.each([
  ['a', 33],
  ['ab', 33],
  ['note-1', 49],
])('assigns id %s to shard %i, as storage version 1 does', (id, shardIndex) => {
  expect(getShardIndex(id)).toBe(shardIndex);
});

it('pads the shard index in a key', () => {
  expect(getShardKey('items', 7)).toBe('items/07');
});

it('shards a version by its ownerId', () => {
  const version = {id: 'version', ownerId: 'a'};

  expect(getRecordShardIndex('versions', version)).toBe(getShardIndex('a'));
});
