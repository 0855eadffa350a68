import isEqual from 'lodash/isEqual';
import {useEffect, useRef, useState} from 'react';
import {Animated, Keyboard} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {findDropTarget} from './find_drop_target';
import {locatePointer} from './locate_pointer';
import {startAutoScroll} from './start_auto_scroll';

/** Less than either platform's scroll threshold, so a drag starts before a scroll. */
const ACTIVATION_DISTANCE = 3;

/**
 * Drags the rows of a FlashList and calls onDrop(row, destination). The gesture
 * belongs to the list, within hitSlop: a gesture on a row would end when
 * auto-scroll recycles that row.
 */
export function useRowDrag({listRef, rows, hitSlop, onDrop}) {
  const [draggedRow, setDraggedRow] = useState(null);
  const [dropTarget, setDropTarget] = useState(null);
  const [pointerY] = useState(() => new Animated.Value(0));
  // Gesture events can arrive faster than renders, so they share a ref.
  const touchRef = useRef(null);

  function findDraggableRow(y) {
    const {rowIndex, fraction} = locatePointer(listRef.current, y);
    const row = rows[rowIndex];
    return row.record && fraction >= 0 && fraction <= 1 ? row : null;
  }

  function trackPointer({y, translationY}) {
    const {row, startOffset} = touchRef.current;
    touchRef.current.y = y;
    pointerY.setValue(y);
    // Between handles, the gesture has taken a touch that was meant to scroll.
    if (!row) {
      listRef.current.scrollToOffset({
        offset: startOffset - translationY,
        animated: false,
      });
    }
  }

  const gesture = usePanGesture({
    testID: 'outline-drag',
    enabled: rows.length > 0,
    hitSlop,
    maxPointers: 1,
    minDistance: ACTIVATION_DISTANCE,
    onBegin({y}) {
      const startOffset = listRef.current.getAbsoluteLastScrollOffset();
      touchRef.current = {row: findDraggableRow(y), startOffset, y};
    },
    onActivate(event) {
      Keyboard.dismiss();
      trackPointer(event);
      setDraggedRow(touchRef.current.row);
    },
    onUpdate: trackPointer,
    onDeactivate({canceled}) {
      const {row, y} = touchRef.current;
      setDraggedRow(null);
      setDropTarget(null);
      const target =
        row &&
        !canceled &&
        findDropTarget(rows, row, locatePointer(listRef.current, y));
      if (target) {
        onDrop(row, target.destination);
      }
    },
  });

  useEffect(() => {
    if (!draggedRow) {
      return;
    }
    const list = listRef.current;
    const getPointerY = () => touchRef.current.y;

    function updateDropTarget() {
      const pointer = locatePointer(list, getPointerY());
      const target = findDropTarget(rows, draggedRow, pointer);
      setDropTarget(previous =>
        isEqual(previous, target) ? previous : target,
      );
    }

    return startAutoScroll({list, getPointerY, onFrame: updateDropTarget});
  }, [draggedRow, listRef, rows]);

  return {gesture, draggedRow, dropTarget: draggedRow && dropTarget, pointerY};
}
