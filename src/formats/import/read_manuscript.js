import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import {decodeDataUrl, ImageCollector} from '../html/image_collector';
import {isBlankParagraph} from '../html/paragraph';
import {ParagraphParser} from '../html/parser/paragraph_parser';
import {EmptyFileError, UnsupportedContentError} from './errors';
import {assertParagraphCount, assertUnpackedSize} from './limits';

const CHUNK_LENGTH = 16384;
const READER_PROGRESS_SHARE = 0.75;

/** A chunk holds at most one img, because reading an image takes long. */
function getNextChunk(html, startIndex) {
  const chunk = html.slice(startIndex, startIndex + CHUNK_LENGTH);
  const imageIndex = chunk.indexOf('<img', 1);
  return imageIndex === -1 ? chunk : chunk.slice(0, imageIndex);
}

async function parseInChunks(html, resolveImage, reportProgress) {
  const parser = new ParagraphParser(resolveImage);
  let parsedLength = 0;
  while (parsedLength < html.length) {
    const chunk = getNextChunk(html, parsedLength);
    parser.write(chunk);
    parsedLength += chunk.length;
    assertParagraphCount(parser.paragraphCount);
    await reportProgress(parsedLength / html.length);
  }
  return parser.end();
}

/**
 * Reads a file of the given format (see file_formats.js). Returns the title in
 * its metadata, its paragraphs, their images, and counts of what was left out.
 */
export async function readManuscript(format, bytes, reportProgress) {
  if (bytes.length === 0) {
    throw new EmptyFileError('bytes is empty');
  }
  const readFile = await format.loadReader();
  const {
    html,
    title,
    omissions: readerOmissions,
    readImage = decodeDataUrl,
  } = await readFile(bytes, fraction =>
    reportProgress(fraction * READER_PROGRESS_SHARE),
  );

  const collector = new ImageCollector();
  let totalImageBytes = 0;
  function resolveImage(image) {
    const imageBytes = readImage(image.src);
    // A file can show one image many times, and each use is stored separately.
    totalImageBytes += imageBytes?.length ?? 0;
    assertUnpackedSize(totalImageBytes);
    return collector.addImage(image, imageBytes);
  }
  const paragraphs = await parseInChunks(html, resolveImage, fraction =>
    reportProgress(
      READER_PROGRESS_SHARE + fraction * (1 - READER_PROGRESS_SHARE),
    ),
  );
  const omissions = pickBy({
    ...readerOmissions,
    images: collector.omittedImageCount,
  });
  if (paragraphs.every(isBlankParagraph)) {
    throw isEmpty(omissions)
      ? new EmptyFileError('every paragraph is blank')
      : new UnsupportedContentError('all content is in omissions');
  }
  return {title, paragraphs, images: collector.images, omissions};
}
