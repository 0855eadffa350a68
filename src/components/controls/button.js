import {StyleSheet} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from './app_text';
import {Icon} from './icon';
import {Touchable} from './touchable';

const LABEL_COLORS_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'accent',
  destructive: 'danger',
  plain: 'accent',
};

export function Button({label, icon, variant = 'primary', style, ...props}) {
  const styles = useStyles(createStyles);
  const color = LABEL_COLORS_BY_VARIANT[variant];
  return (
    <Touchable style={[styles.base, styles[variant], style]} {...props}>
      {icon && <Icon icon={icon} color={color} size={20} />}
      <AppText variant="heading" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    base: {
      alignItems: 'center',
      borderRadius: CARD_RADIUS,
      flexDirection: 'row',
      gap: 8,
      justifyContent: 'center',
      minHeight: 48,
      paddingHorizontal: 16,
      paddingVertical: 8,
    },
    primary: {backgroundColor: colors.accent},
    secondary: {borderColor: colors.accent, borderWidth: 1},
    destructive: {borderColor: colors.danger, borderWidth: 1},
    label: {flexShrink: 1, textAlign: 'center'},
  });
