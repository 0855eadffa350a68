import {imageDimensionsFromData} from 'image-dimensions';

/** The formats that both platforms' WebViews display. */
const SUPPORTED_TYPES = ['png', 'jpeg', 'gif', 'webp'];

/** Returns {mime, width, height}, or null unless bytes is a supported image. */
export function getImageInfo(bytes) {
  const {type, width, height} = imageDimensionsFromData(bytes) ?? {};
  if (!SUPPORTED_TYPES.includes(type) || !width || !height) {
    return null;
  }
  return {mime: `image/${type}`, width, height};
}
