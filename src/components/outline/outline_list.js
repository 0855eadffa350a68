import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {ScreenList} from '../controls/screen_list';
import {DragPreview} from './drag_preview';
import {OutlineFooter} from './outline_footer';
import {OutlineRow} from './outline_row';
import {UndoBar} from './undo_bar';
import {useHandleHitSlop} from './use_handle_hit_slop';
import {useRowDrag} from './use_row_drag';
import {useUndoableDrop} from './use_undoable_drop';

/** The footer scrolls clear of the undo bar. */
const BOTTOM_PADDING = 80;

export function OutlineList({
  listRef,
  rows,
  header,
  highlightedKey,
  onLoad,
  onScroll,
}) {
  const {dropRow, lastDrop, undoDrop} = useUndoableDrop();
  const {hitSlop, handleLayout} = useHandleHitSlop();
  const {gesture, draggedRow, dropTarget, pointerY} = useRowDrag({
    listRef,
    rows,
    hitSlop,
    onDrop: dropRow,
  });

  const renderRow = ({item: row}) => (
    <OutlineRow
      row={row}
      dropPosition={row.key === dropTarget?.rowKey ? dropTarget.position : null}
      isDragged={[row.key, row.section.chapter.id].includes(draggedRow?.key)}
      isHighlighted={row.key === highlightedKey}
    />
  );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          collapsable={false}
          style={styles.container}
          onLayout={handleLayout}>
          <ScreenList
            ref={listRef}
            testID="outline-list"
            data={rows}
            getItemType={row => row.type}
            keyExtractor={row => row.key}
            renderItem={renderRow}
            bottomPadding={BOTTOM_PADDING}
            ListHeaderComponent={header}
            ListFooterComponent={OutlineFooter}
            onLoad={onLoad}
            onScroll={onScroll}
          />
          {draggedRow && (
            <DragPreview
              row={draggedRow}
              destination={dropTarget?.destination}
              pointerY={pointerY}
            />
          )}
        </View>
      </GestureDetector>
      {lastDrop && !draggedRow && (
        <UndoBar record={lastDrop.row.record} onUndo={undoDrop} />
      )}
    </>
  );
}

const styles = StyleSheet.create({container: {flex: 1, overflow: 'hidden'}});
