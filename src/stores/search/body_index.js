import {getPlainText} from '../../formats/html/plain_text';
import {indexById} from '../../utils/record_index';
import {foldText} from '../../utils/text_search';
import {createTimeSlicer} from '../../utils/time_slice';
import {createTextIndex} from './text_index';

const MAX_BATCH_RECORD_COUNT = 200;
const MAX_BATCH_CHARACTER_COUNT = 500000;

const EMPTY_BODY = {
  bodyId: null,
  textId: -1,
  text: '',
  foldedText: '',
  isUnreadable: false,
};

function splitIntoBatches(records) {
  const batches = [];
  let characterCount = Infinity;
  for (const record of records) {
    characterCount += record.characterCount;
    if (
      characterCount > MAX_BATCH_CHARACTER_COUNT ||
      batches.at(-1).length === MAX_BATCH_RECORD_COUNT
    ) {
      batches.push([]);
      characterCount = record.characterCount;
    }
    batches.at(-1).push(record);
  }
  return batches;
}

/**
 * The plain and the folded text of notes and pages, in memory. An edited record
 * keeps its previous text until the next update, so its result does not flicker.
 */
export function createBodyIndex(readBodies) {
  const bodiesByRecordId = new Map();
  const textIndex = createTextIndex();

  /** Returns EMPTY_BODY if record is not indexed. */
  function getBody(record) {
    return bodiesByRecordId.get(record.id) ?? EMPTY_BODY;
  }

  function isUnreadable(record) {
    const body = getBody(record);
    // A read also fails if a save has replaced the body in the meantime.
    return body.isUnreadable && body.bodyId === record.bodyId;
  }

  function needsReading(record) {
    const body = getBody(record);
    return body.isUnreadable || body.bodyId !== record.bodyId;
  }

  /** Returns the HTML of each record, or null for each body that is unreadable. */
  async function readBatch(records) {
    try {
      return await readBodies(records.map(record => record.bodyId));
    } catch {
      if (records.length === 1) {
        return [null];
      }
      const batches = await Promise.all(
        records.map(record => readBatch([record])),
      );
      return batches.flat();
    }
  }

  function removeBody(recordId) {
    if (bodiesByRecordId.has(recordId)) {
      textIndex.releaseText(bodiesByRecordId.get(recordId).textId);
      bodiesByRecordId.delete(recordId);
    }
  }

  function putBody(record, html) {
    const text = getPlainText(html ?? '');
    const foldedText = foldText(text);
    removeBody(record.id);
    bodiesByRecordId.set(record.id, {
      bodyId: record.bodyId,
      textId: textIndex.addText(foldedText),
      text,
      foldedText,
      isUnreadable: html === null,
    });
  }

  function retainBodies(records) {
    const recordsById = indexById(records);
    for (const recordId of bodiesByRecordId.keys()) {
      if (!recordsById.has(recordId)) {
        removeBody(recordId);
      }
    }
  }

  /**
   * Makes the index hold exactly the bodies of records, reading only those that
   * changed. It calls onProgress(fraction) before each batch.
   */
  async function updateBodies(records, onProgress) {
    const yieldIfDue = createTimeSlicer();
    const documents = records.filter(record => record.bodyId);
    const staleDocuments = documents.filter(needsReading);
    let indexedCount = 0;
    retainBodies(documents);

    for (const batch of splitIntoBatches(staleDocuments)) {
      onProgress(indexedCount / staleDocuments.length);
      const htmlList = await readBatch(batch);
      for (const [index, record] of batch.entries()) {
        await yieldIfDue();
        putBody(record, htmlList[index]);
      }
      indexedCount += batch.length;
    }
  }

  return {
    getBody,
    isUnreadable,
    flagMatches: textIndex.flagMatches,
    updateBodies,
  };
}
