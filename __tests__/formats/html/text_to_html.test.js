import {normalizeHtml} from '../../../src/formats/html/normalize_html';
import {convertTextToHtml} from '../../../src/formats/html/text_to_html';

it.each([
  ['', ''],
  ['a\r\nb\rc\n\nd', '<p>a</p><p>b</p><p>c</p><p><br /></p><p>d</p>'],
  ['\ta  b', '<p>\ta  b</p>'],
  ['<b>&amp;', '<p>&lt;b&gt;&amp;amp;</p>'],
])('converts %j', (text, expectedHtml) => {
  expect(normalizeHtml(convertTextToHtml(text))).toBe(expectedHtml);
});
