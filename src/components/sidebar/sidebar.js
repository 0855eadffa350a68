import {FlashList} from '@shopify/flash-list';
import ArchiveIcon from 'lucide-react-native/icons/archive';
import LibraryBigIcon from 'lucide-react-native/icons/library-big';
import SettingsIcon from 'lucide-react-native/icons/settings';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStyles} from '../../theme/theme_context';
import {AppText} from '../controls/app_text';
import {ListCellContainer} from '../controls/list_cell_container';
import {useStores} from '../store_context';
import {SidebarFolder} from './sidebar_folder';
import {SidebarLink} from './sidebar_link';
import {useSidebarNavigation} from './use_sidebar_navigation';
import {useStartInset} from './use_start_inset';

export const SIDEBAR_WIDTH = 272;
const COLLAPSED_WIDTH = 76;

const SECTIONS = [
  {name: 'Trash', icon: Trash2Icon, labelKey: 'trash.title'},
  {name: 'Backup', icon: ArchiveIcon, labelKey: 'library.backup'},
  {name: 'Settings', icon: SettingsIcon, labelKey: 'library.settings'},
];

export const Sidebar = observer(function Sidebar({
  isCollapsed = false,
  headerButton,
}) {
  const {t} = useTranslation();
  const {rows} = useStores().sidebarStore;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const startInset = useStartInset();
  const {sectionName, openSection, openFolder, isFolderSelected} =
    useSidebarNavigation();

  const frame = {
    paddingBottom: insets.bottom,
    paddingStart: startInset,
    paddingTop: insets.top,
    width: startInset + (isCollapsed ? COLLAPSED_WIDTH : SIDEBAR_WIDTH),
  };

  return (
    <View testID="sidebar" style={[styles.sidebar, frame]}>
      <View style={styles.header}>
        {!isCollapsed && (
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            style={styles.appName}>
            {t('common.appName')}
          </AppText>
        )}
        {headerButton}
      </View>
      <FlashList
        CellRendererComponent={ListCellContainer}
        data={isCollapsed ? rows.filter(row => row.depth === 0) : rows}
        keyExtractor={row => row.folder.id}
        renderItem={({item}) => (
          <SidebarFolder row={item} isCollapsed={isCollapsed} />
        )}
        ListHeaderComponent={
          <SidebarLink
            icon={LibraryBigIcon}
            label={t('library.allItems')}
            isCollapsed={isCollapsed}
            isSelected={isFolderSelected(null)}
            onPress={() => openFolder(null)}
          />
        }
      />
      <View style={styles.footer}>
        {SECTIONS.map(({name, icon, labelKey}) => (
          <SidebarLink
            key={name}
            icon={icon}
            label={t(labelKey)}
            isCollapsed={isCollapsed}
            isSelected={sectionName === name}
            onPress={() => openSection(name)}
          />
        ))}
      </View>
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    sidebar: {backgroundColor: colors.sidebar},
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      justifyContent: 'center',
      minHeight: 60,
      paddingHorizontal: 8,
    },
    appName: {flex: 1, paddingStart: 12},
    footer: {
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
      paddingVertical: 8,
    },
  });
