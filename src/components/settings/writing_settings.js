import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {
  FONT_SIZE_RANGE,
  LINE_HEIGHT_RANGE,
  SYSTEM_FONT_FAMILY,
} from '../../utils/settings';
import {SwitchCell} from '../cells/switch_cell';
import {useStores} from '../store_context';
import {PickerLink} from './picker_link';
import {StepperRow} from './stepper_row';
import {useUpdateSettings} from './use_update_settings';

function describeFont(t, selectedFamily, activeFamily) {
  if (selectedFamily === SYSTEM_FONT_FAMILY) {
    return t('settings.fonts.system');
  }
  return selectedFamily === activeFamily
    ? selectedFamily
    : t('settings.fontNotDownloaded', {family: selectedFamily});
}

export const WritingSettings = observer(function WritingSettings() {
  const {t} = useTranslation();
  const {fontStore, settingsStore} = useStores();
  const updateSettings = useUpdateSettings();
  return (
    <>
      <PickerLink
        routeName="FontPicker"
        label={t('settings.font')}
        detail={describeFont(
          t,
          settingsStore.fontFamily,
          fontStore.activeFamily,
        )}
      />
      <StepperRow
        label={t('settings.fontSize.label')}
        decreaseLabel={t('settings.fontSize.decrease')}
        increaseLabel={t('settings.fontSize.increase')}
        value={settingsStore.fontSize}
        range={FONT_SIZE_RANGE}
        step={1}
        onChange={fontSize => updateSettings({fontSize})}
      />
      <StepperRow
        label={t('settings.lineHeight.label')}
        decreaseLabel={t('settings.lineHeight.decrease')}
        increaseLabel={t('settings.lineHeight.increase')}
        value={settingsStore.lineHeight}
        range={LINE_HEIGHT_RANGE}
        step={0.1}
        onChange={lineHeight => updateSettings({lineHeight})}
      />
      <SwitchCell
        label={t('settings.showLines')}
        value={settingsStore.showLines}
        onValueChange={showLines => updateSettings({showLines})}
      />
    </>
  );
});
