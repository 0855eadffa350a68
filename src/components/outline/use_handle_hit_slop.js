import {useMemo, useState} from 'react';
import {useTheme} from '../../theme/theme_context';
import {useColumnStyle} from '../use_column_style';
import {DRAG_HANDLE_WIDTH} from './drag_handle';

/**
 * Returns the hitSlop that limits a gesture on the whole list to its column of
 * drag handles, and the layout handler of that list.
 */
export function useHandleHitSlop() {
  const {direction} = useTheme();
  const {maxWidth, paddingHorizontal} = useColumnStyle();
  const [listWidth, setListWidth] = useState(0);
  const endInset = Math.max(listWidth - maxWidth, 0) / 2 + paddingHorizontal;
  const endSide = direction === 'rtl' ? 'left' : 'right';

  return {
    hitSlop: useMemo(
      () => ({[endSide]: -endInset, width: DRAG_HANDLE_WIDTH}),
      [endInset, endSide],
    ),
    handleLayout: event => setListWidth(event.nativeEvent.layout.width),
  };
}
