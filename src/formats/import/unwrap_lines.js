import sortBy from 'lodash/sortBy';

/** Verse is narrower, and a paragraph on one line is wider. */
const MIN_WRAP_WIDTH = 60;
const MAX_WRAP_WIDTH = 120;
const MIN_WRAPPED_LINE_COUNT = 3;

const LIST_MARKER = /^\s*(?:[-*+•]|\d+[.)]|\[[ xX]\])\s/;
const SENTENCE_END = /[.!?:…。！？]["'”’»」)]*$/;

/** Ignores the few lines that a long URL or a table extends past the margin. */
function getWrapWidth(lines) {
  const lengths = sortBy(lines.map(line => line.length).filter(Boolean));
  return lengths[Math.floor(lengths.length * 0.95)] ?? 0;
}

const getIndentLength = line => line.length - line.trimStart().length;

function continuesParagraph(line, nextLine = '') {
  return (
    line !== '' &&
    nextLine !== '' &&
    !LIST_MARKER.test(nextLine) &&
    (getIndentLength(nextLine) <= getIndentLength(line) ||
      LIST_MARKER.test(line))
  );
}

/** True if line ends because the first word of nextLine would reach the margin. */
function isFull(line, nextLine, wrapWidth) {
  const [firstWord] = nextLine.trimStart().split(' ', 1);
  return (
    line.includes(' ') && line.length + 1 + firstWord.length > 0.9 * wrapWidth
  );
}

/** Returns the indexes of the lines that end at a margin; none unless that is the rule. */
function listWrappedIndexes(lines) {
  const wrapWidth = getWrapWidth(lines);
  if (wrapWidth < MIN_WRAP_WIDTH || wrapWidth > MAX_WRAP_WIDTH) {
    return [];
  }
  const continuedIndexes = Array.from(lines.keys()).filter(index =>
    continuesParagraph(lines[index], lines[index + 1]),
  );
  const fullIndexes = continuedIndexes.filter(index =>
    isFull(lines[index], lines[index + 1], wrapWidth),
  );
  const midSentenceCount = fullIndexes.filter(
    index => !SENTENCE_END.test(lines[index]),
  ).length;
  const isWrapped =
    midSentenceCount >= MIN_WRAPPED_LINE_COUNT &&
    midSentenceCount > fullIndexes.length / 2 &&
    fullIndexes.length >= 0.8 * continuedIndexes.length;
  return isWrapped ? fullIndexes : [];
}

/**
 * Puts each paragraph of hard-wrapped text on one line, so that it flows on a
 * narrow screen. Returns any other text unchanged.
 */
export function unwrapLines(text) {
  const lines = text.split('\n').map(line => line.trimEnd());
  const wrappedIndexes = new Set(listWrappedIndexes(lines));
  if (wrappedIndexes.size === 0) {
    return text;
  }
  return lines.reduce((unwrappedText, line, index) =>
    wrappedIndexes.has(index - 1)
      ? `${unwrappedText} ${line.trimStart()}`
      : `${unwrappedText}\n${line}`,
  );
}
