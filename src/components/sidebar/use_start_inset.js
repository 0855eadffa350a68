import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../theme/theme_context';

/** Returns the safe area inset on the sidebar's side of the window. */
export function useStartInset() {
  const {left, right} = useSafeAreaInsets();
  return useTheme().direction === 'rtl' ? right : left;
}
