import {View} from 'react-native';
import {AppText} from './app_text';

/** An AppText whose changes TalkBack announces. A native Text ignores aria-live. */
export function LiveText(textProps) {
  return (
    <View aria-live="polite" collapsable={false}>
      <AppText {...textProps} />
    </View>
  );
}
