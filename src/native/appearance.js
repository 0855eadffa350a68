import {Appearance} from 'react-native';

const listeners = new Set();

const getColorScheme = () =>
  Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';

function notifyListeners() {
  listeners.forEach(listener => listener(getColorScheme()));
}

Appearance.addChangeListener(notifyListeners);

export const appearance = {
  getColorScheme,

  /** Native dialogs, menus and the keyboard follow theme too. */
  setTheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
    // The native change event follows only some frames later.
    notifyListeners();
  },

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
