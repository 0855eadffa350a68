import {launchImageLibrary} from 'react-native-image-picker';
import {FileUnreadableError, PermissionDeniedError} from '../utils/errors';
import {assertFileWritten} from './assert_file_written';
import {detectFullDisk} from './detect_full_disk';
import {fileSystem} from './file_system';
import {convertUriToPath, getUriFileName} from './file_uri';
import {permissions} from './permissions';
import {createPickedFilePath} from './picked_file_path';

/** A quality below 1 makes iOS convert HEIC, which exports cannot embed. */
const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
};

let isPickerOpen = false;

async function openPicker() {
  if (!(await permissions.requestPhotoAccess())) {
    throw new PermissionDeniedError('Photo library access is refused');
  }
  const {assets, didCancel, errorCode} = await launchImageLibrary(
    PICKER_OPTIONS,
  );
  if (didCancel) {
    return null;
  }
  if (errorCode === 'permission') {
    throw new PermissionDeniedError('The image picker lacks a permission');
  }
  if (!assets?.[0]?.uri) {
    throw new FileUnreadableError(`No image returned; errorCode ${errorCode}`);
  }

  // The asset's type is omitted because both platforms mislabel it.
  const [{uri, fileName, width, height}] = assets;
  const sourcePath = convertUriToPath(uri);
  await detectFullDisk(() => assertFileWritten(sourcePath));
  const path = await createPickedFilePath();
  await fileSystem.moveFile(sourcePath, path);
  return {path, fileName: fileName ?? getUriFileName(uri), width, height};
}

export const imagePicker = {
  /** Resolves with null if the user cancels or the picker is already open. */
  async pickImage() {
    // A second native call would replace the callback of the first.
    if (isPickerOpen) {
      return null;
    }
    isPickerOpen = true;
    try {
      return await openPicker();
    } finally {
      isPickerOpen = false;
    }
  },
};
