import clamp from 'lodash/clamp';
import {MIN_IMAGE_WIDTH} from '../protocol';
import {getMediaId, getSelectedImageRun, scaleToWidth} from './model/images';
import {state} from './state';
import {getImageElement} from './view/dom_selection';
import {alignImagesToLines} from './view/images';
import {getViews} from './view/paragraph_views';

/** Returns the width available to the paragraph at the selection. */
export function getColumnWidth() {
  return getViews()[state.selection.start.index].textElement.clientWidth;
}

/** Returns the `image` of IMAGE_SELECTION_CHANGED. */
export function describeSelectedImage() {
  const run = getSelectedImageRun(state);
  if (!run) {
    return null;
  }
  const {x, y, width, height} = getImageElement(
    state.selection.start,
  ).getBoundingClientRect();
  return {
    mediaId: getMediaId(run.image.src),
    x,
    y,
    width,
    height,
    maxWidth: getColumnWidth(),
  };
}

/** Returns the selected image's size at a clamped width, or null if none is selected. */
export function getResizedDimensions(width) {
  const image = getSelectedImageRun(state)?.image;
  if (!image) {
    return null;
  }
  const element = getImageElement(state.selection.start);
  // The file's own dimensions keep rounding errors from adding up.
  const isLoaded =
    element.naturalWidth > 0 && !element.hasAttribute('data-pending');
  const size = isLoaded
    ? {width: element.naturalWidth, height: element.naturalHeight}
    : element.getBoundingClientRect();
  return scaleToWidth(size, clamp(width, MIN_IMAGE_WIDTH, getColumnWidth()));
}

export function previewImageWidth(width) {
  const dimensions = getResizedDimensions(width);
  if (dimensions) {
    getImageElement(
      state.selection.start,
    ).style.width = `${dimensions.width}px`;
    alignImagesToLines();
  }
}
