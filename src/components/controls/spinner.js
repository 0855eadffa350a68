import {ActivityIndicator, View} from 'react-native';
import {useTheme} from '../../theme/theme_context';

/** Without a label, it is hidden from screen readers. */
export function Spinner({label}) {
  const {colors} = useTheme();
  return (
    <View accessible={Boolean(label)} aria-hidden={!label} aria-label={label}>
      <ActivityIndicator color={colors.accent} />
    </View>
  );
}
