import {useEffect, useRef, useState} from 'react';
import {Pressable} from 'react-native';
import {MenuPopover} from './menuPopover';

const LONG_PRESS_DELAY_MS = 450;
const MAX_LONG_PRESS_DISTANCE = 10;

/**
 * A native menu sees a long press even when a Pressable child is the touch
 * responder. Pointer events bubble past that child in the same way.
 */
function useLongPressHandlers(onLongPress) {
  const pressRef = useRef(null);

  function cancelPress() {
    clearTimeout(pressRef.current?.timerId);
    pressRef.current = null;
  }

  useEffect(() => cancelPress, []);

  return {
    onLongPress,
    onPointerDown({nativeEvent: {pageX, pageY}}) {
      cancelPress();
      const timerId = setTimeout(onLongPress, LONG_PRESS_DELAY_MS);
      pressRef.current = {pageX, pageY, timerId};
    },
    onPointerMove({nativeEvent: {pageX, pageY}}) {
      const start = pressRef.current ?? {pageX, pageY};
      const distance = Math.hypot(pageX - start.pageX, pageY - start.pageY);
      if (distance > MAX_LONG_PRESS_DISTANCE) {
        cancelPress();
      }
    },
    onPointerUp: cancelPress,
    onPointerCancel: cancelPress,
    onPointerLeave: cancelPress,
    onContextMenu(event) {
      event.preventDefault();
      cancelPress();
      onLongPress();
    },
  };
}

/** Takes the props of MenuView in @react-native-menu/menu. */
export function FakeMenuView({
  actions,
  children,
  onCloseMenu,
  onOpenMenu,
  onPressAction,
  shouldOpenOnLongPress,
  style,
  testID,
  themeVariant,
  title,
}) {
  const anchorRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);
  const longPressHandlers = useLongPressHandlers(openMenu);

  function openMenu() {
    setIsOpen(true);
    onOpenMenu?.();
  }

  function closeMenu() {
    setIsOpen(false);
    onCloseMenu?.();
  }

  function selectAction(action) {
    closeMenu();
    onPressAction?.({nativeEvent: {event: action.id}});
  }

  return (
    <>
      <Pressable
        ref={anchorRef}
        accessible={false}
        tabIndex={-1}
        style={style}
        testID={testID}
        {...(shouldOpenOnLongPress ? longPressHandlers : {onPress: openMenu})}>
        {children}
      </Pressable>
      {isOpen && (
        <MenuPopover
          anchorRef={anchorRef}
          colorScheme={themeVariant === 'dark' ? 'dark' : 'light'}
          rootMenu={{title, subactions: actions}}
          onClose={closeMenu}
          onSelect={selectAction}
        />
      )}
    </>
  );
}
