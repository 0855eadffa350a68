/** Returns the first maxLength code points of text; no surrogate pair is split. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const codePoints = Array.from(text.slice(0, maxLength * 2));
  return codePoints.slice(0, maxLength).join('');
}
