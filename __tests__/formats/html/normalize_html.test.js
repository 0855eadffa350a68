import {normalizeHtml} from '../../../src/formats/html/normalize_html';
import {getPlainText} from '../../../src/formats/html/plain_text';
import {listWords} from '../../support/list_words';

describe('canonical HTML', () => {
  it.each([
    ['an empty body', ''],
    ['repeated, leading and trailing spaces', '<p>  one   two </p>'],
    ['tabs and no-break spaces', '<p>\tone\u00a0two</p><p>\u00a0</p>'],
    ['a line of spaces', '<p>  </p><ul><li> <ul><li> </li></ul></li></ul>'],
    ['blank paragraphs', '<p><br /></p><p>one</p><p><br /></p>'],
    ['blank lines in a paragraph', '<p><br />one<br /><br /></p>'],
    ['text that looks like markup', '<p>&lt;b&gt; &amp;amp; "a" \'b\'</p>'],
    [
      'every mark',
      '<p><b><i><u><s><sup><code>x</code></sup></s></u></i></b><sub>y</sub></p>',
    ],
    [
      'an underlined link',
      '<p><a href="mailto:a@b.example?c&amp;d"><u>a</u></a></p>',
    ],
    [
      'an image',
      '<p><img src="media:a1" width="4" height="3" alt="&quot;A&quot;" /></p>',
    ],
    [
      'an image whose alt is an emoji',
      '<p><img src="media:a1" alt="😀" /></p>',
    ],
    [
      'an aligned task',
      '<ul><li data-checked="true" style="text-align:right">a</li><li>b</li></ul>',
    ],
    [
      'left-aligned right-to-left text',
      '<p style="text-align:left">1 שלום</p>',
    ],
    ['an empty parent item', '<ol><li><br /><ul><li>a</li></ul></li></ol>'],
    ['adjacent lists', '<ol><li>a</li></ol><ol><li>b</li></ol>'],
    [
      'blocks in a quote',
      '<blockquote><p>a</p><ul><li>b</li></ul><pre><code>c</code></pre></blockquote>',
    ],
    ['blank lines in a code block', '<pre><code>\n  a\n\n\tb\n\n</code></pre>'],
  ])('keeps %s', (description, html) => {
    expect(normalizeHtml(html)).toBe(html);
  });
});

describe('inline markup', () => {
  it.each([
    [
      '<strong>a</strong><em>b</em><ins>c</ins><strike>d</strike>',
      '<b>a</b><i>b</i><u>c</u><s>d</s>',
    ],
    ['<i><b>a</b></i><b><i>b</i></b><u></u>', '<b><i>ab</i></b>'],
    ['<SPAN STYLE="FONT-WEIGHT: 600 !important">a</SPAN>', '<b>a</b>'],
    ['<span style="font: italic bold 12px Arial">a</span>', '<b><i>a</i></b>'],
    [
      '<font style="text-decoration-line: underline line-through">a</font>',
      '<u><s>a</s></u>',
    ],
    ['<i>a<span style="font-style: normal">b</span></i>', '<i>a</i>b'],
    [
      '<sub>a<span style="vertical-align: super">b</span></sub>',
      '<sub>a</sub><sup>b</sup>',
    ],
    ['<span style="font-family: Consolas">a</span>', '<code>a</code>'],
    ['<span style="font-family: Courier New, monospace">a</span>', 'a'],
    [
      '<a href=" HTTPS://a.example/b c ">a</a>',
      '<a href="https://a.example/b%20c">a</a>',
    ],
    ['<a href="/relative">a</a>', 'a'],
    ['one \n  <b>two</b>\n', 'one <b>two</b>'],
    ['one<br>', 'one'],
    ['a\0b\ud83d\vc', 'ab c'],
    [
      'a<img src="https://a.example/b.png" alt="Map">b',
      'a <a href="https://a.example/b.png">Map</a> b',
    ],
    ['a<img src="https://a.example/b.gif" width="1" height="1">', 'a'],
    ['a<img src="file:///b.png">b', 'a b'],
  ])('converts %j', (html, expectedContent) => {
    expect(normalizeHtml(html)).toBe(`<p>${expectedContent}</p>`);
  });
});

