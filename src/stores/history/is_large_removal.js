import difference from 'lodash/difference';
import {getRemovedTextLength} from '../../formats/html/removed_text_length';

const MIN_REMOVED_LENGTH = 200;

/**
 * Returns whether a save deletes or replaces an image, MIN_REMOVED_LENGTH
 * characters, or more than half of a shorter text.
 */
export function isLargeRemoval({
  previousRecord,
  nextRecord,
  previousHtml,
  nextHtml,
}) {
  const removedLength = getRemovedTextLength(previousHtml, nextHtml);
  return (
    removedLength >= MIN_REMOVED_LENGTH ||
    removedLength > previousRecord.characterCount / 2 ||
    difference(previousRecord.mediaIds, nextRecord.mediaIds).length > 0
  );
}
