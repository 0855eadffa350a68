/** The image formats that both platforms' WebViews display. */
export const IMAGE_EXTENSIONS_BY_MIME = {
  'image/gif': 'gif',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};
