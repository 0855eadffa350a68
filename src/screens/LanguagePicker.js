import {observer} from 'mobx-react';
import {CheckmarkCell} from '../components/cells/checkmark_cell';
import {ScrollColumn} from '../components/controls/scroll_column';
import {useUpdateSettings} from '../components/settings/use_update_settings';
import {useStores} from '../components/store_context';
import {LANGUAGES} from '../utils/languages';

export const LanguagePickerScreen = observer(function LanguagePickerScreen() {
  const {settingsStore} = useStores();
  const updateSettings = useUpdateSettings();
  return (
    <ScrollColumn>
      {LANGUAGES.map(({code, name}) => (
        <CheckmarkCell
          key={code}
          label={name}
          accessibilityLanguage={code}
          isChecked={code === settingsStore.language}
          onPress={() => updateSettings({language: code})}
        />
      ))}
    </ScrollColumn>
  );
});
