import {errorCodes, viewDocument} from '@react-native-documents/viewer';
import {convertPathToUri} from './file_uri';
import {shareSheet} from './share_sheet';

export const fileViewer = {
  /**
   * Opens the system viewer, or the share sheet if there is none for the file.
   * path must be in the temporary directory; iOS goes by its extension.
   */
  async viewFile({path, mime}) {
    try {
      await viewDocument({uri: convertPathToUri(path), mimeType: mime});
    } catch (error) {
      if (error.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw error;
      }
      await shareSheet.shareFile({path, mime});
    }
  },
};
