import {imageDimensionsFromData} from 'image-dimensions';
import {IMAGE_EXTENSIONS_BY_MIME} from '../utils/image_extensions';

/** Returns {mime, width, height}, or null unless bytes is a supported image. */
export function getImageInfo(bytes) {
  const {type, width, height} = imageDimensionsFromData(bytes) ?? {};
  const mime = `image/${type}`;
  if (!IMAGE_EXTENSIONS_BY_MIME[mime] || !width || !height) {
    return null;
  }
  return {mime, width, height};
}
