import {decodeBase64, encodeBase64} from '../../utils/bytes';
import {createId} from '../../utils/create_id';
import {MAX_IMAGE_BYTES} from '../../utils/limits';
import {getImageInfo} from '../image_info';
import {readJpegOrientation, rotateSize} from '../jpeg_orientation';

const BASE64_URL_PREFIX = /^data:[^,]*;base64,/i;

/** Returns null unless url is a valid base64 data URL. */
export function decodeDataUrl(url) {
  if (!BASE64_URL_PREFIX.test(url)) {
    return null;
  }
  try {
    const base64 = decodeURIComponent(url.replace(BASE64_URL_PREFIX, ''));
    return decodeBase64(base64.replace(/\s/g, ''));
  } catch {
    return null;
  }
}

const isLandscape = ({width, height}) => width > height;

/** The stated size is kept as far as the upright image's aspect ratio allows. */
function getDisplaySize(statedSize, storedSize, orientation) {
  const uprightSize = rotateSize(storedSize, orientation);
  // Word states the size of a photo before its rotation, and HTML after it.
  const isStatedUnrotated =
    statedSize.width &&
    statedSize.height &&
    isLandscape(statedSize) === isLandscape(storedSize);
  const {width, height} = isStatedUnrotated
    ? rotateSize(statedSize, orientation)
    : statedSize;
  const scale = width
    ? width / uprightSize.width
    : (height ?? uprightSize.height) / uprightSize.height;
  return {
    width: Math.max(Math.round(uprightSize.width * scale), 1),
    height: Math.max(Math.round(uprightSize.height * scale), 1),
  };
}

/** Gathers the images embedded in pasted or imported HTML, to be stored as media. */
export class ImageCollector {
  images = [];
  omittedImageCount = 0;

  /**
   * Returns image with a `media:` src under a fresh id. Returns null, and counts
   * an omission, if bytes is null, too large or not a supported image.
   */
  addImage(image, bytes) {
    const imageInfo =
      bytes && bytes.length <= MAX_IMAGE_BYTES && getImageInfo(bytes);
    if (!imageInfo) {
      this.omittedImageCount += 1;
      return null;
    }
    const id = createId();
    const size = getDisplaySize(image, imageInfo, readJpegOrientation(bytes));
    this.images.push({
      id,
      mime: imageInfo.mime,
      dataBase64: encodeBase64(bytes),
      sizeBytes: bytes.length,
      ...size,
    });
    return {...image, ...size, src: `media:${id}`};
  }
}
