import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useCallback, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SearchField} from '../components/controls/search_field';
import {LibraryMenuButton} from '../components/header/library_menu_button';
import {SidebarButton} from '../components/header/sidebar_button';
import {CreateButton} from '../components/library/create_button';
import {LibraryList} from '../components/library/library_list';
import {SearchResults} from '../components/search/search_results';
import {useStores} from '../components/store_context';
import {useBackHandler} from '../components/use_back_handler';
import {useColumnStyle} from '../components/use_column_style';
import {useIsWide} from '../theme/use_is_wide';

const renderSidebarButton = () => <SidebarButton />;
const renderMenuButton = () => <LibraryMenuButton />;

export const LibraryScreen = observer(function LibraryScreen({navigation}) {
  const {t} = useTranslation();
  const {libraryListStore, searchStore, sidebarStore} = useStores();
  const columnStyle = useColumnStyle();
  const isWide = useIsWide();
  const title =
    libraryListStore.currentPath.at(-1)?.name ?? t('library.allItems');
  const isSearching = searchStore.query.trim() !== '';

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: isWide ? undefined : renderSidebarButton,
      headerRight: renderMenuButton,
    });
  }, [isWide, navigation, title]);

  const handlesBack = useIsFocused() && !sidebarStore.isDrawerOpen;
  const clearQuery = useCallback(() => searchStore.setQuery(''), [searchStore]);
  useBackHandler(handlesBack && isSearching, clearQuery);
  useBackHandler(
    handlesBack && !isSearching && libraryListStore.currentFolderId !== null,
    libraryListStore.openParentFolder,
  );

  return (
    <View style={styles.screen}>
      <View style={[columnStyle, styles.searchBar]}>
        <SearchField
          label={t('common.search')}
          value={searchStore.query}
          onChangeText={searchStore.setQuery}
          onFocus={() => searchStore.prepareIndex()}
        />
      </View>
      {isSearching ? (
        <SearchResults />
      ) : (
        <>
          <LibraryList />
          <CreateButton />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  screen: {flex: 1},
  searchBar: {paddingBottom: 12, paddingTop: 4},
});
