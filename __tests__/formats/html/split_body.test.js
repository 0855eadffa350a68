import fc from 'fast-check';
import {normalizeHtml} from '../../../src/formats/html/normalize_html';
import {getPlainText} from '../../../src/formats/html/plain_text';
import {splitBody} from '../../../src/formats/html/split_body';
import {getUtf8ByteLength} from '../../../src/utils/bytes';
import {BodyTooLargeError} from '../../../src/utils/errors';
import {editorBlockArbitrary} from '../../support/html_arbitraries';

it.each([
  ['no body within the limit', '<p>a</p><p>b</p>', 16, ['<p>a</p><p>b</p>']],
  [
    'by UTF-8 bytes, between paragraphs',
    '<p>中</p><p>文</p>',
    16,
    ['<p>中</p>', '<p>文</p>'],
  ],
  [
    'a list between items',
    '<ol><li>a</li><li>b</li></ol>',
    20,
    ['<ol><li>a</li></ol>', '<ol><li>b</li></ol>'],
  ],
  [
    'a paragraph at a space',
    '<p><b>three seven</b></p>',
    20,
    ['<p><b>three </b></p>', '<p><b>seven</b></p>'],
  ],
  [
    'a code block at a line break',
    '<pre><code>a b\nc d</code></pre>',
    30,
    ['<pre><code>a b</code></pre>', '<pre><code>c d</code></pre>'],
  ],
  [
    'a word between code points',
    '<p>😀😀😀</p>',
    15,
    ['<p>😀😀</p>', '<p>😀</p>'],
  ],
])('cuts %s', (description, html, maxBytes, expectedParts) => {
  expect(splitBody(html, maxBytes)).toEqual(expectedParts);
});

it('rejects a link whose URL alone exceeds the limit', () => {
  const html = '<p><a href="https://a.example">link</a></p>';

  expect(() => splitBody(html, 20)).toThrow(BodyTooLargeError);
});

it('keeps every character in canonical parts within the limit', () => {
  const maxBytes = 120;
  const getCharacters = html => getPlainText(html).replace(/\s/g, '');
  const property = fc.property(editorBlockArbitrary, block => {
    const html = normalizeHtml(block);

    const parts = splitBody(html, maxBytes);

    expect(parts.map(getCharacters).join('')).toBe(getCharacters(html));
    expect(parts.map(normalizeHtml)).toEqual(parts);
    expect(Math.max(...parts.map(getUtf8ByteLength))).toBeLessThanOrEqual(
      maxBytes,
    );
  });
  fc.assert(property);
});
