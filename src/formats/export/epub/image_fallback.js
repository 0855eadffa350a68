import escape from 'lodash/escape';

/** Reading systems older than EPUB 3.3 need not support WebP, and require a fallback. */
export function requiresFallback(image) {
  return image.mime === 'image/webp';
}

export function getFallbackPath(image) {
  return `images/${image.entryName}.svg`;
}

/** Returns an SVG image that shows the file name of image. */
export function renderFallback(image) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300">
<rect width="400" height="300" fill="#eee" />
<text x="200" y="150" text-anchor="middle">${escape(image.fileName)}</text>
</svg>
`;
}
