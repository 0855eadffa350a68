import {useAction} from '../use_action';

/** Returns the props that offer the enabled ActionMenu actions to screen readers. */
export function useAccessibilityActions(actions) {
  const runAction = useAction();
  const enabledActions = actions.filter(action => !action.isDisabled);

  return {
    accessibilityActions: enabledActions.map(({label}) => ({
      name: label,
      label,
    })),
    onAccessibilityAction({nativeEvent: {actionName}}) {
      runAction(
        enabledActions.find(({label}) => label === actionName).onSelect,
      );
    },
  };
}
