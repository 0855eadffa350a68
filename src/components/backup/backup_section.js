import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';

export function BackupSection({icon, title, children}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Icon icon={icon} color="accent" />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.card,
      borderRadius: CARD_RADIUS,
      gap: 12,
      padding: 16,
    },
    header: {alignItems: 'center', flexDirection: 'row', gap: 8},
    title: {flex: 1},
  });
