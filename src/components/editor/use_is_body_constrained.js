import {useWindowDimensions} from 'react-native';
import {useKeyboardVisible} from '../keyboard/use_keyboard_visible';
import {useStores} from '../store_context';

/**
 * Returns whether the user types in the body while the keyboard covers a window
 * shorter than minWindowHeight. Call it from an observer component.
 */
export function useIsBodyConstrained(minWindowHeight) {
  const {isBodyFocused} = useStores().editorStore;
  const isKeyboardVisible = useKeyboardVisible();
  const {height} = useWindowDimensions();
  return isBodyFocused && isKeyboardVisible && height < minWindowHeight;
}
