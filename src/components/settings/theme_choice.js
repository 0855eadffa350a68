import MoonIcon from 'lucide-react-native/icons/moon';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SunIcon from 'lucide-react-native/icons/sun';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {THEMES} from '../../utils/settings';
import {ChoiceChip} from '../controls/choice_chip';
import {useStores} from '../store_context';
import {useUpdateSettings} from './use_update_settings';

const ICONS_BY_THEME = {light: SunIcon, dark: MoonIcon, system: SmartphoneIcon};
const MIN_CHIP_WIDTH = 88;

export const ThemeChoice = observer(function ThemeChoice() {
  const {t} = useTranslation();
  const {settingsStore} = useStores();
  const {fontScale} = useWindowDimensions();
  const updateSettings = useUpdateSettings();
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.row}>
      {THEMES.map(theme => (
        <ChoiceChip
          key={theme}
          icon={ICONS_BY_THEME[theme]}
          label={t(`settings.themes.${theme}`)}
          isChecked={theme === settingsStore.theme}
          style={[styles.chip, {flexBasis: MIN_CHIP_WIDTH * fontScale}]}
          onPress={() => updateSettings({theme})}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  chip: {flexGrow: 1, paddingVertical: 12},
});
