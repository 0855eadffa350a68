import {Linking} from 'react-native';

export const linkOpener = {
  /** Rejects if no app handles url. */
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
