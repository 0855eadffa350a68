import {observer} from 'mobx-react';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStores} from '../store_context';
import {ImageHandle} from './image_handle';

/** Covers the WebView and puts a drag handle on each side of its selected image. */
export const ImageHandles = observer(function ImageHandles() {
  const {selectedImage: image} = useStores().editorStore;
  const [viewHeight, setViewHeight] = useState(Infinity);

  // The handles stay in the middle of whatever part of the image is visible.
  const visibleTop = image && Math.max(image.y, 0);
  const visibleBottom = image && Math.min(image.y + image.height, viewHeight);
  const centerY = (visibleTop + visibleBottom) / 2;

  return (
    <View
      aria-hidden
      style={styles.overlay}
      onLayout={({nativeEvent}) => setViewHeight(nativeEvent.layout.height)}>
      {visibleBottom > visibleTop && (
        <>
          <ImageHandle side="left" image={image} centerY={centerY} />
          <ImageHandle side="right" image={image} centerY={centerY} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    // The WebView measures from its left edge in every language.
    direction: 'ltr',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
    position: 'absolute',
  },
});
