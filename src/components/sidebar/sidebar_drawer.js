import PanelLeftCloseIcon from 'lucide-react-native/icons/panel-left-close';
import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useStyles} from '../../theme/theme_context';
import {SCRIM_OPACITY} from '../../theme/tokens';
import {IconButton} from '../controls/icon_button';
import {useStores} from '../store_context';
import {useBackHandler} from '../use_back_handler';
import {useSwipeToStart} from '../use_swipe_to_start';
import {Sidebar, SIDEBAR_WIDTH} from './sidebar';
import {useStartInset} from './use_start_inset';

export const SidebarDrawer = observer(function SidebarDrawer() {
  const {t} = useTranslation();
  const {sidebarStore} = useStores();
  const styles = useStyles(createStyles);
  const width = SIDEBAR_WIDTH + useStartInset();
  const {isDrawerOpen} = sidebarStore;
  const [isMounted, setIsMounted] = useState(false);
  const closeDrawer = () => sidebarStore.closeDrawer();

  const {gesture, distance, translateX, animateTo} = useSwipeToStart({
    maxDistance: width,
    initialDistance: width,
    onRelease: isComplete => (isComplete ? closeDrawer() : animateTo(0)),
  });

  useBackHandler(isDrawerOpen, sidebarStore.closeDrawer);

  if (isDrawerOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isDrawerOpen) {
      animateTo(0);
    } else if (isMounted) {
      animateTo(width, () => setIsMounted(false));
    }
  }, [animateTo, isDrawerOpen, isMounted, width]);

  if (!isMounted) {
    return null;
  }

  const opacity = distance.interpolate({
    inputRange: [0, width],
    outputRange: [SCRIM_OPACITY, 0],
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={styles.overlay}
          onAccessibilityEscape={closeDrawer}>
          <Animated.View style={[StyleSheet.absoluteFill, {opacity}]}>
            <Pressable
              testID="sidebar-scrim"
              accessible={false}
              tabIndex={-1}
              style={styles.scrim}
              onPress={closeDrawer}
            />
          </Animated.View>
          <Animated.View style={[styles.panel, {transform: [{translateX}]}]}>
            <Sidebar
              headerButton={
                <IconButton
                  isDirectional
                  icon={PanelLeftCloseIcon}
                  label={t('library.closeSidebar')}
                  color="secondaryText"
                  onPress={closeDrawer}
                />
              }
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
});

const createStyles = colors =>
  StyleSheet.create({
    overlay: {flex: 1, flexDirection: 'row'},
    panel: {flexDirection: 'row'},
    scrim: {backgroundColor: colors.scrim, flex: 1},
  });
