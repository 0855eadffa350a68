import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {version} from '../../package.json';
import {AppText} from '../components/controls/app_text';
import {ScrollColumn} from '../components/controls/scroll_column';
import {PickerLink} from '../components/settings/picker_link';
import {SettingsSection} from '../components/settings/settings_section';
import {ThemeChoice} from '../components/settings/theme_choice';
import {WritingSample} from '../components/settings/writing_sample';
import {WritingSettings} from '../components/settings/writing_settings';
import {useStores} from '../components/store_context';
import {findLanguage} from '../utils/languages';

const SAMPLE_HEIGHT = 144;

export const SettingsScreen = observer(function SettingsScreen() {
  const {t} = useTranslation();
  const {settingsStore} = useStores();
  return (
    <ScrollColumn style={styles.column}>
      <SettingsSection title={t('settings.writing')}>
        <WritingSample
          text={t('settings.sample.text')}
          height={SAMPLE_HEIGHT}
        />
        <WritingSettings />
      </SettingsSection>
      <SettingsSection title={t('settings.theme')}>
        <ThemeChoice />
      </SettingsSection>
      <PickerLink
        routeName="LanguagePicker"
        label={t('settings.language')}
        detail={findLanguage(settingsStore.language).name}
      />
      <AppText variant="caption" color="secondaryText" style={styles.version}>
        {t('settings.appVersion', {version})}
      </AppText>
    </ScrollColumn>
  );
});

const styles = StyleSheet.create({
  column: {gap: 12},
  version: {textAlign: 'center'},
});
