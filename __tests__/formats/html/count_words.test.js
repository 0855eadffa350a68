import {
  countCharacters,
  countWords,
} from '../../../src/formats/html/count_words';

it.each([
  ['', 0],
  ['你好世界 hello', 5],
  ['don’t stop—now', 3],
  ['one\ntwo', 2],
  ['well-known--or not…yet', 4],
  ['3.14 and 1,000', 3],
  ['* * * — 😀', 0],
  ['これはiPhoneです。', 6],
  ['안녕 세상', 2],
  ['नमस्ते दुनिया', 2],
  ['مرحبا بالعالم', 2],
])('counts the words of %j as %i', (text, expectedCount) => {
  expect(countWords(text)).toBe(expectedCount);
});

it('counts code points and spaces, but not line breaks, as characters', () => {
  expect(countCharacters('a 😀\nb')).toBe(4);
});
