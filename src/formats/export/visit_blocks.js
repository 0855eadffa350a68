import escape from 'lodash/escape';
import {splitBlocks} from '../html/split_blocks';
import {parseBlock} from './parse_block';
import {isRightToLeftText} from './text_direction';

function createHeading(role, text) {
  return {
    type: 'heading',
    role,
    isRightToLeft: isRightToLeftText(text),
    runs: [{type: 'text', text}],
  };
}

/** As in the editor, the width decides the size and the file decides the aspect ratio. */
function createImageRun({mediaId, width, height, alt}, manuscript) {
  const image = manuscript.imagesById.get(mediaId);
  if (!image) {
    const fileName = manuscript.missingImageNamesById.get(mediaId);
    return {type: 'text', text: manuscript.labels.formatMissingImage(fileName)};
  }
  const aspectRatio = image.width / image.height;
  const displayWidth = width ?? (height ?? image.height) * aspectRatio;
  return {
    type: 'image',
    image,
    alt,
    width: Math.max(1, Math.round(displayWidth)),
    height: Math.max(1, Math.round(displayWidth / aspectRatio)),
  };
}

function createAttachmentBlocks(fileNames, label) {
  if (fileNames.length === 0) {
    return [];
  }
  const items = fileNames.map(fileName => `<li>${escape(fileName)}</li>`);
  return [
    {...parseBlock(`<p><b>${escape(label)}</b></p>`), isListLabel: true},
    parseBlock(`<ul>${items.join('')}</ul>`),
  ];
}

function isProse(block) {
  return (
    block.type === 'paragraph' &&
    (block.alignment === null || block.alignment === 'justify') &&
    block.runs.length > 0 &&
    block.runs[0].type !== 'image'
  );
}

async function visitHtml(html, {manuscript, advanceProgress}, visitBlock) {
  const scope = {
    resolveImage: reference => createImageRun(reference, manuscript),
  };
  let followsProse = false;
  for (const blockHtml of splitBlocks(html)) {
    const block = parseBlock(blockHtml, scope);
    block.isIndented = manuscript.isBook && followsProse && isProse(block);
    followsProse = isProse(block);
    await visitBlock(block);
    await advanceProgress(blockHtml.length);
  }
}

/**
 * Awaits visitBlock(block) for each block of a section, in reading order.
 *
 * Besides the blocks of parseBlock there are {type: 'heading', role, runs} and
 * {type: 'pageSeparator'}, which starts an untitled page. An image run is
 * {type: 'image', image, alt, width, height}. In a book, a paragraph that
 * continues the prose before it has isIndented, as in print. The paragraph
 * above a page's attachments has isListLabel.
 */
export async function visitBlocks(section, context, visitBlock) {
  const {labels} = context.manuscript;
  await visitBlock(createHeading(section.role, section.title));
  for (const [index, page] of section.pages.entries()) {
    if (page.title) {
      await visitBlock(createHeading('page', page.title));
    } else if (index > 0) {
      await visitBlock({type: 'pageSeparator'});
    }
    await visitHtml(page.bodyHtml, context, visitBlock);
    for (const block of createAttachmentBlocks(
      page.attachmentNames,
      labels.attachments,
    )) {
      await visitBlock(block);
    }
  }
}
