import {encodeLinkUrl} from '../../../src/formats/export/encode_link_url';

it.each([
  ['https://example.com/a%20b?c=d&e#f', 'https://example.com/a%20b?c=d&e#f'],
  ['https://example.com/100%', 'https://example.com/100%25'],
  ['https://example.com/{a|b}', 'https://example.com/%7Ba%7Cb%7D'],
  ['https://[2001:db8::1]/?a[]=1', 'https://[2001:db8::1]/?a%5B%5D=1'],
  ['https://example.com/#a#b', 'https://example.com/#a%23b'],
])('encodes %s as %s', (url, expected) => {
  expect(encodeLinkUrl(url)).toBe(expected);
});
