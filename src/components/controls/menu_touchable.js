import noop from 'lodash/noop';
import {useAction} from '../use_action';
import {ActionMenu} from './action_menu';
import {Touchable} from './touchable';

/** Shorter than the native long press of either platform (400 ms and 500 ms). */
const LONG_PRESS_DELAY_MS = 350;

/**
 * A Touchable that opens an ActionMenu on long press and offers the same
 * actions to screen readers.
 */
export function MenuTouchable({actions, containerStyle, ...touchableProps}) {
  const runAction = useAction();
  const enabledActions = actions.filter(action => !action.isDisabled);

  function handleAccessibilityAction({nativeEvent}) {
    const action = enabledActions.find(
      ({label}) => label === nativeEvent.actionName,
    );
    runAction(action.onSelect);
  }

  return (
    <ActionMenu shouldOpenOnLongPress actions={actions} style={containerStyle}>
      <Touchable
        accessibilityActions={enabledActions.map(({label}) => ({
          name: label,
          label,
        }))}
        onAccessibilityAction={handleAccessibilityAction}
        // Without a long press handler, releasing the menu's long press calls onPress.
        onLongPress={noop}
        delayLongPress={LONG_PRESS_DELAY_MS}
        {...touchableProps}
      />
    </ActionMenu>
  );
}
