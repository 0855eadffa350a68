import {getPlainText} from '../../../src/formats/html/plain_text';

it.each([
  ['', ''],
  ['<p><b>hel</b>lo</p><p>two</p>', 'hello\ntwo'],
  ['<p><br /></p><p>a<br />b<br /><br /></p>', '\na\nb\n'],
  ['<ul><li>a<ol><li>b</li></ol></li><li>c</li></ul>', 'a\nb\nc'],
  ['<blockquote><p>a</p></blockquote><pre><code>b\nc</code></pre>', 'a\nb\nc'],
  ['<p>&lt;b&gt; &amp;lt;</p>', '<b> &lt;'],
  [
    '<p><a href="https://a.example">a</a><img src="media:1" alt="b &gt; c" /></p>',
    'a',
  ],
])('returns the text of %j', (html, expectedText) => {
  expect(getPlainText(html)).toBe(expectedText);
});
