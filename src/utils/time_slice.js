const SLICE_DURATION_MS = 30;

/** Lets the interface render. setImmediate is a microtask in React Native. */
export function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns yieldIfDue(), which a long loop awaits on each iteration. It yields
 * to the event loop once per time slice, after calling onSliceEnd.
 */
export function createTimeSlicer(onSliceEnd) {
  let sliceStartTime = Date.now();

  return async function yieldIfDue() {
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onSliceEnd?.();
      await yieldToEventLoop();
      sliceStartTime = Date.now();
    }
  };
}
