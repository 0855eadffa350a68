import GripVerticalIcon from 'lucide-react-native/icons/grip-vertical';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {useAccessibilityActions} from '../controls/use_accessibility_actions';

export const DRAG_HANDLE_WIDTH = MIN_TOUCH_SIZE;

/**
 * Marks where a row can be dragged; the list owns the gesture. Screen readers
 * get stepActions instead.
 */
export function DragHandle({title, stepActions}) {
  const {t} = useTranslation();
  const accessibilityProps = useAccessibilityActions(stepActions);
  return (
    <View
      accessible
      role="button"
      aria-label={t('outline.reorder', {title})}
      testID="drag-handle"
      style={styles.handle}
      {...accessibilityProps}>
      <Icon icon={GripVerticalIcon} color="secondaryText" size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DRAG_HANDLE_WIDTH,
  },
});
