import uniqBy from 'lodash/uniqBy';
import {listImages} from '../../formats/html/body_images';

/** Gives each Media record the size at which canonicalHtml first shows its image. */
export function putImageSizes(libraryStore, changes, canonicalHtml) {
  const images = uniqBy(listImages(canonicalHtml), 'mediaId');
  for (const {mediaId, width, height} of images) {
    const media = libraryStore.getRecord('media', mediaId);
    if (media && (media.width !== width || media.height !== height)) {
      changes.put('media', {...media, width, height});
    }
  }
}
