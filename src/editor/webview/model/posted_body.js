import {getUtf8ByteLength} from '../../../utils/bytes';
import {MAX_BODY_BYTES} from '../../../utils/limits';
import {createFragments, isSameFragment, serializeFragment} from './fragments';
import {findChangedRange, replaceRange} from './splice';

function measureFragment(fragment) {
  const html = serializeFragment(fragment);
  return {...fragment, html, byteLength: getUtf8ByteLength(html)};
}

function sumByteLengths(fragments) {
  return fragments.reduce((sum, {byteLength}) => sum + byteLength, 0);
}

function joinIntoBlocks(fragments) {
  const blocks = [];
  for (const {html, isBlockStart} of fragments) {
    blocks.push(isBlockStart ? html : (blocks.pop() ?? '') + html);
  }
  return blocks;
}

/** Converts a change of fragments into the argument of applyBlockSplice. */
function createBlockSplice(fragments, {index, deleteCount, inserted}) {
  let blockIndex = 0;
  let prefixLength = 0;
  for (let cursor = 1; cursor <= index; cursor++) {
    if (fragments[cursor].isBlockStart) {
      blockIndex += 1;
      prefixLength = 0;
    } else {
      prefixLength += fragments[cursor - 1].html.length;
    }
  }
  const endIndex = index + deleteCount;
  let suffixLength = 0;
  for (
    let cursor = endIndex;
    fragments[cursor]?.isBlockStart === false;
    cursor++
  ) {
    suffixLength += fragments[cursor].html.length;
  }
  return {
    index: blockIndex,
    deleteCount: joinIntoBlocks(fragments.slice(index, endIndex)).length,
    blocks: joinIntoBlocks(inserted),
    prefixLength,
    suffixLength,
  };
}

/** Tracks the blocks that the app holds, and turns edits into block splices. */
export class PostedBody {
  /** paragraphs were read from loadedBlocks. */
  constructor(paragraphs, loadedBlocks) {
    this.fragments = createFragments(paragraphs).map(measureFragment);
    this.byteLength = sumByteLengths(this.fragments);
    // Undo can return a body that was loaded above the limit to that size.
    this.maxByteLength = Math.max(MAX_BODY_BYTES, this.byteLength);

    // If the app's blocks are written differently, the first splice replaces them all.
    const blocks = joinIntoBlocks(this.fragments);
    const isIdentical =
      blocks.length === loadedBlocks.length &&
      blocks.every((block, index) => block === loadedBlocks[index]);
    this.staleBlockCount = isIdentical ? null : loadedBlocks.length;
  }

  /** Container tags depend only on formats, so they outlive a change of text. */
  findChangedFragments(edit, newParagraphs) {
    const fragment = this.fragments[edit.index];
    const [paragraph] = edit.paragraphs;
    const keepsFormats =
      edit.deleteCount === 1 &&
      edit.paragraphs.length === 1 &&
      paragraph.format === fragment.paragraph.format;
    return keepsFormats
      ? {
          index: edit.index,
          deleteCount: 1,
          inserted: [{...fragment, paragraph}],
        }
      : findChangedRange(
          this.fragments,
          createFragments(newParagraphs),
          isSameFragment,
        );
  }

  /**
   * Returns the splice for an edit whose result is newParagraphs. Returns null
   * and changes nothing if the result would exceed MAX_BODY_BYTES.
   */
  applyEdit(edit, newParagraphs) {
    const change = this.findChangedFragments(edit, newParagraphs);
    const {index, deleteCount} = change;
    const inserted = change.inserted.map(measureFragment);
    const removed = this.fragments.slice(index, index + deleteCount);
    const byteLength =
      this.byteLength + sumByteLengths(inserted) - sumByteLengths(removed);
    if (byteLength > this.maxByteLength) {
      return null;
    }

    const fragments = replaceRange(
      this.fragments,
      index,
      deleteCount,
      inserted,
    );
    const splice =
      this.staleBlockCount === null
        ? createBlockSplice(this.fragments, {index, deleteCount, inserted})
        : {
            index: 0,
            deleteCount: this.staleBlockCount,
            blocks: joinIntoBlocks(fragments),
          };
    this.fragments = fragments;
    this.byteLength = byteLength;
    this.staleBlockCount = null;
    return splice;
  }
}
