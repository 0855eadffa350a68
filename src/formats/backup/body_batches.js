import {UnreadableDataError} from '../../utils/errors';

/** Bounds of the bodies that are held in memory together. */
export const MAX_BATCH_COUNT = 200;
export const MAX_BATCH_LENGTH = 500000;

function splitIntoBatches(records) {
  const batches = [];
  let batchLength = Infinity;
  for (const record of records) {
    if (
      batchLength >= MAX_BATCH_LENGTH ||
      batches.at(-1).length === MAX_BATCH_COUNT
    ) {
      batches.push([]);
      batchLength = 0;
    }
    batches.at(-1).push(record);
    batchLength += record.characterCount ?? 0;
  }
  return batches;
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
  for (const batch of splitIntoBatches(records)) {
    const bodyIds = batch.map(record => record.bodyId ?? null);
    const bodies = await readAvailableBodies(readBodies, bodyIds);
    for (const [index, record] of batch.entries()) {
      await onBody(record, bodies[index]);
    }
  }
}
