import {Switch} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {SettingRow} from './setting_row';

export function SwitchRow({label, value, onChange}) {
  const {colors} = useTheme();
  return (
    <SettingRow label={label}>
      <Switch
        aria-label={label}
        hitSlop={12}
        thumbColor={colors.background}
        trackColor={{false: colors.secondaryText, true: colors.accent}}
        ios_backgroundColor={colors.secondaryText}
        value={value}
        onValueChange={onChange}
      />
    </SettingRow>
  );
}
