import {StyleSheet} from 'react-native';
import {AppText} from '../controls/app_text';
import {Touchable} from '../controls/touchable';

/** A compact text button for the bars above the keyboard. */
export function BarButton({label, color = 'accent', style, ...props}) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
});
