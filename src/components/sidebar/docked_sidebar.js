import PanelLeftCloseIcon from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpenIcon from 'lucide-react-native/icons/panel-left-open';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../store_context';
import {useAction} from '../use_action';
import {Sidebar} from './sidebar';

export const DockedSidebar = observer(function DockedSidebar() {
  const {t} = useTranslation();
  const {settingsStore} = useStores();
  const runAction = useAction();
  const isCollapsed = settingsStore.sidebarCollapsed;

  const toggleCollapsed = () =>
    settingsStore.updateSettings({sidebarCollapsed: !isCollapsed});

  return (
    <Sidebar
      isCollapsed={isCollapsed}
      headerButton={
        <IconButton
          isDirectional
          icon={isCollapsed ? PanelLeftOpenIcon : PanelLeftCloseIcon}
          label={t(
            isCollapsed ? 'library.openSidebar' : 'library.collapseSidebar',
          )}
          color="secondaryText"
          onPress={() => runAction(toggleCollapsed)}
        />
      }
    />
  );
});
