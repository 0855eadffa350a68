import {createIndexMapper} from '../../utils/text_search';
import {truncateText} from '../../utils/truncate_text';

/** Short enough that the match is within two lines on a small phone. */
const LEADING_LENGTH = 24;
const MAX_SNIPPET_LENGTH = 240;

/** Returns the index of the paragraph's or a word's start shortly before matchIndex. */
function findSnippetStart(text, matchIndex) {
  const minIndex = Math.max(matchIndex - LEADING_LENGTH, 0);
  const leadingText = text.slice(minIndex, matchIndex);
  if (minIndex === 0 || leadingText.includes('\n')) {
    return minIndex + leadingText.lastIndexOf('\n') + 1;
  }
  // Text without spaces starts anywhere except inside a surrogate pair.
  return minIndex + leadingText.search(/\s|^[\udc00-\udfff]/) + 1;
}

/**
 * Returns {text, matchedText} around the first of foldedPatterns that source,
 * a {text, foldedText}, contains, or null if it contains none.
 */
export function createSnippet({text, foldedText}, foldedPatterns) {
  const pattern = foldedPatterns.find(candidate =>
    foldedText.includes(candidate),
  );
  if (pattern === undefined) {
    return null;
  }
  const foldedIndex = foldedText.indexOf(pattern);
  const mapIndex = createIndexMapper(text, foldedText);
  const matchStart = mapIndex(foldedIndex);
  const matchEnd = mapIndex(foldedIndex + pattern.length);

  const startIndex = findSnippetStart(text, matchStart);
  const startsParagraph = startIndex === 0 || text[startIndex - 1] === '\n';
  const excerpt = truncateText(text.slice(startIndex), MAX_SNIPPET_LENGTH);
  return {
    text: (startsParagraph ? '' : '…') + excerpt.replace(/\s+/g, ' ').trim(),
    matchedText: text.slice(matchStart, matchEnd),
  };
}
