import clamp from 'lodash/clamp';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {EditorCommand, MIN_IMAGE_WIDTH} from '../../editor/protocol';
import {useStyles} from '../../theme/theme_context';
import {MIN_TOUCH_SIZE} from '../../theme/tokens';
import {useEditor} from './editor_context';

const HANDLE_HEIGHT = 64;

/** Dragging it away from the image widens the image. side is 'left' or 'right'. */
export function ImageHandle({side, image, centerY}) {
  const {sendCommand} = useEditor();
  const styles = useStyles(createStyles);
  const dragStartRef = useRef(null);
  const isRight = side === 'right';

  // The handle moves with the image, so only window coordinates are stable.
  function getDraggedWidth(absoluteX) {
    const distance = absoluteX - dragStartRef.current.absoluteX;
    const width = dragStartRef.current.width + (isRight ? distance : -distance);
    return Math.round(clamp(width, MIN_IMAGE_WIDTH, image.maxWidth));
  }

  const previewWidth = width =>
    sendCommand({type: EditorCommand.PREVIEW_IMAGE_WIDTH, width});

  const gesture = usePanGesture({
    testID: `${side}-image-handle`,
    minDistance: 2,
    onBegin({absoluteX}) {
      dragStartRef.current = {absoluteX, width: image.width};
    },
    onUpdate({absoluteX}) {
      previewWidth(getDraggedWidth(absoluteX));
    },
    onDeactivate({absoluteX, canceled}) {
      if (canceled) {
        previewWidth(dragStartRef.current.width);
      } else {
        const width = getDraggedWidth(absoluteX);
        sendCommand({type: EditorCommand.SET_IMAGE_WIDTH, width});
      }
    },
  });

  const centerX = image.x + (isRight ? image.width : 0);
  const position = {
    left: centerX - MIN_TOUCH_SIZE / 2,
    top: centerY - HANDLE_HEIGHT / 2,
  };

  return (
    <View style={[styles.anchor, position]}>
      <GestureDetector gesture={gesture}>
        <View
          testID={`${side}-image-handle`}
          collapsable={false}
          style={styles.target}>
          <View style={styles.grip} />
        </View>
      </GestureDetector>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    anchor: {position: 'absolute'},
    target: {
      alignItems: 'center',
      height: HANDLE_HEIGHT,
      justifyContent: 'center',
      width: MIN_TOUCH_SIZE,
    },
    grip: {
      backgroundColor: colors.accent,
      borderColor: colors.background,
      borderRadius: 7,
      borderWidth: 2,
      height: 44,
      width: 14,
    },
  });
