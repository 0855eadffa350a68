import clamp from 'lodash/clamp';
import {useCallback, useMemo, useState} from 'react';
import {Animated} from 'react-native';
import {usePanGesture} from 'react-native-gesture-handler';
import {useTheme} from '../theme/theme_context';

const ACTIVATION_DISTANCE = 16;
const ANIMATION_DURATION_MS = 200;
/** A release counts as if the finger had continued for this long. */
const MOMENTUM_SECONDS = 0.1;

/**
 * Tracks a horizontal swipe towards the start edge as `distance`, from 0 to
 * maxDistance. onRelease(isComplete) tells whether it passed half of that.
 */
export function useSwipeToStart({
  maxDistance,
  initialDistance = 0,
  onStart,
  onRelease,
}) {
  const {direction, isMotionReduced} = useTheme();
  const sign = direction === 'rtl' ? 1 : -1;
  const [distance] = useState(() => new Animated.Value(initialDistance));
  const translateX = useMemo(
    () => Animated.multiply(distance, sign),
    [distance, sign],
  );

  const gesture = usePanGesture({
    activeOffsetX: sign * ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: onStart,
    onUpdate({translationX}) {
      distance.setValue(clamp(sign * translationX, 0, maxDistance));
    },
    onDeactivate({canceled, translationX, velocityX}) {
      const finalDistance =
        sign * (translationX + velocityX * MOMENTUM_SECONDS);
      onRelease(!canceled && finalDistance > maxDistance / 2);
    },
  });

  const animateTo = useCallback(
    (toValue, onFinish) => {
      Animated.timing(distance, {
        toValue,
        duration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
        useNativeDriver: true,
      }).start(({finished}) => finished && onFinish?.());
    },
    [distance, isMotionReduced],
  );

  return {gesture, distance, translateX, animateTo};
}
