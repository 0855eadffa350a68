import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../locales/format_number';
import {AppText} from '../controls/app_text';

/** Lists counts by name. A zero is shown only if its name is in requiredNames. */
export function CountList({counts, requiredNames}) {
  const {t, i18n} = useTranslation();
  return Object.entries(counts)
    .filter(([name, count]) => count > 0 || requiredNames.includes(name))
    .map(([name, count]) => {
      const label = t(`backup.counts.${name}`);
      const value = formatNumber(count, i18n.language);
      return (
        <View
          key={name}
          accessible
          role="group"
          aria-label={t('backup.counts.row', {label, value})}
          style={styles.row}>
          <AppText variant="detail" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="label">{value}</AppText>
        </View>
      );
    });
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, justifyContent: 'space-between'},
  label: {flexShrink: 1},
});
