import {ParagraphParser} from './parser/paragraph_parser';

const CHUNK_LENGTH = 16384;

/** A chunk holds at most one img, because reading an image takes long. */
function getNextChunk(html, startIndex) {
  const chunk = html.slice(startIndex, startIndex + CHUNK_LENGTH);
  const imageIndex = chunk.indexOf('<img', 1);
  return imageIndex === -1 ? chunk : chunk.slice(0, imageIndex);
}

/**
 * Resolves to the result of parseParagraphs, and awaits onChunk(fraction,
 * paragraphCount) after each short step.
 */
export async function parseInChunks(html, resolveImage, onChunk) {
  const parser = new ParagraphParser(resolveImage);
  let parsedLength = 0;
  while (parsedLength < html.length) {
    const chunk = getNextChunk(html, parsedLength);
    parser.write(chunk);
    parsedLength += chunk.length;
    await onChunk(parsedLength / html.length, parser.paragraphCount);
  }
  return parser.end();
}
