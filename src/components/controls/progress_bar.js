import clamp from 'lodash/clamp';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';

/** progress is a fraction from 0 to 1. */
export function ProgressBar({label, progress}) {
  const styles = useStyles(createStyles);
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percentage}%`}]} />
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    track: {
      backgroundColor: colors.border,
      borderRadius: 4,
      overflow: 'hidden',
    },
    fill: {backgroundColor: colors.accent, borderRadius: 4, height: 6},
  });
