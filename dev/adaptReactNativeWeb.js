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

/** On a phone, pressing a toolbar button leaves the focus in the editor. */
function keepFocusOnToolbarPress() {
  const handleMouseDown = event => {
    if (event.target.matches('[role=toolbar] :not(input), [role=toolbar]')) {
      event.preventDefault();
    }
  };
  window.addEventListener('mousedown', handleMouseDown, {capture: true});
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

/** Removes the differences between react-native-web and a phone that affect the app. */
export function adaptReactNativeWeb() {
  installBackHandler();
  keepFocusOnToolbarPress();
  ignoreNativeDriverWarning();
}
