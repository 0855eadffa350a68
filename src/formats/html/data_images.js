import {decodeDataUrl, ImageCollector} from './image_collector';
import {resolveMediaImage} from './parser/image_run';
import {parseParagraphs} from './parser/paragraph_parser';
import {serializeParagraphs} from './serialize_paragraphs';

/**
 * Normalizes rawHtml and gives each `data:` image a fresh media id. Returns the
 * canonical html, the images that the caller must store, and the number of local
 * images that were unreadable, unsupported or too large.
 */
export function extractDataImages(rawHtml) {
  const collector = new ImageCollector();
  const resolveImage = image =>
    resolveMediaImage(image) ??
    collector.addImage(image, decodeDataUrl(image.src));
  const html = serializeParagraphs(parseParagraphs(rawHtml, resolveImage));
  const {images, omittedImageCount} = collector;
  return {html, images, omittedImageCount};
}
