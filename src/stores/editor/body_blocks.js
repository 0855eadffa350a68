/**
 * The body of an open document, as an immutable array of top-level blocks. A
 * block is {source}: its HTML as the WebView holds it. An edit replaces only the
 * blocks that it touches, so the others keep their normalized form and counts.
 */
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import {applyBlockSplice} from '../../editor/block_splice';
import {normalizeHtml} from '../../formats/html/normalize_html';
import {splitBlocks} from '../../formats/html/split_blocks';
import {summarizeBody} from '../../formats/html/summarize_body';
import {memoizeWeakly} from '../../utils/memoize_weakly';
import {splitByLength} from '../../utils/split_by_length';
import {createTimeSlicer} from '../../utils/time_slice';

/** What the WebView holds when the body is empty. */
const EMPTY_PARAGRAPH = '<p><br /></p>';

/** Characters to normalize between two chances to yield to the interface. */
const BATCH_LENGTH = 4096;

/** This many blocks with text fill previewText, however short they are. */
const PREVIEW_BLOCK_COUNT = 51;

/** Returns the canonical html of block and the fields of summarizeBody. */
const normalizeBlock = memoizeWeakly(({source, isCanonical}) => {
  const html = isCanonical ? source : normalizeHtml(source);
  return {html, ...summarizeBody(html)};
});

function createCanonicalBlocks(canonicalHtml) {
  return splitBlocks(canonicalHtml).map(source => ({
    source,
    isCanonical: true,
  }));
}

function splitIntoBatches(html) {
  const sources = splitBlocks(html);
  // Markup that is not a sequence of blocks can only be normalized as a whole.
  if (sources.join('') !== html) {
    return [html];
  }
  const batches = splitByLength(sources, source => source.length, BATCH_LENGTH);
  return batches.map(batch => batch.join(''));
}

/** Returns the blocks of a stored body, yielding to the interface as it works. */
export async function parseBlocks(storedHtml) {
  const yieldIfDue = createTimeSlicer();
  const blockLists = [];
  for (const batch of splitIntoBatches(storedHtml)) {
    await yieldIfDue();
    blockLists.push(createCanonicalBlocks(normalizeHtml(batch)));
  }
  const blocks = blockLists.flat();
  await prepareBlocks(blocks, yieldIfDue);
  return blocks;
}

/** Does the slow part of serializeBlocks in advance, yielding to the interface. */
export async function prepareBlocks(blocks, yieldIfDue = createTimeSlicer()) {
  for (const block of blocks) {
    normalizeBlock(block);
    await yieldIfDue();
  }
}

/** Returns the same body with canonical sources, as a new WebView needs them. */
export function rebaseBlocks(blocks) {
  return blocks.flatMap(block =>
    block.isCanonical
      ? block
      : createCanonicalBlocks(normalizeBlock(block).html),
  );
}

export function listSources(blocks) {
  return blocks.map(block => block.source);
}

/** Returns blocks after the splice of a BLOCKS_CHANGED event. */
export function spliceBlocks(blocks, splice) {
  const endIndex = splice.index + splice.deleteCount;
  const deletedSources = listSources(blocks.slice(splice.index, endIndex));
  const sources = applyBlockSplice(deletedSources, {...splice, index: 0});
  const insertedBlocks = sources.map(source => ({source}));
  return blocks
    .slice(0, splice.index)
    .concat(insertedBlocks, blocks.slice(endIndex));
}

/** Returns the canonical body, which is '' for one empty paragraph. */
export function serializeBlocks(blocks) {
  const html = blocks.map(block => normalizeBlock(block).html).join('');
  return html === EMPTY_PARAGRAPH ? '' : html;
}

/** Equals summarizeBody(serializeBlocks(blocks)) without recounting unchanged blocks. */
export function summarizeBlocks(blocks) {
  const summaries = blocks.map(normalizeBlock);
  const previewHtml = summaries
    .filter(summary => summary.previewText !== '')
    .slice(0, PREVIEW_BLOCK_COUNT)
    .map(summary => summary.html)
    .join('');
  return {
    previewText: summarizeBody(previewHtml).previewText,
    wordCount: sumBy(summaries, 'wordCount'),
    characterCount: sumBy(summaries, 'characterCount'),
    mediaIds: uniq(summaries.flatMap(summary => summary.mediaIds)),
  };
}
