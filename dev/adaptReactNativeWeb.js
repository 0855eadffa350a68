import {BackHandler} from 'react-native';

const MAX_TAP_DISTANCE = 10;

function addCaptureListener(eventName, listener) {
  window.addEventListener(eventName, listener, {capture: true});
}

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
  addCaptureListener('mousedown', event => {
    if (event.target.matches('[role=toolbar] :not(input), [role=toolbar]')) {
      event.preventDefault();
    }
  });
}

/** On a phone a swipe cancels the press; a mouse drag still ends in a click. */
function ignoreClickAfterDrag() {
  let start = {x: 0, y: 0};
  addCaptureListener('pointerdown', ({x, y}) => (start = {x, y}));
  addCaptureListener('click', event => {
    const distance = Math.hypot(event.x - start.x, event.y - start.y);
    if (event.pointerType === 'mouse' && distance > MAX_TAP_DISTANCE) {
      event.stopPropagation();
    }
  });
}

/** react-native-web ignores another button's press but records its release. */
function ignoreSecondaryButtonRelease() {
  addCaptureListener('mouseup', event => {
    if (event.button !== 0) {
      event.stopPropagation();
    }
  });
}

/** Removes the differences between react-native-web and a phone that affect the app. */
export function adaptReactNativeWeb() {
  installBackHandler();
  keepFocusOnToolbarPress();
  ignoreClickAfterDrag();
  ignoreSecondaryButtonRelease();
}
