import {useMemo} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_COLUMN_WIDTH, SCREEN_PADDING} from '../theme/tokens';

/** Returns the style of a centred content column that clears the side insets. */
export function useColumnStyle() {
  const {left, right} = useSafeAreaInsets();
  const paddingHorizontal = SCREEN_PADDING + Math.max(left, right);

  return useMemo(
    () => ({
      alignSelf: 'center',
      maxWidth: MAX_COLUMN_WIDTH + 2 * paddingHorizontal,
      paddingHorizontal,
      width: '100%',
    }),
    [paddingHorizontal],
  );
}
