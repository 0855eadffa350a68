import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import {AppText} from './app_text';

/** Shows and announces message. It renders nothing without one. */
export function ErrorText({message, style}) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <AppText role="alert" variant="detail" color="danger" style={style}>
      {message}
    </AppText>
  ) : null;
}
