import {useLayoutEffect, useRef} from 'react';
import {View} from 'react-native';

/**
 * The CellRendererComponent of every FlashList whose data can shrink. A layout
 * event can arrive after that, and FlashList's earlier onLayout then throws
 * "index out of bounds", so only the current one is called.
 */
export function ListCellContainer({onLayout, ...viewProps}) {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}
