import {parseUrlAttribute} from './element_marks';
import {removeInvalidCharacters} from './source_text';

const MEDIA_SOURCE = /^media:[^\t\n\r]+$/;
const PIXEL_LENGTH = /^\d{1,5}(\.\d+)?(px)?$/;

/** Chat apps draw an emoji as an image whose alt is the emoji or its :name:. */
const EMOJI_ALT = /^(:[\w+-]+:|[^\p{L}\s]{1,16})$/u;

function getDimension({attributes}, name) {
  const length = attributes[name] ?? '';
  return (PIXEL_LENGTH.test(length) && Math.round(parseFloat(length))) || null;
}

/**
 * Returns the run for an img. Only stored
 * media stays an image. A remote image becomes a link, and any other its alt
 * text; isSeparate tells the caller to put spaces around that text.
 */
export function createImageRun(element, marks) {
  const src = removeInvalidCharacters(element.attributes.src ?? '').trim();
  const alt = removeInvalidCharacters(element.attributes.alt ?? '')
    .replace(/\s+/g, ' ')
    .trim();
  const width = getDimension(element, 'width');
  const height = getDimension(element, 'height');

  if (MEDIA_SOURCE.test(src)) {
    return {marks, image: {src, width, height, alt: alt || null}};
  }
  if (EMOJI_ALT.test(alt)) {
    return {marks, text: alt};
  }
  const isTrackingPixel = width === 1 && height === 1;
  const url = isTrackingPixel ? null : parseUrlAttribute(src);
  return {
    marks: {...marks, a: marks.a ?? url},
    text: alt || (url ?? ''),
    isSeparate: true,
  };
}
