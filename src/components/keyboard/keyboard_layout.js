import {useHeaderHeight} from '@react-navigation/elements';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Keeps children above the keyboard and inside the safe area. */
export function KeyboardLayout({hasHeader, children}) {
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
    paddingTop: hasHeader ? 0 : insets.top,
  };
  // The keyboard covers the bottom inset, so that much needs no avoiding.
  const verticalOffset = (hasHeader ? headerHeight : 0) - insets.bottom;

  return (
    // Android draws edge to edge and does not resize the window either.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={verticalOffset}
      style={styles.fill}>
      <View style={[styles.fill, safeAreaStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
