import {useCallback, useEffect, useEffectEvent, useState} from 'react';
import {useTheme} from '../../theme/theme_context';

const HIGHLIGHT_DURATION_MS = 2000;
/** scrollToIndex ignores the footer, so it leaves this many rows under the undo bar. */
const END_ROW_COUNT = 2;

/**
 * highlightRow(key) marks a row for a moment and scrolls it into view. The row of
 * initialKey is highlighted once the list calls handleListLoad.
 */
export function useRowHighlight({listRef, rows, initialKey}) {
  const {isMotionReduced} = useTheme();
  const [isListLoaded, setIsListLoaded] = useState(false);
  // An object, so that highlighting the same row again restarts the effect.
  const [highlight, setHighlight] = useState(
    initialKey ? {key: initialKey} : null,
  );

  const scrollToRow = useEffectEvent(key => {
    const list = listRef.current;
    const index = rows.findIndex(row => row.key === key);
    const {startIndex, endIndex} = list.computeVisibleIndices();
    if (index >= startIndex && index < endIndex) {
      return;
    }
    const animated = !isMotionReduced;
    if (index < rows.length - END_ROW_COUNT) {
      list.scrollToIndex({index, viewPosition: 0.5, animated});
    } else {
      list.scrollToEnd({animated});
    }
  });

  useEffect(() => {
    if (!highlight || !isListLoaded) {
      return;
    }
    scrollToRow(highlight.key);
    const timeoutId = setTimeout(
      () => setHighlight(null),
      HIGHLIGHT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [highlight, isListLoaded]);

  return {
    highlightedKey: highlight?.key,
    highlightRow: useCallback(key => setHighlight({key}), []),
    handleListLoad: () => setIsListLoaded(true),
  };
}
