import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {useColumnStyle} from '../use_column_style';
import {AddPageCell} from './add_page_cell';
import {ChapterCell} from './chapter_cell';
import {PageCell} from './page_cell';

const CELLS_BY_TYPE = {
  chapter: ChapterCell,
  page: PageCell,
  addPage: AddPageCell,
};

/**
 * Draws a row as its part of the chapter's card, with the drop indicator at
 * dropPosition ('above', 'below' or 'inside') if that is set.
 */
export function OutlineRow({row, dropPosition, isDragged, isHighlighted}) {
  const styles = useStyles(createStyles);
  const columnStyle = useColumnStyle();
  const Cell = CELLS_BY_TYPE[row.type];

  return (
    <View style={columnStyle}>
      <View>
        <View
          style={[
            styles.card,
            row.type === 'chapter' ? styles.cardTop : styles.separator,
            row.isLastInSection && styles.cardBottom,
            isHighlighted && styles.highlighted,
            isDragged && styles.dragged,
          ]}>
          <Cell row={row} />
        </View>
        {dropPosition && (
          <View
            testID="drop-indicator"
            style={[styles.indicator, styles[dropPosition]]}
          />
        )}
      </View>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    card: {backgroundColor: colors.card, flexDirection: 'row'},
    cardTop: {
      borderTopLeftRadius: CARD_RADIUS,
      borderTopRightRadius: CARD_RADIUS,
      marginTop: 4,
    },
    cardBottom: {
      borderBottomLeftRadius: CARD_RADIUS,
      borderBottomRightRadius: CARD_RADIUS,
      marginBottom: 4,
    },
    separator: {
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    highlighted: {backgroundColor: colors.selection},
    dragged: {opacity: 0.4},
    indicator: {
      borderColor: colors.accent,
      borderRadius: CARD_RADIUS,
      borderWidth: 2,
      end: 0,
      pointerEvents: 'none',
      position: 'absolute',
      start: 0,
    },
    above: {top: 0},
    below: {bottom: 0},
    inside: {bottom: 4, top: 4},
  });
