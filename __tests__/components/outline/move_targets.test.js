import {findDropTarget} from '../../../src/components/outline/find_drop_target';
import {getStepDestination} from '../../../src/components/outline/get_step_destination';
import {createOutlineRows} from '../../../src/components/outline/create_outline_rows';

const SECTIONS = Object.entries({
  One: ['a', 'b', 'c'],
  Collapsed: ['d', 'e'],
  Empty: [],
  Last: ['f'],
}).map(([chapterId, pageIds]) => ({
  chapter: {id: chapterId},
  pages: pageIds.map(id => ({id})),
}));
const ROWS = createOutlineRows(SECTIONS, ['Collapsed']);
const UPPER_HALF = 0.25;
const LOWER_HALF = 0.75;

const getRow = key => ROWS.find(row => row.key === key);
const createPageDestination = (id, index) => ({chapter: {id}, index});

function findTarget(draggedKey, hoveredKey, fraction) {
  const rowIndex = ROWS.indexOf(getRow(hoveredKey));
  return findDropTarget(ROWS, getRow(draggedKey), {rowIndex, fraction});
}

describe('dropping a chapter', () => {
  it('goes before a chapter over the upper half of its card', () => {
    expect(findTarget('Last', 'b', UPPER_HALF)).toEqual({
      destination: {index: 0},
      rowKey: 'One',
      position: 'above',
    });
  });

  it('goes after a chapter over the lower half of its card', () => {
    expect(findTarget('Last', 'b', LOWER_HALF)).toEqual({
      destination: {index: 1},
      rowKey: 'One/addPage',
      position: 'below',
    });
  });

  it('does not count itself when it moves down', () => {
    expect(findTarget('One', 'Collapsed', LOWER_HALF).destination).toEqual({
      index: 1,
    });
  });

  it('goes first over the list header', () => {
    expect(findTarget('Last', 'One', -2).destination).toEqual({index: 0});
  });

  it('goes last over the list footer', () => {
    expect(findTarget('One', 'Last/addPage', 3).destination).toEqual({
      index: 3,
    });
  });

  it.each(['c', 'Collapsed', 'Empty'])(
    'has no target in its own gap, over %s',
    hoveredKey => {
      expect(findTarget('Collapsed', hoveredKey, LOWER_HALF)).toBeNull();
    },
  );
});

describe('dropping a page', () => {
  it.each([
    ['before a later sibling', 'c', UPPER_HALF, 'One', 1, 'above'],
    ['after a later sibling', 'c', LOWER_HALF, 'One', 2, 'below'],
    ['before a page of another chapter', 'f', UPPER_HALF, 'Last', 0, 'above'],
    ['first over an expanded chapter', 'Last', UPPER_HALF, 'Last', 0, 'below'],
    ['last over Add page', 'Last/addPage', LOWER_HALF, 'Last', 1, 'above'],
    ['last in a collapsed chapter', 'Collapsed', 0, 'Collapsed', 2, 'inside'],
    ['into an empty chapter', 'Empty', LOWER_HALF, 'Empty', 0, 'below'],
  ])('goes %s', (_name, rowKey, fraction, chapterId, index, position) => {
    expect(findTarget('a', rowKey, fraction)).toEqual({
      destination: createPageDestination(chapterId, index),
      rowKey,
      position,
    });
  });

  it.each([
    ['a', LOWER_HALF],
    ['b', UPPER_HALF],
    ['b', LOWER_HALF],
    ['c', UPPER_HALF],
  ])('has no target in its own gap, over %s at %d', (hoveredKey, fraction) => {
    expect(findTarget('b', hoveredKey, fraction)).toBeNull();
  });
});

describe('moving by one step', () => {
  it.each([
    ['Collapsed', -1, {index: 0}],
    ['Collapsed', 1, {index: 2}],
    ['b', -1, createPageDestination('One', 0)],
    ['b', 1, createPageDestination('One', 2)],
  ])('moves %s by %i among its siblings', (key, step, expectedDestination) => {
    expect(getStepDestination(SECTIONS, getRow(key), step)).toEqual(
      expectedDestination,
    );
  });

  it.each([
    ['c', 1, createPageDestination('Collapsed', 0)],
    ['f', -1, createPageDestination('Empty', 0)],
  ])(
    'moves %s by %i into the adjacent chapter',
    (key, step, expectedDestination) => {
      expect(getStepDestination(SECTIONS, getRow(key), step)).toEqual(
        expectedDestination,
      );
    },
  );

  it.each([
    ['One', -1],
    ['a', -1],
    ['Last', 1],
    ['f', 1],
  ])('cannot move %s by %i out of the book', (key, step) => {
    expect(getStepDestination(SECTIONS, getRow(key), step)).toBeNull();
  });
});
