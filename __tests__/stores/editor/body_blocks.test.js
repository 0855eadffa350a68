import fc from 'fast-check';
import * as normalizeModule from '../../../src/formats/html/normalize_html';
import {summarizeBody} from '../../../src/formats/html/summarize_body';
import {
  listSources,
  parseBlocks,
  rebaseBlocks,
  serializeBlocks,
  spliceBlocks,
  summarizeBlocks,
} from '../../../src/stores/editor/body_blocks';

const sourcesArbitrary = fc.array(
  fc.constantFrom(
    '<p>a</p>',
    '<p><br></p>',
    '<p dir="auto">two <strong>words</strong>&nbsp;</p>',
    '<p>你好 &amp; 😀<br>line</p>',
    '<ul><li data-checked="true">one<ol><li>two</li></ol></li></ul>',
    '<pre><code>x\ny</code></pre>',
    '<p><img src="media:photo" width="9" height="9"></p>',
  ),
  {minLength: 2, maxLength: 70, size: 'max'},
);

const createBlocks = sources =>
  spliceBlocks([], {index: 0, deleteCount: 0, blocks: sources});

afterEach(() => jest.restoreAllMocks());

it('serializes blocks as normalizeHtml does the whole body', () => {
  fc.assert(
    fc.property(sourcesArbitrary, sources => {
      expect(serializeBlocks(createBlocks(sources))).toBe(
        normalizeModule.normalizeHtml(sources.join('')),
      );
    }),
    {numRuns: 25},
  );
});

it('summarizes blocks as summarizeBody does the whole body', () => {
  fc.assert(
    fc.property(sourcesArbitrary, sources => {
      const blocks = createBlocks(sources);
      expect(summarizeBlocks(blocks)).toEqual(
        summarizeBody(serializeBlocks(blocks)),
      );
    }),
    {numRuns: 25},
  );
});

it('fills the preview from one-letter paragraphs', () => {
  const blocks = createBlocks(Array(80).fill('<p>a</p>'));

  expect(summarizeBlocks(blocks)).toEqual(
    summarizeBody(serializeBlocks(blocks)),
  );
});

it('normalizes only the edited block', async () => {
  const blocks = await parseBlocks('<p>one</p><p>two</p><p>three</p>');
  const normalizeSpy = jest.spyOn(normalizeModule, 'normalizeHtml');

  serializeBlocks(
    spliceBlocks(blocks, {index: 1, deleteCount: 1, blocks: ['<p>2</p>']}),
  );

  expect(normalizeSpy.mock.calls).toEqual([['<p>2</p>']]);
});

it('carries over the ends that a splice omits', async () => {
  const blocks = await parseBlocks('<p>one</p><p>two</p>');
  const splice = {
    index: 1,
    deleteCount: 1,
    blocks: ['o'],
    prefixLength: 4,
    suffixLength: 5,
  };

  expect(listSources(spliceBlocks(blocks, splice))).toEqual([
    '<p>one</p>',
    '<p>too</p>',
  ]);
});

it('serializes one empty paragraph as an empty body', () => {
  expect(serializeBlocks(createBlocks(['<p><br></p>']))).toBe('');
});

it('keeps the words of a stored body that is not made of blocks', async () => {
  const blocks = await parseBlocks('bare<p>text</p><h1>heading</h1>');

  expect(listSources(blocks)).toEqual([
    '<p>bare</p>',
    '<p>text</p>',
    '<p><b>heading</b></p>',
  ]);
});

it('removes scripts, handlers and javascript: URLs from a stored body', async () => {
  const blocks = await parseBlocks(
    '<p onclick="run()">a<script>run()</script> <a href="javascript:run()">b</a></p>',
  );

  expect(listSources(blocks)).toEqual(['<p>a b</p>']);
});

it('rebases edited blocks on their canonical form', () => {
  const blocks = createBlocks(['<div>a<div><em>b</em></div></div>', '<p></p>']);

  expect(listSources(rebaseBlocks(blocks))).toEqual([
    '<p>a</p>',
    '<p><i>b</i></p>',
  ]);
});
