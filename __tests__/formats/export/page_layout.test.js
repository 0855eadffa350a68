import {
  fitImageToPage,
  getPageLayout,
} from '../../../src/formats/export/page_layout';

it.each([
  ['US', 'letter'],
  ['MX', 'letter'],
  ['DE', 'a4'],
  [undefined, 'a4'],
])('chooses the paper of region %s', (regionCode, expected) => {
  expect(getPageLayout(regionCode).paperName).toBe(expected);
});

it.each([
  ['keeps a small image', {width: 200, height: 100}, {width: 200, height: 100}],
  [
    'scales a wide image',
    {width: 1248, height: 600},
    {width: 624, height: 300},
  ],
  ['scales a tall image', {width: 100, height: 1296}, {width: 50, height: 648}],
])('%s on Letter paper', (name, size, expected) => {
  expect(fitImageToPage(size, getPageLayout('US'))).toEqual(expected);
});
