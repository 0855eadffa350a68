import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {AppState} from 'react-native';

const REFRESH_INTERVAL_MS = 60000;

/** Returns the time, refreshed every minute while the screen is focused. */
export function useCurrentTime() {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const refreshTime = () => setCurrentTime(Date.now());
      const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', refreshTime);
      refreshTime();
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, []),
  );

  return currentTime;
}
