import fc from 'fast-check';
import {
  isRightToLeftText,
  splitByDirection,
} from '../../../src/formats/export/text_direction';

it.each([
  ['שלום abc!', true],
  ['12. «مرحبا»', true],
  ['abc שלום', false],
  ['123', false],
])('finds the direction of %s', (text, expected) => {
  expect(isRightToLeftText(text)).toBe(expected);
});

it('gives final punctuation the direction of a right-to-left paragraph', () => {
  expect(splitByDirection('שלום abc 12!', true)).toEqual([
    {text: 'שלום ', isRightToLeft: true},
    {text: 'abc 12', isRightToLeft: false},
    {text: '!', isRightToLeft: true},
  ]);
});

it('keeps a right-to-left phrase whole in a left-to-right paragraph', () => {
  expect(splitByDirection('a שלום, עולם! b', false)).toEqual([
    {text: 'a ', isRightToLeft: false},
    {text: 'שלום, עולם', isRightToLeft: true},
    {text: '! b', isRightToLeft: false},
  ]);
});

it('loses no character', () => {
  const unit = fc.constantFrom('a', 'ש', 'م', '界', '😀', '1', ' ', '!');
  fc.assert(
    fc.property(fc.string({unit}), fc.boolean(), (text, isRightToLeft) => {
      const segments = splitByDirection(text, isRightToLeft);

      expect(segments.map(segment => segment.text).join('')).toBe(text);
    }),
  );
});
