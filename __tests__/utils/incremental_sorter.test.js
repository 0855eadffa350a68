import fc from 'fast-check';
import {createIncrementalSorter} from '../../src/utils/incremental_sorter';

const compareRanks = (first, second) => first.rank - second.rank;
const createRecords = length => Array.from({length}, (_, rank) => ({rank}));

it('agrees with a full sort on any sequence of inputs', () => {
  const inputs = fc.array(fc.shuffledSubarray(createRecords(20)));

  fc.assert(
    fc.property(inputs, recordLists => {
      const sortRecords = createIncrementalSorter(compareRanks);
      for (const records of recordLists) {
        expect(sortRecords(records)).toEqual([...records].sort(compareRanks));
      }
    }),
  );
});

it('places one new record among 1,024 with at most 11 comparisons', () => {
  const compare = jest.fn(compareRanks);
  const sortRecords = createIncrementalSorter(compare);
  const records = sortRecords(createRecords(1024));
  compare.mockClear();

  sortRecords([...records, {rank: 500.5}]);

  expect(compare.mock.calls.length).toBeLessThanOrEqual(11);
});
