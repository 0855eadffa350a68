import {parseUrlAttribute} from './element_marks';
import {removeInvalidCharacters} from './source_text';

const MEDIA_SOURCE = /^media:[^\t\n\r]+$/;
const PIXEL_LENGTH = /^\d{1,9}(\.\d+)?(px)?$/;

const EMOJI_NAME = /^:[\w+-]+:$/;
const EMOJI_SEQUENCE =
  /^(\p{Extended_Pictographic}|\p{Regional_Indicator}|.\ufe0f?\u20e3)[^\p{L}\s]*$/u;

function parseDimension(length = '') {
  return (PIXEL_LENGTH.test(length) && Math.round(parseFloat(length))) || null;
}

/** The default image resolver: it accepts only stored media. */
export function resolveMediaImage(image) {
  return MEDIA_SOURCE.test(image.src) ? image : null;
}

/**
 * Returns the run for an img. A remote image becomes a link. Any other is
 * passed to resolveImage, and becomes its alt text if that returns null.
 * isSeparate tells the caller to put spaces around the text.
 */
export function createImageRun({attributes}, marks, resolveImage) {
  const src = removeInvalidCharacters(attributes.src ?? '').trim();
  const alt = removeInvalidCharacters(attributes.alt ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  const width = parseDimension(attributes.width);
  const height = parseDimension(attributes.height);

  // Chat apps draw each emoji as an image.
  const isEmoji = EMOJI_NAME.test(alt) || EMOJI_SEQUENCE.test(alt);
  if (isEmoji && !MEDIA_SOURCE.test(src)) {
    return {marks, text: alt};
  }
  const url = parseUrlAttribute(src);
  if (url) {
    const isTrackingPixel = width === 1 && height === 1;
    const text = isTrackingPixel ? '' : alt || url;
    return {marks: {...marks, a: marks.a ?? url}, text, isSeparate: true};
  }
  const image = resolveImage({src, width, height, alt: alt || null});
  return image ? {marks, image} : {marks, text: alt, isSeparate: true};
}
