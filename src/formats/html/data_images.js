import {createTimeSlicer} from '../../utils/time_slice';
import {decodeDataUrl, ImageCollector} from './image_collector';
import {parseInChunks} from './parse_in_chunks';
import {resolveMediaImage} from './parser/image_run';
import {serializeParagraphs} from './serialize_paragraphs';
import {splitSections} from './split_sections';

/**
 * Normalizes rawHtml in time slices and gives each `data:` image a fresh media
 * id. Resolves to the canonical html, the images that the caller must store, and
 * the number of local images that were unreadable, unsupported or too large.
 */
export async function extractDataImages(rawHtml) {
  const collector = new ImageCollector();
  const resolveImage = image =>
    resolveMediaImage(image) ??
    collector.addImage(image, decodeDataUrl(image.src));
  const yieldIfDue = createTimeSlicer();
  const paragraphs = await parseInChunks(rawHtml, resolveImage, yieldIfDue);
  let html = '';
  for (const section of splitSections(paragraphs)) {
    html += serializeParagraphs(section);
    await yieldIfDue();
  }
  const {images, omittedImageCount} = collector;
  return {html, images, omittedImageCount};
}
