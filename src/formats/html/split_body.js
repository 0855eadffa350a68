import sumBy from 'lodash/sumBy';
import {getUtf8ByteLength} from '../../utils/bytes';
import {BodyTooLargeError} from '../../utils/errors';
import {MAX_BODY_BYTES} from '../../utils/limits';
import {parseParagraphs} from './parser/paragraph_parser';
import {getIndexedText, getRunsLength, sliceRuns} from './runs';
import {serializeParagraphs} from './serialize_paragraphs';

const LOW_SURROGATE = /[\udc00-\udfff]/;

export const getParagraphLength = ({runs}) => 1 + getRunsLength(runs);

function halveParagraphs(paragraphs) {
  let remainingLength = sumBy(paragraphs, getParagraphLength) / 2;
  let cutIndex = 0;
  while (remainingLength > 0 && cutIndex < paragraphs.length - 1) {
    remainingLength -= getParagraphLength(paragraphs[cutIndex]);
    cutIndex += 1;
  }
  return [paragraphs.slice(0, cutIndex), paragraphs.slice(cutIndex)];
}

/** Returns where the first half of text ends and where the second starts. */
function findCut(text) {
  const middleIndex = Math.floor(text.length / 2);
  const lineBreakIndex = text.lastIndexOf('\n', middleIndex);
  if (lineBreakIndex > middleIndex / 2) {
    return {endIndex: lineBreakIndex, startIndex: lineBreakIndex + 1};
  }
  const wordIndex = text.lastIndexOf(' ', middleIndex) + 1;
  const characterIndex =
    middleIndex + (LOW_SURROGATE.test(text[middleIndex]) ? 1 : 0);
  const index = wordIndex > middleIndex / 2 ? wordIndex : characterIndex;
  return {endIndex: index, startIndex: index};
}

function halveParagraph(paragraph) {
  const text = getIndexedText(paragraph.runs);
  const {endIndex, startIndex} = findCut(text);
  if (endIndex === 0 || endIndex === text.length) {
    throw new BodyTooLargeError('one href or alt attribute exceeds maxBytes');
  }
  return [
    [{...paragraph, runs: sliceRuns(paragraph.runs, 0, endIndex)}],
    [{...paragraph, runs: sliceRuns(paragraph.runs, startIndex, text.length)}],
  ];
}

/**
 * Serializes paragraphs as bodies of at most maxBytes each, cut between
 * paragraphs or list items. One oversized paragraph is cut at a line break or
 * a space.
 */
export function serializeBodies(paragraphs, maxBytes = MAX_BODY_BYTES) {
  if (sumBy(paragraphs, getParagraphLength) <= maxBytes) {
    const html = serializeParagraphs(paragraphs);
    if (getUtf8ByteLength(html) <= maxBytes) {
      return [html];
    }
  }
  const halves =
    paragraphs.length > 1
      ? halveParagraphs(paragraphs)
      : halveParagraph(paragraphs[0]);
  return halves.flatMap(half => serializeBodies(half, maxBytes));
}

/** Returns canonicalHtml as parts of at most maxBytes each. */
export function splitBody(canonicalHtml, maxBytes = MAX_BODY_BYTES) {
  return getUtf8ByteLength(canonicalHtml) <= maxBytes
    ? [canonicalHtml]
    : serializeBodies(parseParagraphs(canonicalHtml), maxBytes);
}
