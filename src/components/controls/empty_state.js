import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {AppText} from './app_text';
import {Icon} from './icon';

/** Explains an empty or failed view. children are its actions. */
export function EmptyState({icon, title, message, children}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <Icon icon={icon} color="accent" size={32} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    container: {
      alignSelf: 'center',
      gap: 8,
      maxWidth: 420,
      paddingHorizontal: 24,
      paddingVertical: 48,
      width: '100%',
    },
    badge: {
      alignSelf: 'center',
      backgroundColor: colors.card,
      borderRadius: 36,
      marginBottom: 8,
      padding: 20,
    },
    text: {textAlign: 'center'},
    actions: {gap: 12, marginTop: 16},
  });
