import {createContext, useContext, useMemo} from 'react';

export const ThemeContext = createContext(null);

/** Returns {colors, colorScheme, direction, isMotionReduced}. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns createStyles(colors) for the current theme. */
export function useStyles(createStyles) {
  const {colors} = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
