import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsWide} from '../../theme/use_is_wide';
import {useStores} from '../store_context';
import {DockedSidebar} from './docked_sidebar';
import {SidebarDrawer} from './sidebar_drawer';

/** Shows the sidebar beside children in a wide window, and over them otherwise. */
export const SidebarLayout = observer(function SidebarLayout({children}) {
  const {sidebarStore} = useStores();
  const isWide = useIsWide();

  useEffect(() => {
    sidebarStore.closeDrawer();
  }, [isWide, sidebarStore]);

  return (
    <View style={styles.layout}>
      {isWide && !sidebarStore.isHidden && <DockedSidebar />}
      <View
        aria-hidden={sidebarStore.isDrawerOpen}
        collapsable={false}
        style={styles.content}>
        {children}
      </View>
      {!isWide && <SidebarDrawer />}
    </View>
  );
});

const styles = StyleSheet.create({
  layout: {flex: 1, flexDirection: 'row', overflow: 'hidden'},
  content: {flex: 1},
});
