/**
 * react-native-web objects to two things that are right on a phone and have a
 * working fallback here. Import this before any module that creates styles.
 */
function ignoreMessage(methodName, messagePrefix) {
  const printMessage = console[methodName];
  console[methodName] = (message, ...values) => {
    if (!String(message).startsWith(messagePrefix)) {
      printMessage(message, ...values);
    }
  };
}

ignoreMessage('warn', 'Animated: `useNativeDriver` is not supported');
ignoreMessage('error', 'Invalid style property of "direction"');
