import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {MenuTouchable} from '../controls/menu_touchable';
import {useAction} from '../use_action';
import {useColumnStyle} from '../use_column_style';
import {SwipeToDelete} from './swipe_to_delete';

/** A card of the Library. A long press offers actions; a swipe selects the destructive one. */
export function RecordCard({actions, style, ...touchableProps}) {
  const styles = useStyles(createStyles);
  const columnStyle = useColumnStyle();
  const runAction = useAction();
  const deleteAction = actions.find(action => action.isDestructive);

  return (
    <View style={[columnStyle, styles.row]}>
      <SwipeToDelete onDelete={() => runAction(deleteAction.onSelect)}>
        <MenuTouchable
          actions={actions}
          containerStyle={styles.backing}
          style={[styles.card, style]}
          {...touchableProps}
        />
      </SwipeToDelete>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    row: {paddingBottom: 8},
    backing: {backgroundColor: colors.background, borderRadius: CARD_RADIUS},
    card: {
      backgroundColor: colors.card,
      borderRadius: CARD_RADIUS,
      flexDirection: 'row',
      gap: 12,
      padding: 12,
    },
  });
