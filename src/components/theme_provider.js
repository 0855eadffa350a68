import {observer} from 'mobx-react';
import {useLayoutEffect, useMemo, useSyncExternalStore} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {ThemeContext} from '../theme/theme_context';
import {COLORS_BY_SCHEME} from '../theme/tokens';
import {useReducedMotion} from '../theme/use_reduced_motion';
import {useServices, useStores} from './store_context';

/** Applies the theme and the language's direction to children and to native controls. */
export const ThemeProvider = observer(function ThemeProvider({children}) {
  const {theme, direction} = useStores().settingsStore;
  const {appearance} = useServices();
  const nativeColorScheme = useSyncExternalStore(
    appearance.subscribe,
    appearance.getColorScheme,
  );
  const isMotionReduced = useReducedMotion();
  const colorScheme = theme === 'system' ? nativeColorScheme : theme;
  const colors = COLORS_BY_SCHEME[colorScheme];

  useLayoutEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);

  const contextValue = useMemo(
    () => ({colors, colorScheme, direction, isMotionReduced}),
    [colors, colorScheme, direction, isMotionReduced],
  );

  return (
    <ThemeContext value={contextValue}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View
        style={[styles.root, {backgroundColor: colors.background, direction}]}>
        {children}
      </View>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({root: {flex: 1}});
