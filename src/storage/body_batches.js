import {UnreadableDataError} from '../utils/errors';
import {splitByLength} from '../utils/split_by_length';

/** Bounds of the bodies that are held in memory together. */
export const MAX_BATCH_COUNT = 200;
export const MAX_BATCH_LENGTH = 500000;

function getBatchedLength({characterCount = 0}) {
  return Math.max(characterCount, MAX_BATCH_LENGTH / MAX_BATCH_COUNT);
}

async function readAvailableBodies(readBodies, bodyIds) {
  try {
    return await readBodies(bodyIds);
  } catch (error) {
    if (!(error instanceof UnreadableDataError)) {
      throw error;
    }
  }
  if (bodyIds.length === 1) {
    return [null];
  }
  const bodies = [];
  for (const bodyId of bodyIds) {
    bodies.push(...(await readAvailableBodies(readBodies, [bodyId])));
  }
  return bodies;
}

/** Awaits onBody(record, html) for each record; html is null if it is unreadable. */
export async function forEachBody(readBodies, records, onBody) {
  const batches = splitByLength(records, getBatchedLength, MAX_BATCH_LENGTH);
  for (const batch of batches) {
    const bodyIds = batch.map(record => record.bodyId ?? null);
    const bodies = await readAvailableBodies(readBodies, bodyIds);
    for (const [index, record] of batch.entries()) {
      await onBody(record, bodies[index]);
    }
  }
}
