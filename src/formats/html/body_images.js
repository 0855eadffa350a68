import escape from 'lodash/escape';
import unescape from 'lodash/unescape';

const IMAGE =
  /<img src="media:([^"]+)"(?: width="(\d+)")?(?: height="(\d+)")?/g;
const IMAGE_SOURCE = /<img src="media:([^"]+)"/g;

/** Returns {mediaId, width, height} per image, in order. A missing size is null. */
export function listImages(canonicalHtml) {
  return Array.from(
    canonicalHtml.matchAll(IMAGE),
    ([, mediaId, width, height]) => ({
      mediaId: unescape(mediaId),
      width: width ? Number(width) : null,
      height: height ? Number(height) : null,
    }),
  );
}

/** An image keeps its id if getNewId(mediaId) returns null or undefined. */
export function replaceMediaIds(canonicalHtml, getNewId) {
  return canonicalHtml.replace(IMAGE_SOURCE, (source, mediaId) => {
    const newId = getNewId(unescape(mediaId));
    return newId ? `<img src="media:${escape(newId)}"` : source;
  });
}
