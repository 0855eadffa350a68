import {Alert} from 'react-native';

/** Android treats the last button as the confirming one; iOS sorts by style. */
function moveCancelFirst(buttons) {
  return [
    ...buttons.filter(({style}) => style === 'cancel'),
    ...buttons.filter(({style}) => style !== 'cancel'),
  ];
}

export const dialog = {
  /** Resolves with the id of the pressed button, or null if it is dismissed. */
  showDialog({title, message, buttons}) {
    return new Promise(resolve => {
      const alertButtons = moveCancelFirst(buttons).map(button => ({
        text: button.label,
        style: button.style,
        onPress: () => resolve(button.id),
      }));
      Alert.alert(title, message, alertButtons, {
        cancelable: true,
        onDismiss: () => resolve(null),
      });
    });
  },
};
