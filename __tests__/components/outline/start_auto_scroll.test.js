import noop from 'lodash/noop';
import {startAutoScroll} from '../../../src/components/outline/start_auto_scroll';

const VIEWPORT_HEIGHT = 800;
const ROWS_HEIGHT = 30000;
const INITIAL_OFFSET = 5000;

/** Starts auto-scroll on a stand-in for FlashList, with the pointer at pointerY. */
function holdPointer(pointerY) {
  const list = {
    offset: INITIAL_OFFSET,
    getAbsoluteLastScrollOffset: () => list.offset,
    getChildContainerDimensions: () => ({height: ROWS_HEIGHT}),
    getFirstItemOffset: () => 0,
    getWindowSize: () => ({height: VIEWPORT_HEIGHT}),
    scrollToOffset: ({offset}) => (list.offset = offset),
  };
  const stopScrolling = startAutoScroll({
    list,
    getPointerY: () => pointerY,
    onFrame: noop,
  });
  return {list, stopScrolling};
}

function measureDistance(list, durationMs) {
  const startOffset = list.offset;
  jest.advanceTimersByTime(durationMs);
  return list.offset - startOffset;
}

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('does not scroll while the pointer is away from the edges', () => {
  const {list} = holdPointer(VIEWPORT_HEIGHT / 2);

  expect(measureDistance(list, 1000)).toBe(0);
});

it('accelerates while the pointer stays at an edge', () => {
  const {list} = holdPointer(VIEWPORT_HEIGHT);

  const firstDistance = measureDistance(list, 1000);

  expect(measureDistance(list, 1000)).toBeGreaterThan(2 * firstDistance);
});

it('stops at the start of the list', () => {
  const {list} = holdPointer(0);

  expect(measureDistance(list, 20000)).toBe(-INITIAL_OFFSET);
});

it('stops with the last row above the edge zone', () => {
  const {list} = holdPointer(VIEWPORT_HEIGHT);

  jest.advanceTimersByTime(20000);

  expect(list.offset).toBe(ROWS_HEIGHT - VIEWPORT_HEIGHT + 96);
});

it('does not scroll after it is stopped', () => {
  const {list, stopScrolling} = holdPointer(VIEWPORT_HEIGHT);

  stopScrolling();

  expect(measureDistance(list, 1000)).toBe(0);
});
