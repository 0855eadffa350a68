import {StyleSheet, View} from 'react-native';
import {AppText} from '../controls/app_text';

/** A label with its control, children, at the end of the row. */
export function SettingRow({label, children}) {
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 12,
    minHeight: 56,
    paddingVertical: 4,
  },
  label: {flex: 1},
});
