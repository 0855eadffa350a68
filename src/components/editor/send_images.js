import {EditorCommand} from '../../editor/protocol';
import {createTimeSlicer} from '../../utils/time_slice';

/**
 * Answers IMAGES_REQUESTED with one image in memory at a time. Resolves to the
 * number of images that could not be read; those stay in the body.
 */
export async function sendImages(mediaStore, sendCommand, mediaIds) {
  const yieldIfDue = createTimeSlicer();
  let unreadableCount = 0;
  for (const mediaId of mediaIds) {
    const image = await mediaStore.readImage(mediaId).catch(() => null);
    if (image) {
      sendCommand({type: EditorCommand.SET_IMAGE_DATA, mediaId, ...image});
    } else {
      unreadableCount++;
    }
    await yieldIfDue();
  }
  return unreadableCount;
}
