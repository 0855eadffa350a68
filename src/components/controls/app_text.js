import {StyleSheet, Text} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {INTERFACE_FONT_FAMILY} from '../../theme/tokens';

/** variant names one of the styles below, and color a theme token. */
export function AppText({variant = 'body', color = 'text', style, ...props}) {
  const {colors} = useTheme();
  return (
    <Text
      style={[styles.base, styles[variant], {color: colors[color]}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // React Native mirrors 'left' in a right-to-left layout; 'auto' follows the device.
  base: {fontFamily: INTERFACE_FONT_FAMILY, textAlign: 'left'},
  title: {fontSize: 20, fontWeight: '700', lineHeight: 28},
  heading: {fontSize: 16, fontWeight: '600', lineHeight: 24},
  body: {fontSize: 16, fontWeight: '400', lineHeight: 24},
  label: {fontSize: 14, fontWeight: '500', lineHeight: 20},
  detail: {fontSize: 14, fontWeight: '400', lineHeight: 20},
  caption: {fontSize: 12, fontWeight: '400', lineHeight: 16},
});
