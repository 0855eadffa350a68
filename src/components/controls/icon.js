import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';

/**
 * Draws a Lucide icon, hidden from screen readers. color is a theme token.
 * isDirectional mirrors it in a right-to-left layout.
 */
export function Icon({
  icon: LucideIcon,
  color = 'text',
  size = 22,
  isDirectional = false,
}) {
  const {colors, direction} = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.icon,
        isDirectional && direction === 'rtl' && styles.mirrored,
      ]}>
      <LucideIcon color={colors[color]} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {pointerEvents: 'none'},
  mirrored: {transform: [{scaleX: -1}]},
});
