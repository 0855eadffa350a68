import {useIsFocused} from '@react-navigation/native';
import {useRef} from 'react';

/**
 * Returns getValue() while the screen is focused and its last result otherwise,
 * so an observer component behind another screen observes and computes nothing.
 */
export function useFocusedValue(getValue) {
  const isFocused = useIsFocused();
  const resultRef = useRef(null);
  if (isFocused || resultRef.current === null) {
    resultRef.current = {value: getValue()};
  }
  return resultRef.current.value;
}
