import Toast from 'react-native-simple-toast';

export const toast = {
  async showToast(text) {
    Toast.show(text, Toast.LONG);
  },
};
