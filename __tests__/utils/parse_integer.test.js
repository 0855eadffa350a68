import {InvalidIntegerError, parseInteger} from '../../src/utils/parse_integer';

const RANGE = {minValue: 1, maxValue: 100000};

it.each([
  '80000',
  ' 80000 ',
  '80,000',
  '80.000',
  '80\u202f000',
  '80’000',
  '٨٠٬٠٠٠',
  '۸۰۰۰۰',
  '８００００',
])('parses %j as 80000', text => {
  expect(parseInteger(text, RANGE)).toBe(80000);
});

it.each([1, 100000])('accepts the limit %i', value => {
  expect(parseInteger(String(value), RANGE)).toBe(value);
});

it.each(['0', '100001', '-5'])('rejects %j, which is out of range', text => {
  expect(() => parseInteger(text, RANGE)).toThrow(InvalidIntegerError);
});

it.each(['', 'ten', '1.5', '1.5000', '1e3', '0x10', '80k'])(
  'rejects %j, which is not an integer',
  text => {
    expect(() => parseInteger(text, RANGE)).toThrow(InvalidIntegerError);
  },
);
