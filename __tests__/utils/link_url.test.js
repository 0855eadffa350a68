import {parseLinkUrl} from '../../src/utils/link_url';

it.each([
  ['http://example.com', 'http://example.com'],
  ['  HTTPS://Example.com/Path ', 'https://Example.com/Path'],
  ['MailTo:a@example.com', 'mailto:a@example.com'],
])('accepts %j as %j', (text, expectedUrl) => {
  expect(parseLinkUrl(text)).toBe(expectedUrl);
});

it.each([
  '',
  'example.com',
  'https://',
  'mailto:',
  'https://a b',
  'file:///notes.txt',
  // eslint-disable-next-line no-script-url
  'javascript:alert(1)//https://example.com',
])('rejects %j', text => {
  expect(parseLinkUrl(text)).toBeNull();
});
