import {Platform} from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

export const permissions = {
  async requestPhotoAccess() {
    // Android's picker needs no permission, and Play policy forbids asking.
    if (Platform.OS === 'android') {
      return true;
    }
    // iOS prompts once and afterwards returns the stored answer.
    const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
  },

  openSystemSettings: () => openSettings('application'),
};
