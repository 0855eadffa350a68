/** `\uXXXX` without its last digit. */
const MAX_PARTIAL_ESCAPE_LENGTH = 5;

const STRUCTURAL_CHARACTER = /["[\]{},]/g;

function isEscaped(text, index, contentStart) {
  let runStart = index;
  while (runStart > contentStart && text[runStart - 1] === '\\') {
    runStart -= 1;
  }
  return (index - runStart) % 2 === 1;
}

/** Returns the index of the quote that ends a string's content, or -1. */
export function findClosingQuote(text, contentStart) {
  let index = text.indexOf('"', contentStart);
  while (index !== -1 && isEscaped(text, index, contentStart)) {
    index = text.indexOf('"', index + 1);
  }
  return index;
}

/** Returns where unterminated string content can end without splitting an escape. */
export function findEscapeBoundary(text, contentStart) {
  const tailStart = Math.max(
    contentStart,
    text.length - MAX_PARTIAL_ESCAPE_LENGTH,
  );
  for (let index = tailStart; index < text.length; index += 1) {
    if (text[index] === '\\' && !isEscaped(text, index, contentStart)) {
      return index;
    }
  }
  return text.length;
}

/**
 * Returns the index after the JSON value that begins at valueStart, or -1 if
 * text ends first. Only quotes and brackets are matched; JSON.parse validates.
 */
export function findValueEnd(text, valueStart) {
  let depth = 0;
  let index = valueStart;
  do {
    STRUCTURAL_CHARACTER.lastIndex = index;
    const match = STRUCTURAL_CHARACTER.exec(text);
    if (!match) {
      return -1;
    }
    const character = match[0];
    index = match.index + 1;
    if (character === '"') {
      const quoteIndex = findClosingQuote(text, index);
      if (quoteIndex === -1) {
        return -1;
      }
      index = quoteIndex + 1;
    } else if (character === '{' || character === '[') {
      depth += 1;
    } else if (depth === 0) {
      // The delimiter that follows a number, true, false or null.
      return match.index;
    } else if (character !== ',') {
      depth -= 1;
    }
  } while (depth > 0);
  return index;
}
