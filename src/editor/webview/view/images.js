import {decodeBase64} from '../../../utils/bytes';
import {getMediaId} from '../model/images';
import {content, scroller} from './elements';

/** The blob URL of each image shown so far; null until its data arrives. */
const urlsByMediaId = new Map();
let missingMediaIds = [];

/** Pads an image to a whole number of lines, for ruled paper. */
function alignImageToLines(element, height) {
  const linePixels = parseFloat(scroller.style.getPropertyValue('--line'));
  const remainder = Math.ceil(height / linePixels) * linePixels - height;
  element.style.setProperty('--line-remainder', `${remainder}px`);
}

const sizeObserver = new ResizeObserver(entries => {
  for (const {target, contentRect} of entries) {
    if (target.isConnected) {
      alignImageToLines(target, contentRect.height);
    } else {
      sizeObserver.unobserve(target);
    }
  }
});

export function alignImagesToLines() {
  sizeObserver.disconnect();
  content
    .querySelectorAll('img')
    .forEach(element => sizeObserver.observe(element));
}

/** Moves the `media:ID` of an inert img to data-src and shows its data. */
export function prepareImage(element) {
  const src = element.getAttribute('src');
  const mediaId = getMediaId(src);
  element.dataset.src = src;
  element.removeAttribute('src');
  if (element.width && element.height) {
    element.style.aspectRatio = `${element.width} / ${element.height}`;
  }
  if (!urlsByMediaId.has(mediaId)) {
    urlsByMediaId.set(mediaId, null);
    missingMediaIds.push(mediaId);
  } else if (urlsByMediaId.get(mediaId)) {
    element.src = urlsByMediaId.get(mediaId);
  }
  sizeObserver.observe(element);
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
      element.src = url;
    }
  }
}

export function releaseImages() {
  urlsByMediaId.forEach(url => URL.revokeObjectURL(url));
  urlsByMediaId.clear();
}
