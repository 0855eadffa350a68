import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_PADDING} from '../../theme/tokens';
import {useColumnStyle} from '../use_column_style';

/** A screen's scrolling content column, clear of the home bar. */
export function ScrollColumn({ref, style, children}) {
  const columnStyle = useColumnStyle();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_PADDING;
  return (
    <ScrollView
      ref={ref}
      contentContainerStyle={[columnStyle, {paddingBottom}, style]}>
      {children}
    </ScrollView>
  );
}
