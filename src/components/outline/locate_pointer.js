import clamp from 'lodash/clamp';

/**
 * Returns the rowIndex of the FlashList's row nearest to viewportY, and the
 * fraction of that row's height above viewportY. The fraction is outside 0..1
 * over the list's header and footer.
 */
export function locatePointer(list, viewportY) {
  const contentY =
    clamp(viewportY, 0, list.getWindowSize().height) +
    list.getAbsoluteLastScrollOffset() -
    list.getFirstItemOffset();

  let rowIndex = Math.max(list.getFirstVisibleIndex(), 0);
  while (list.getLayout(rowIndex + 1)?.y <= contentY) {
    rowIndex += 1;
  }
  const {y, height} = list.getLayout(rowIndex);
  return {rowIndex, fraction: (contentY - y) / height};
}
