import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {Icon} from '../controls/icon';

/** Shows the outcome of a step inside a section, and announces its title. */
export function DetailPanel({icon, title, color = 'text', children, ...props}) {
  const styles = useStyles(createStyles);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.panel} {...props}>
      <View style={styles.header}>
        <Icon icon={icon} color={color} size={20} />
        <AppText variant="heading" color={color} style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    panel: {
      backgroundColor: colors.background,
      borderRadius: 8,
      gap: 8,
      padding: 12,
    },
    header: {alignItems: 'center', flexDirection: 'row', gap: 8},
    title: {flex: 1},
  });
