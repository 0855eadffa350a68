import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {AppText} from '../controls/app_text';
import {getDisplayTitle} from '../record_display';
import {useColumnStyle} from '../use_column_style';
import {describeDestination} from './describe_destination';
import {DRAG_HANDLE_WIDTH} from './drag_handle';
import {getStepDestination} from './get_step_destination';
import {useOutline} from './outline_context';

/**
 * Names the dragged row and its destination beside the finger, at pointerY. It
 * is narrower than a row, so that the drop indicator stays visible.
 */
export function DragPreview({row, destination, pointerY}) {
  const {t} = useTranslation();
  const {sections} = useOutline();
  const styles = useStyles(createStyles);
  const columnStyle = useColumnStyle();
  const shownDestination = destination ?? getStepDestination(sections, row, 0);

  return (
    <Animated.View
      testID="drag-preview"
      style={[styles.layer, {transform: [{translateY: pointerY}]}]}>
      <View style={columnStyle}>
        <View style={styles.card}>
          <AppText variant="heading" color="onAccent" numberOfLines={1}>
            {getDisplayTitle(t, row.record)}
          </AppText>
          <AppText variant="caption" color="onAccent" numberOfLines={1}>
            {describeDestination(t, shownDestination, sections.length)}
          </AppText>
        </View>
      </View>
    </Animated.View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    layer: {
      end: 0,
      pointerEvents: 'none',
      position: 'absolute',
      start: 0,
      top: 0,
    },
    card: {
      alignSelf: 'flex-end',
      backgroundColor: colors.accent,
      borderRadius: CARD_RADIUS,
      boxShadow: `0 4px 16px ${colors.scrim}40`,
      marginEnd: DRAG_HANDLE_WIDTH + 8,
      maxWidth: '60%',
      paddingHorizontal: 12,
      paddingVertical: 8,
      transform: [{translateY: '-50%'}],
    },
  });
