import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {ActionMenu} from './action_menu';
import {Icon} from './icon';

/** An icon that opens an ActionMenu when tapped. */
export function MenuButton({actions, icon, label, color, size, style}) {
  return (
    <ActionMenu actions={actions}>
      <View
        accessible
        role="button"
        aria-label={label}
        style={[styles.button, style]}>
        <Icon icon={icon} color={color} size={size} />
      </View>
    </ActionMenu>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
});
