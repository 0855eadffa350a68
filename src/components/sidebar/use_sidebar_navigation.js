import {useNavigation, useNavigationState} from '@react-navigation/native';
import uniq from 'lodash/uniq';
import {useStores} from '../store_context';

const SECTION_NAMES = ['Library', 'Trash', 'Backup', 'Settings'];

/** A section is the Library, or a screen that the sidebar opens directly above it. */
export function useSidebarNavigation() {
  const navigation = useNavigation();
  const {libraryListStore, searchStore, sidebarStore} = useStores();
  const routes = useNavigationState(state => state.routes);
  const sectionName = routes.findLast(({name}) =>
    SECTION_NAMES.includes(name),
  ).name;

  function openSection(name) {
    const [libraryRoute] = routes;
    const sectionRoute = routes.find(route => route.name === name) ?? {name};
    sidebarStore.closeDrawer();
    navigation.reset({routes: uniq([libraryRoute, sectionRoute])});
  }

  function openFolder(folderId) {
    searchStore.setQuery('');
    libraryListStore.openFolder(folderId);
    openSection('Library');
  }

  function isFolderSelected(folderId) {
    return (
      sectionName === 'Library' && libraryListStore.currentFolderId === folderId
    );
  }

  return {sectionName, openSection, openFolder, isFolderSelected};
}
