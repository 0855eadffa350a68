import difference from 'lodash/difference';
import {getPlainText} from './plain_text';
import {splitBlocks} from './split_blocks';

function getExclusiveText(blocks, otherBlocks) {
  return getPlainText(difference(blocks, otherBlocks).join(''));
}

/** Returns the length of previousText outside the prefix and suffix it shares. */
function getChangedLength(previousText, nextText) {
  const maxSharedLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (
    prefixLength < maxSharedLength &&
    previousText[prefixLength] === nextText[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return previousText.length - prefixLength - suffixLength;
}

/**
 * Estimates how much text an edit deleted or replaced: the span from the first
 * change to the last, without the blocks that survive. Formatting is ignored.
 */
export function getRemovedTextLength(previousHtml, nextHtml) {
  const previousBlocks = splitBlocks(previousHtml);
  const nextBlocks = splitBlocks(nextHtml);
  return getChangedLength(
    getExclusiveText(previousBlocks, nextBlocks),
    getExclusiveText(nextBlocks, previousBlocks),
  );
}
