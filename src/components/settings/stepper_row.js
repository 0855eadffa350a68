import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../locales/format_number';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';

export function StepperRow({
  label,
  decreaseLabel,
  increaseLabel,
  value,
  range,
  step,
  onChange,
}) {
  const {i18n} = useTranslation();
  const styles = useStyles(createStyles);
  const valueText = formatNumber(value, i18n.language);
  return (
    <View style={styles.row}>
      <AppText style={styles.label}>{label}</AppText>
      <View style={styles.stepper}>
        <IconButton
          icon={MinusIcon}
          label={decreaseLabel}
          aria-valuetext={valueText}
          size={18}
          disabled={value <= range.min}
          onPress={() => onChange(value - step)}
        />
        <AppText style={styles.value}>{valueText}</AppText>
        <IconButton
          icon={PlusIcon}
          label={increaseLabel}
          aria-valuetext={valueText}
          size={18}
          disabled={value >= range.max}
          onPress={() => onChange(value + step)}
        />
      </View>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 12,
      paddingVertical: 8,
    },
    label: {flexGrow: 1, flexShrink: 1},
    stepper: {
      alignItems: 'center',
      backgroundColor: colors.field,
      borderRadius: CARD_RADIUS,
      flexDirection: 'row',
    },
    value: {fontVariant: ['tabular-nums'], minWidth: 32, textAlign: 'center'},
  });
