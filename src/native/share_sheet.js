import Share from 'react-native-share';
import {fileSystem} from './file_system';
import {convertPathToUri} from './file_uri';

export const shareSheet = {
  /**
   * Resolves with whether the target confirmed the share. Many Android targets
   * never do, so false does not mean that the file is unused.
   */
  async shareFile({path, mime}) {
    // For any other path, Android's FileProvider would silently share nothing.
    if (!path.startsWith(`${fileSystem.temporaryDirectory}/`)) {
      throw new Error('path is outside temporaryDirectory');
    }
    const {success} = await Share.open({
      url: convertPathToUri(path),
      type: mime,
      failOnCancel: false,
    });
    return Boolean(success);
  },
};
