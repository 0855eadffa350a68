import Trash2Icon from 'lucide-react-native/icons/trash-2';
import {useState} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useStyles} from '../../theme/theme_context';
import {CARD_RADIUS} from '../../theme/tokens';
import {Icon} from '../controls/icon';
import {useSwipeToStart} from '../use_swipe_to_start';

const MAX_DISTANCE = 120;

/** Calls onDelete when children are swiped towards the start edge, and slides them back. */
export function SwipeToDelete({onDelete, children}) {
  const styles = useStyles(createStyles);
  const [isRevealed, setIsRevealed] = useState(false);
  const {gesture, translateX, animateTo} = useSwipeToStart({
    maxDistance: MAX_DISTANCE,
    onStart: () => setIsRevealed(true),
    onRelease(isComplete) {
      animateTo(0, () => setIsRevealed(false));
      if (isComplete) {
        onDelete();
      }
    },
  });

  return (
    <View>
      {isRevealed && (
        <View style={styles.background}>
          <Icon icon={Trash2Icon} color="onAccent" />
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={{transform: [{translateX}]}}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    background: {
      ...StyleSheet.absoluteFill,
      alignItems: 'flex-end',
      backgroundColor: colors.danger,
      borderRadius: CARD_RADIUS,
      justifyContent: 'center',
      paddingEnd: 24,
    },
  });
