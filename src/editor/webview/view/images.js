import {decodeBase64} from '../../../utils/bytes';
import {getMediaId} from '../model/images';
import {content, scroller} from './elements';

/** Without a src, a browser draws a broken image and picks its size. */
const BLANK_IMAGE_URL = URL.createObjectURL(
  new Blob(
    ['<svg xmlns="http://www.w3.org/2000/svg" width="48" height="48"/>'],
    {type: 'image/svg+xml'},
  ),
);

/** The blob URL of each image shown so far; null until its data arrives. */
const urlsByMediaId = new Map();
let missingMediaIds = [];

/** Pads each image to a whole number of ruled lines. Call when a size may change. */
export function alignImagesToLines() {
  if (!scroller.hasAttribute('data-ruled')) {
    return;
  }
  const linePixels = parseFloat(scroller.style.getPropertyValue('--line'));
  const elements = Array.from(content.querySelectorAll('img'));
  const heights = elements.map(
    element => element.getBoundingClientRect().height,
  );
  heights.forEach((height, index) => {
    const remainder = Math.ceil(height / linePixels) * linePixels - height;
    elements[index].style.setProperty('--line-remainder', `${remainder}px`);
  });
}

function showImageUrl(element, url) {
  element.src = url ?? BLANK_IMAGE_URL;
  element.toggleAttribute('data-pending', url === null);
}

/** Moves the `media:ID` of an inert img to data-src and shows its data. */
export function prepareImage(element) {
  const src = element.getAttribute('src');
  const mediaId = getMediaId(src);
  element.dataset.src = src;
  if (element.width && element.height) {
    element.style.aspectRatio = `${element.width} / ${element.height}`;
  }
  if (!urlsByMediaId.has(mediaId)) {
    urlsByMediaId.set(mediaId, null);
    missingMediaIds.push(mediaId);
  }
  showImageUrl(element, urlsByMediaId.get(mediaId));
}

/** Returns the ids of the images first shown since the last call. */
export function takeMissingMediaIds() {
  const mediaIds = missingMediaIds;
  missingMediaIds = [];
  return mediaIds;
}

export function setImageData({mediaId, mime, dataBase64}) {
  if (urlsByMediaId.get(mediaId)) {
    return;
  }
  const url = URL.createObjectURL(
    new Blob([decodeBase64(dataBase64)], {type: mime}),
  );
  urlsByMediaId.set(mediaId, url);
  for (const element of content.querySelectorAll('img[data-src]')) {
    if (getMediaId(element.dataset.src) === mediaId) {
      showImageUrl(element, url);
    }
  }
}

export function releaseImages() {
  urlsByMediaId.forEach(url => URL.revokeObjectURL(url));
  urlsByMediaId.clear();
}
