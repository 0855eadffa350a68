import {getRemovedTextLength} from '../../../src/formats/html/removed_text_length';

it.each([
  ['an insertion', '<p>one three</p>', '<p>one two three</p>', 0],
  ['formatting', '<p>one two</p>', '<ul><li>one <b>two</b></li></ul>', 0],
  ['moved blocks', '<p>one</p><p>two</p>', '<p>two</p><p>one</p>', 0],
  ['a deleted word', '<p>one two three</p>', '<p>one three</p>', 4],
  ['a deleted block', '<p>one</p><p>three</p>', '<p>one</p>', 5],
  ['a replacement of equal length', '<p>a one b</p>', '<p>a two b</p>', 3],
  ['a deletion in repeated text', '<p>aaaa</p>', '<p>aa</p>', 2],
  ['an emptied body', '<p>one</p>', '', 3],
])('measures %s', (description, previousHtml, nextHtml, expectedLength) => {
  expect(getRemovedTextLength(previousHtml, nextHtml)).toBe(expectedLength);
});
