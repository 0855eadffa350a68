import {listImages} from '../../formats/html/body_images';
import {normalizeHtml} from '../../formats/html/normalize_html';

const IMAGE_TAG = /<img [^>]*>/g;

/** Returns canonicalHtml without the images of mediaIds. */
export function removeImages(canonicalHtml, mediaIds) {
  if (mediaIds.length === 0) {
    return canonicalHtml;
  }
  const isRemoved = tag => mediaIds.includes(listImages(tag)[0].mediaId);
  return normalizeHtml(
    canonicalHtml.replace(IMAGE_TAG, tag => (isRemoved(tag) ? '' : tag)),
  );
}
