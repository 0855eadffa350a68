import clamp from 'lodash/clamp';
import {useEffect, useRef, useState} from 'react';
import {
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  useWindowDimensions,
} from 'react-native';
import {useTheme} from '../src/theme/theme_context';
import {MenuItems} from './menuItems';
import {SYSTEM_COLORS} from './systemColors';

const MENU_WIDTH = 250;
const WINDOW_MARGIN = 8;
const ANCHOR_GAP = 4;

/** Positions the menu at the anchor, on the side that has more space. */
function getMenuPosition(anchor, window, direction) {
  const anchorStart = direction === 'rtl' ? anchor.x + anchor.width : anchor.x;
  const isInRightHalf = anchorStart > window.width / 2;
  const left = clamp(
    isInRightHalf ? anchor.x + anchor.width - MENU_WIDTH : anchor.x,
    WINDOW_MARGIN,
    window.width - MENU_WIDTH - WINDOW_MARGIN,
  );
  const top = anchor.y + anchor.height + ANCHOR_GAP;
  const bottom = window.height - anchor.y + ANCHOR_GAP;
  const maxHeight = window.height - Math.min(top, bottom) - WINDOW_MARGIN;
  return top < bottom ? {left, top, maxHeight} : {left, bottom, maxHeight};
}

/** Ignores the click that a browser sends when the opening long press ends. */
function Backdrop({onPress}) {
  const isPressedRef = useRef(false);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPointerDown={() => (isPressedRef.current = true)}
      onPress={() => isPressedRef.current && onPress()}
      onContextMenu={event => event.preventDefault()}
    />
  );
}

export function MenuPopover({
  anchorRef,
  colorScheme,
  rootMenu,
  onClose,
  onSelect,
}) {
  const colors = SYSTEM_COLORS[colorScheme];
  const {direction} = useTheme();
  const window = useWindowDimensions();
  const [anchor, setAnchor] = useState(null);
  const [menu, setMenu] = useState(rootMenu);

  useEffect(() => {
    anchorRef.current.measureInWindow((x, y, width, height) =>
      setAnchor({x, y, width, height}),
    );
  }, [anchorRef, window]);

  return (
    <Modal transparent onRequestClose={onClose}>
      <ScrollView
        role="menu"
        tabIndex={-1}
        style={[
          styles.menu,
          {backgroundColor: colors.surface},
          anchor
            ? getMenuPosition(anchor, window, direction)
            : styles.offscreen,
        ]}>
        {Boolean(menu.title) && (
          <Text
            numberOfLines={2}
            style={[styles.title, {color: colors.secondaryText}]}>
            {menu.title}
          </Text>
        )}
        <MenuItems
          actions={menu.subactions}
          colors={colors}
          onPress={action => (action.subactions ? setMenu : onSelect)(action)}
        />
      </ScrollView>
      <Backdrop onPress={onClose} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: 'absolute',
    zIndex: 1,
    width: MENU_WIDTH,
    borderRadius: 14,
    boxShadow: '0 8px 40px rgba(0, 0, 0, 0.24), 0 0 1px rgba(0, 0, 0, 0.3)',
  },
  offscreen: {top: '100%'},
  title: {
    marginHorizontal: 16,
    marginVertical: 10,
    fontFamily: 'Inter',
    fontSize: 13,
    textAlign: 'center',
  },
});
