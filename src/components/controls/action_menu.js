import {Platform} from 'react-native';
import {useTheme} from '../../theme/theme_context';
import {useServices} from '../store_context';
import {useAction} from '../use_action';

function convertAction(action, index) {
  const {label, symbolName, isChecked, isDestructive, isDisabled} = action;
  return {
    id: String(index),
    title: label,
    image: Platform.select({ios: symbolName}),
    attributes: {
      destructive: Boolean(isDestructive),
      disabled: Boolean(isDisabled),
    },
    ...(isChecked !== undefined && {state: isChecked ? 'on' : 'off'}),
  };
}

/**
 * Opens a native menu from children. Each action is {label, onSelect} with the
 * optional symbolName (an SF Symbol), isChecked, isDestructive and isDisabled.
 * An error from onSelect is shown in a toast.
 */
export function ActionMenu({actions, ...menuProps}) {
  const {MenuView} = useServices().views;
  const {colorScheme} = useTheme();
  const runAction = useAction();
  return (
    <MenuView
      actions={actions.map(convertAction)}
      themeVariant={colorScheme}
      onPressAction={({nativeEvent}) =>
        runAction(actions[Number(nativeEvent.event)].onSelect)
      }
      {...menuProps}
    />
  );
}
