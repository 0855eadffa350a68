import {FlashList} from '@shopify/flash-list';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SCREEN_PADDING} from '../../theme/tokens';
import {ListCellContainer} from './list_cell_container';

/** Otherwise a row that moves to the top is inserted above the viewport. */
const SCROLL_ANCHORING = {disabled: true};

/** A screen's FlashList, which ends bottomPadding above the home bar. */
export function ScreenList({bottomPadding = SCREEN_PADDING, ...listProps}) {
  const paddingBottom = useSafeAreaInsets().bottom + bottomPadding;
  return (
    <FlashList
      CellRendererComponent={ListCellContainer}
      contentContainerStyle={{paddingBottom}}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      {...listProps}
    />
  );
}
