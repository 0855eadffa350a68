import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DragPreview} from './drag_preview';
import {OutlineFooter} from './outline_footer';
import {OutlineRow} from './outline_row';
import {UndoBar} from './undo_bar';
import {useHandleHitSlop} from './use_handle_hit_slop';
import {useRowDrag} from './use_row_drag';
import {useUndoableDrop} from './use_undoable_drop';

/** Otherwise the list scrolls after the first visible row when that row is moved. */
const SCROLL_ANCHORING = {disabled: true};

export function OutlineList({
  listRef,
  rows,
  header,
  highlightedKey,
  onLoad,
  onScroll,
}) {
  const insets = useSafeAreaInsets();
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
          <FlashList
            ref={listRef}
            testID="outline-list"
            data={rows}
            getItemType={row => row.type}
            keyExtractor={row => row.key}
            renderItem={renderRow}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{paddingBottom: insets.bottom}}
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
