import {StyleSheet} from 'react-native';
import {Icon} from './icon';
import {Touchable} from './touchable';

export function IconButton({
  icon,
  label,
  color,
  size,
  isDirectional,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon
        icon={icon}
        color={color}
        size={size}
        isDirectional={isDirectional}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
