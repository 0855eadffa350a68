import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import {decodeDataUrl, ImageCollector} from '../html/image_collector';
import {isBlankParagraph} from '../html/paragraph';
import {parseInChunks} from '../html/parse_in_chunks';
import {EmptyFileError, UnsupportedContentError} from './errors';
import {assertParagraphCount, assertUnpackedSize} from './limits';

const READER_PROGRESS_SHARE = 0.75;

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
  function handleChunk(fraction, paragraphCount) {
    assertParagraphCount(paragraphCount);
    return reportProgress(
      READER_PROGRESS_SHARE + fraction * (1 - READER_PROGRESS_SHARE),
    );
  }
  const paragraphs = await parseInChunks(html, resolveImage, handleChunk);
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
