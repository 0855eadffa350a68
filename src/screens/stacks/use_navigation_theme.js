import {useMemo} from 'react';
import {useTheme} from '../../theme/theme_context';
import {INTERFACE_FONT_FAMILY} from '../../theme/tokens';

const getFont = fontWeight => ({fontFamily: INTERFACE_FONT_FAMILY, fontWeight});

const FONTS = {
  regular: getFont('400'),
  medium: getFont('600'),
  bold: getFont('600'),
  heavy: getFont('700'),
};

/** Returns the current theme in React Navigation's shape. */
export function useNavigationTheme() {
  const {colors, colorScheme} = useTheme();
  return useMemo(
    () => ({
      dark: colorScheme === 'dark',
      fonts: FONTS,
      colors: {
        background: colors.background,
        border: colors.border,
        card: colors.background,
        notification: colors.danger,
        primary: colors.accent,
        text: colors.text,
      },
    }),
    [colors, colorScheme],
  );
}
