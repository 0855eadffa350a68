/** Indents, in points. */
export const QUOTE_INDENT = 36;
export const LIST_INDENT = 36;

export function convertToTwips(points) {
  return Math.round(points * 20);
}

/** Drawings are measured in English Metric Units. */
export function convertToEmus(pixels) {
  return pixels * 9525;
}
