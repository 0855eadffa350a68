import {StyleSheet, TextInput} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {INTERFACE_FONT_FAMILY, MIN_TOUCH_SIZE} from '../../theme/tokens';

/** A TextInput in the theme's font and colours, without a frame. */
export function AppTextInput({style, ...props}) {
  const {colors, colorScheme, direction} = useTheme();
  return (
    <TextInput
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondaryText}
      style={[styles.input, styles[direction], {color: colors.text}, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: INTERFACE_FONT_FAMILY,
    fontSize: 16,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    paddingHorizontal: 0,
  },
  // Unlike Text, TextInput does not mirror textAlign in a right-to-left layout.
  rtl: {textAlign: 'right'},
});
