import {parseBlock} from '../../../src/formats/export/parse_block';

const createTextRun = text => ({type: 'text', text});

it('decodes entities in text', () => {
  expect(parseBlock('<p>&lt;b&gt; &amp;amp;</p>').runs).toEqual([
    createTextRun('<b> &amp;'),
  ]);
});

it('nests marks inside a link', () => {
  const html = '<p><a href="https://example.com/?a&amp;b"><b>x</b></a>y</p>';

  expect(parseBlock(html).runs).toEqual([
    {
      type: 'link',
      url: 'https://example.com/?a&b',
      runs: [{type: 'mark', tagName: 'b', runs: [createTextRun('x')]}],
    },
    createTextRun('y'),
  ]);
});

it('counts a final br as the end of an empty line, not as a break', () => {
  expect(parseBlock('<p>a<br /><br /></p>')).toMatchObject({
    hasEmptyLastLine: true,
    runs: [createTextRun('a'), {type: 'break'}],
  });
});

it('passes the id, size and description of an image to resolveImage', () => {
  const html = '<p><img src="media:m1" width="40" alt="&quot;a&quot;" /></p>';

  expect(parseBlock(html, {resolveImage: reference => reference}).runs).toEqual(
    [{mediaId: 'm1', width: 40, height: null, alt: '"a"'}],
  );
});

it('reads the state and alignment of each list item', () => {
  const {items} = parseBlock(
    '<ul><li data-checked="true" style="text-align:right">a</li><li data-checked="false">b</li><li>c</li></ul>',
  );

  expect(items).toMatchObject([
    {isChecked: true, paragraph: {alignment: 'right'}},
    {isChecked: false, paragraph: {alignment: null}},
    {isChecked: null},
  ]);
});

it('separates the text of an item from its nested lists', () => {
  const {items} = parseBlock('<ul><li>a<ol><li>b</li></ol></li></ul>');

  expect(items[0]).toMatchObject({
    paragraph: {runs: [createTextRun('a')]},
    lists: [
      {isOrdered: true, items: [{paragraph: {runs: [createTextRun('b')]}}]},
    ],
  });
});

it('keeps the white space of a code block inside a quote', () => {
  const html =
    '<blockquote><pre><code>a\n\t&lt;b\n\n</code></pre></blockquote>';

  expect(parseBlock(html).blocks).toMatchObject([
    {type: 'code', text: 'a\n\t<b\n'},
  ]);
});

it('takes the direction from the text, not from tag names', () => {
  expect(parseBlock('<p><b>שלום</b> abc</p>').isRightToLeft).toBe(true);
});
