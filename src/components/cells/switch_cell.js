import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {COLORS_BY_SCHEME} from '../../theme/tokens';
import {ListCell} from './list_cell';

/** A ListCell that toggles value. The whole row is the control. */
export function SwitchCell({value, onValueChange, ...props}) {
  const {colors} = useTheme();
  return (
    <ListCell
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      {...props}>
      <View aria-hidden style={styles.indicator}>
        <Switch
          thumbColor={COLORS_BY_SCHEME.light.background}
          trackColor={{false: colors.secondaryText, true: colors.accent}}
          ios_backgroundColor={colors.secondaryText}
          value={value}
        />
      </View>
    </ListCell>
  );
}

const styles = StyleSheet.create({indicator: {pointerEvents: 'none'}});
