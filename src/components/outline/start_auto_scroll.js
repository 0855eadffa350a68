import clamp from 'lodash/clamp';

const MAX_EDGE_HEIGHT = 96;
/** Points per second at the very edge, on arrival and after ACCELERATION_SECONDS. */
const INITIAL_SPEED = 400;
const FINAL_SPEED = 4000;
const ACCELERATION_SECONDS = 3;
/** After a slow frame, the list must not jump past the rows that it has rendered. */
const MAX_FRAME_SECONDS = 0.05;

/** Returns how far pointerY is into the top (0 to -1) or bottom (0 to 1) edge zone. */
function getEdgeDepth(pointerY, viewportHeight) {
  const edgeHeight = Math.min(MAX_EDGE_HEIGHT, viewportHeight / 4);
  const innerY = clamp(pointerY, edgeHeight, viewportHeight - edgeHeight);
  return clamp((pointerY - innerY) / edgeHeight, -1, 1);
}

function getVelocity(edgeDepth, edgeSeconds) {
  const acceleration = Math.min(edgeSeconds / ACCELERATION_SECONDS, 1) ** 2;
  const speed = INITIAL_SPEED + (FINAL_SPEED - INITIAL_SPEED) * acceleration;
  return speed * edgeDepth * Math.abs(edgeDepth);
}

/** The last row stops above the edge zone, inside the list's footer. */
function getMaxOffset(list) {
  const rowsBottom =
    list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  return Math.max(
    rowsBottom + MAX_EDGE_HEIGHT - list.getWindowSize().height,
    0,
  );
}

/**
 * Scrolls a FlashList while getPointerY() is near its top or bottom: faster
 * nearer the edge, and the longer it stays there. It calls onFrame on each
 * frame, and returns a function that stops it.
 */
export function startAutoScroll({list, getPointerY, onFrame}) {
  // The list learns its offset from scroll events, which arrive a frame late.
  let offset = list.getAbsoluteLastScrollOffset();
  let edgeSeconds = 0;
  let frameTime = Date.now();
  let frameId = requestAnimationFrame(runFrame);

  function runFrame() {
    const seconds = Math.min(
      (Date.now() - frameTime) / 1000,
      MAX_FRAME_SECONDS,
    );
    const edgeDepth = getEdgeDepth(getPointerY(), list.getWindowSize().height);
    frameTime = Date.now();
    if (edgeDepth === 0) {
      edgeSeconds = 0;
    } else {
      edgeSeconds += seconds;
      const distance = getVelocity(edgeDepth, edgeSeconds) * seconds;
      offset = clamp(
        offset + distance,
        0,
        Math.max(getMaxOffset(list), offset),
      );
      list.scrollToOffset({offset, animated: false});
    }
    onFrame();
    frameId = requestAnimationFrame(runFrame);
  }

  return () => cancelAnimationFrame(frameId);
}
