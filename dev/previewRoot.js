import {useEffect, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {PreviewDialog} from './previewDialog';

/** Does for the app what the phone's window does. */
export function PreviewRoot({children, services: {appearance, dialog}}) {
  const colorScheme = useSyncExternalStore(
    appearance.subscribe,
    appearance.getColorScheme,
  );

  useEffect(() => {
    document.documentElement.dataset.colorScheme = colorScheme;
  }, [colorScheme]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {children}
      <PreviewDialog colorScheme={colorScheme} dialog={dialog} />
    </View>
  );
}
