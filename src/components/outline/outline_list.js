import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAction} from '../use_action';
import {DragPreview} from './drag_preview';
import {OutlineFooter} from './outline_footer';
import {OutlineRow} from './outline_row';
import {useHandleHitSlop} from './use_handle_hit_slop';
import {useMoveActions} from './use_move_actions';
import {useRowDrag} from './use_row_drag';

/** Otherwise the list scrolls after the first visible row when that row is moved. */
const SCROLL_ANCHORING = {disabled: true};

export function OutlineList({listRef, rows, header, highlightedKey, onLoad}) {
  const insets = useSafeAreaInsets();
  const runAction = useAction();
  const {moveRow} = useMoveActions();
  const {hitSlop, handleLayout} = useHandleHitSlop();
  const {gesture, draggedRow, dropTarget, pointerY} = useRowDrag({
    listRef,
    rows,
    hitSlop,
    onDrop: (row, destination) => runAction(() => moveRow(row, destination)),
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
  );
}

const styles = StyleSheet.create({container: {flex: 1, overflow: 'hidden'}});
