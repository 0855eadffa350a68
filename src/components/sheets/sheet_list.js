import {FlashList} from '@shopify/flash-list';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ListCellContainer} from '../controls/list_cell_container';

const ROW_HEIGHT = 48;
const MAX_VISIBLE_ROW_COUNT = 9.5;

/** A FlashList of one-line cells for a Sheet that is not scrollable, which gives it no height. */
export function SheetList({data, ...listProps}) {
  const {fontScale} = useWindowDimensions();
  const visibleRowCount = Math.min(
    data.length * Math.max(fontScale, 1),
    MAX_VISIBLE_ROW_COUNT,
  );
  return (
    <View style={[styles.list, {height: visibleRowCount * ROW_HEIGHT}]}>
      <FlashList
        CellRendererComponent={ListCellContainer}
        data={data}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({list: {flexShrink: 1, marginBottom: 12}});
