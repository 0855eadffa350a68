import {observer} from 'mobx-react';
import {useLayoutEffect, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {App} from '../src/screens/App';
import {PreviewDialog} from './previewDialog';

/** Renders the app with what a phone's window provides: dialogs and a direction. */
export const PreviewRoot = observer(function PreviewRoot({rootStore}) {
  const {appearance, dialog} = rootStore.services;
  const {direction, language} = rootStore.settingsStore;
  const colorScheme = useSyncExternalStore(
    appearance.subscribe,
    appearance.getColorScheme,
  );

  // Modals render outside the root element and inherit these from the document.
  useLayoutEffect(() => {
    document.documentElement.dir = direction;
    document.documentElement.lang = language;
  }, [direction, language]);

  // react-native-web resolves start and end from dir, not from the direction style.
  return (
    <View dir={direction} style={StyleSheet.absoluteFill}>
      <App rootStore={rootStore} />
      <PreviewDialog colorScheme={colorScheme} dialog={dialog} />
    </View>
  );
});
