import {useWindowDimensions} from 'react-native';
import {MIN_WIDE_WIDTH} from './tokens';

/** Follows the window, so also rotation and split screen. */
export function useIsWide() {
  return useWindowDimensions().width >= MIN_WIDE_WIDTH;
}
