import {Pressable, StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';

/** A Pressable with the minimum touch size, the button role and visible states. */
export function Touchable({style, disabled, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [
        styles.base,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: {minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
