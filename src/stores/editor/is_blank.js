/** Returns whether a record has no title, no visible text and no image. */
export function isBlank({title, previewText, mediaIds}) {
  return title === '' && previewText === '' && mediaIds.length === 0;
}
