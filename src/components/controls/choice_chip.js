import {StyleSheet} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from './app_text';
import {Icon} from './icon';
import {Touchable} from './touchable';

/** One option of a single choice whose options sit side by side. */
export function ChoiceChip({label, icon, isChecked, style, ...props}) {
  const styles = useStyles(createStyles);
  const color = isChecked ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isChecked}
      style={[styles.chip, isChecked && styles.checked, style]}
      {...props}>
      {icon && <Icon icon={icon} color={color} size={20} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    chip: {
      alignItems: 'center',
      backgroundColor: colors.field,
      borderColor: colors.field,
      borderRadius: CARD_RADIUS,
      borderWidth: 1,
      gap: 4,
      justifyContent: 'center',
      paddingHorizontal: 12,
      paddingVertical: 8,
    },
    checked: {backgroundColor: colors.selection, borderColor: colors.accent},
  });
