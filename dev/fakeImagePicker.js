import {createId} from '../src/utils/create_id';
import {PermissionDeniedError} from '../src/utils/errors';

export function createFakeImagePicker({fileSystem, permissions}) {
  const queuedImages = [];

  return {
    /** Sets the result of one pickImage call; with none queued it is cancelled. */
    queueImage({bytes, fileName = 'photo.png', width = 800, height = 600}) {
      queuedImages.push({bytes, fileName, width, height});
    },

    async pickImage() {
      if (!(await permissions.requestPhotoAccess())) {
        throw new PermissionDeniedError('Photo access is refused');
      }
      if (queuedImages.length === 0) {
        return null;
      }
      const {bytes, ...image} = queuedImages.shift();
      const path = `${fileSystem.temporaryDirectory}/${createId()}`;
      await fileSystem.addFile(path, bytes);
      return {path, ...image};
    },
  };
}
