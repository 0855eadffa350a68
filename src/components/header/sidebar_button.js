import MenuIcon from 'lucide-react-native/icons/menu';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../store_context';

export function SidebarButton() {
  const {t} = useTranslation();
  const {sidebarStore} = useStores();

  function openDrawer() {
    Keyboard.dismiss();
    sidebarStore.openDrawer();
  }

  return (
    <IconButton
      icon={MenuIcon}
      label={t('library.openSidebar')}
      onPress={openDrawer}
    />
  );
}
