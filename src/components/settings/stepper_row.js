import MinusIcon from 'lucide-react-native/icons/minus';
import PlusIcon from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {formatNumber} from '../../locales/format_number';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {IconButton} from '../controls/icon_button';
import {SettingRow} from './setting_row';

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
    <SettingRow label={label}>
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
    </SettingRow>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    stepper: {
      alignItems: 'center',
      backgroundColor: colors.field,
      borderRadius: CARD_RADIUS,
      flexDirection: 'row',
    },
    value: {fontVariant: ['tabular-nums'], minWidth: 32, textAlign: 'center'},
  });
