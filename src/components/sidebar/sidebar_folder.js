import ChevronDownIcon from 'lucide-react-native/icons/chevron-down';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/icon_button';
import {useFolderActions} from '../library/use_folder_actions';
import {ICONS_BY_KIND} from '../record_display';
import {useStores} from '../store_context';
import {SidebarLink} from './sidebar_link';
import {useSidebarNavigation} from './use_sidebar_navigation';

export const SidebarFolder = observer(function SidebarFolder({
  row: {folder, depth, hasChildren, isExpanded},
  isCollapsed,
}) {
  const {t} = useTranslation();
  const {sidebarStore} = useStores();
  const {getFolderActions} = useFolderActions();
  const {isFolderSelected, openFolder} = useSidebarNavigation();

  return (
    <SidebarLink
      icon={ICONS_BY_KIND.folder}
      label={folder.name}
      shortLabel={folder.name}
      depth={depth}
      actions={getFolderActions(folder)}
      isCollapsed={isCollapsed}
      isSelected={isFolderSelected(folder.id)}
      onPress={() => openFolder(folder.id)}>
      {hasChildren && !isCollapsed && (
        <IconButton
          isDirectional
          aria-expanded={isExpanded}
          icon={isExpanded ? ChevronDownIcon : ChevronRightIcon}
          label={t(isExpanded ? 'common.collapse' : 'common.expand', {
            title: folder.name,
          })}
          color="secondaryText"
          size={18}
          onPress={() => sidebarStore.toggleFolder(folder.id)}
        />
      )}
    </SidebarLink>
  );
});
