import {BackHandler} from 'react-native';

const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

/** Makes the Escape key reach the listeners of Android's back button. */
function installBackHandler() {
  const listeners = new Set();
  BackHandler.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  window.addEventListener('keydown', ({key}) => {
    // As on Android, an open Modal handles the key itself.
    if (key === 'Escape' && !document.querySelector('[aria-modal]')) {
      [...listeners].reverse().some(listener => listener());
    }
  });
}

/** The native driver is right for a phone, and the browser's fallback works. */
function ignoreNativeDriverWarning() {
  const printWarning = console.warn;
  console.warn = (message, ...values) => {
    if (!String(message).startsWith(NATIVE_DRIVER_WARNING)) {
      printWarning(message, ...values);
    }
  };
}

/** Covers the phone features that react-native-web only reports as missing. */
export function adaptReactNativeWeb() {
  installBackHandler();
  ignoreNativeDriverWarning();
}
