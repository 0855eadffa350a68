import {useEffect} from 'react';
import {BackHandler} from 'react-native';

/** While isEnabled, Android's back action calls onBack instead of navigating. */
export function useBackHandler(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
