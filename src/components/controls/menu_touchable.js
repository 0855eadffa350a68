import noop from 'lodash/noop';
import {ActionMenu} from './action_menu';
import {Touchable} from './touchable';
import {useAccessibilityActions} from './use_accessibility_actions';

/** Shorter than the native long press of either platform (400 ms and 500 ms). */
const LONG_PRESS_DELAY_MS = 350;

/**
 * A Touchable that opens an ActionMenu on long press and offers the same
 * actions to screen readers.
 */
export function MenuTouchable({actions, containerStyle, ...touchableProps}) {
  const accessibilityProps = useAccessibilityActions(actions);

  return (
    <ActionMenu shouldOpenOnLongPress actions={actions} style={containerStyle}>
      <Touchable
        {...accessibilityProps}
        // Without a long press handler, releasing the menu's long press calls onPress.
        onLongPress={noop}
        delayLongPress={LONG_PRESS_DELAY_MS}
        {...touchableProps}
      />
    </ActionMenu>
  );
}
