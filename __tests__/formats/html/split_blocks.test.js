import {splitBlocks} from '../../../src/formats/html/split_blocks';

it('returns each top-level block whole', () => {
  const blocks = [
    '<p style="text-align:right">a<br />b</p>',
    '<ul><li>c<ul><li>d</li></ul></li></ul>',
    '<blockquote><p>e</p><p>f</p></blockquote>',
    '<pre><code>&lt;/pre&gt;</code></pre>',
  ];

  expect(splitBlocks(blocks.join(''))).toEqual(blocks);
});

it('returns no block for an empty body', () => {
  expect(splitBlocks('')).toEqual([]);
});
