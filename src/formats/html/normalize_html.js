import {parseParagraphs} from './parser/paragraph_parser';
import {serializeParagraphs} from './serialize_paragraphs';

/**
 * Returns the canonical form of any HTML (see docs/body-html.md), or '' if it
 * displays no line. It is idempotent and never drops or joins visible words.
 */
export function normalizeHtml(html) {
  return serializeParagraphs(parseParagraphs(html));
}
