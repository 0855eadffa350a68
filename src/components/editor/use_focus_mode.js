import {useNavigation} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useState} from 'react';
import {useStores} from '../store_context';
import {useBackHandler} from '../use_back_handler';

/** Focus mode hides the header and the sidebar. Android's back action ends it. */
export function useFocusMode() {
  const navigation = useNavigation();
  const {sidebarStore} = useStores();
  const [isFocusMode, setIsFocusMode] = useState(false);
  const enterFocusMode = useCallback(() => setIsFocusMode(true), []);
  const exitFocusMode = useCallback(() => setIsFocusMode(false), []);

  useBackHandler(isFocusMode, exitFocusMode);

  useLayoutEffect(() => {
    navigation.setOptions({headerShown: !isFocusMode});
    sidebarStore.setHidden(isFocusMode);
    return () => sidebarStore.setHidden(false);
  }, [isFocusMode, navigation, sidebarStore]);

  return {isFocusMode, enterFocusMode, exitFocusMode};
}
