import {getPlainText} from '../../formats/html/plain_text';
import {forEachBody} from '../../storage/body_batches';
import {indexById} from '../../utils/record_index';
import {foldText} from '../../utils/text_search';
import {createTimeSlicer} from '../../utils/time_slice';
import {createTextIndex} from './text_index';

const EMPTY_BODY = {
  bodyId: null,
  textId: -1,
  text: '',
  foldedText: '',
  isUnreadable: false,
};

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
   * changed. It calls onProgress(fraction) as it reads.
   */
  async function updateBodies(records, onProgress) {
    const yieldIfDue = createTimeSlicer();
    const documents = records.filter(record => record.bodyId);
    const staleDocuments = documents.filter(needsReading);
    let indexedCount = 0;
    retainBodies(documents);
    if (staleDocuments.length > 0) {
      onProgress(0);
    }

    await forEachBody(readBodies, staleDocuments, async (record, html) => {
      onProgress(++indexedCount / staleDocuments.length);
      await yieldIfDue();
      putBody(record, html);
    });
  }

  return {
    getBody,
    isUnreadable,
    flagMatches: textIndex.flagMatches,
    updateBodies,
  };
}