describe('block markup', () => {
  it.each([
    ['a<div>b</div>c<hr>d', '<p>a</p><p>b</p><p>c</p><p><br /></p><p>d</p>'],
    [' <div> <p>a</p> <p></p> </div> ', '<p>a</p>'],
    ['<h1>a</h1>', '<p><b>a</b></p>'],
    [
      '<center>a<p align="LEFT">b</p></center>',
      '<p style="text-align:center">a</p><p>b</p>',
    ],
    ['<b><p>a</p><p>b</p></b>', '<p><b>a</b></p><p><b>b</b></p>'],
    [
      '<blockquote>a<blockquote>b</blockquote></blockquote>',
      '<blockquote><p>a</p><p>b</p></blockquote>',
    ],
    [
      '<pre>\na<br><b>b</b></pre><pre>c</pre>',
      '<pre><code>a\nb\nc</code></pre>',
    ],
    [
      '<pre>a<img src="media:1"></pre>',
      '<pre><code>a</code></pre><p><img src="media:1" /></p>',
    ],
    [
      '<table><tr><th>a<td><td><p>b</p><tr><td>c</table>',
      '<p><b>a</b>\t\tb</p><p>c</p>',
    ],
    [
      '<table align="center"><tr><td><p>a</p><p>b</p><td>c</table>',
      '<p>a</p><p>b</p><p>c</p>',
    ],
  ])('converts %j', (html, expectedHtml) => {
    expect(normalizeHtml(html)).toBe(expectedHtml);
  });
});

describe('lists', () => {
  it.each([
    [
      '<p><ul><li>a</li><ul><li>b</li></ul></ul></p>',
      '<ul><li>a<ul><li>b</li></ul></li></ul>',
    ],
    ['<ul><ul><li>a</li></ul></ul>', '<ul><li>a</li></ul>'],
    ['<li>a</li><li>b</li>', '<ul><li>a</li><li>b</li></ul>'],
    [
      '<ul><li><p>a</p><pre>b</pre></li></ul>',
      '<ul><li>a<br /><code>b</code></li></ul>',
    ],
    [
      '<ol><li>a<ul><li>b</li></ul>c</li><li>d</li></ol>',
      '<ol><li>a<ul><li>b<br />c</li></ul></li><li>d</li></ol>',
    ],
    [
      '<ul><li>a</li><li style="list-style: none"><ul><li>b</li></ul></li></ul>',
      '<ul><li>a<ul><li>b</li></ul></li></ul>',
    ],
    [
      '<ol class="x-todo"><li><input type="checkbox" checked> a</li></ol>',
      '<ul><li data-checked="true">a</li></ul>',
    ],
    ['<ul><li>a <input type="checkbox">b</li></ul>', '<ul><li>a b</li></ul>'],
  ])('converts %j', (html, expectedHtml) => {
    expect(normalizeHtml(html)).toBe(expectedHtml);
  });
});

describe('unsafe markup', () => {
  it.each([
    '<script>run()</script>a',
    '<p onclick="run()" style="background: url(https://a.example)">a</p>',
    '<a href="javascript:run()">a</a>',
    '<a href="java&#9;script&colon;run()">a</a>',
    '<a href="//a.example">a</a>',
    '<img src="x" onerror="run()">a',
    '<img src="data:image/svg+xml,<svg onload=run()>">a',
    '<iframe src="https://a.example"></iframe><link href="https://a.example">a',
    '<svg><script>run()</script><style>b{}</style></svg>a',
    '<!-- <p>comment</p> -->a<p',
  ])('leaves only the text of %j', html => {
    expect(normalizeHtml(html)).toBe('<p>a</p>');
  });

  it.each(['<b>', '<div>', '<blockquote>', '<ul><li>', '<table><tr><td>'])(
    'keeps every word of %s nested 10,000 deep',
    startTags => {
      const html = normalizeHtml(`${startTags}word `.repeat(10000));

      expect(listWords(getPlainText(html))).toHaveLength(10000);
    },
  );

  it.each([
    [
      'a long URL around many paragraphs',
      count => `<a href="https://${'a'.repeat(count)}">${'<p>a'.repeat(count)}`,
    ],
    [
      'many empty cells before many nested tables',
      count =>
        `<table><tr>${'<td>'.repeat(count)}` +
        '<td>a<td>b<table><tr><td>c</table>'.repeat(count),
    ],
  ])('gives output of linear size for %s', (description, createHtml) => {
    const getOutputLength = count => normalizeHtml(createHtml(count)).length;

    expect(getOutputLength(1000) / getOutputLength(500)).toBeCloseTo(2, 0);
  });

  it('flattens lists to 9 levels', () => {
    const html = normalizeHtml('<ul><li>a'.repeat(20));

    expect(html.match(/<ul>/g)).toHaveLength(9);
  });
});
