import {
  insertHtml,
  pressKey,
  SELECT_ALL,
  typeText,
  UNDO,
} from '../support/steps';

const EVERY_BLOCK_HTML =
  '<p style="text-align:center"><b>a</b></p><ul><li data-checked="true">b<ol><li>c</li></ol></li></ul><blockquote><p><a href="https://a.example/">d</a></p></blockquote><pre><code>e\n f</code></pre>';

export const PASTE_SCENARIOS = [
  {
    name: 'one pasted paragraph joins the text around the caret',
    html: '<p>ad</p>',
    steps: [
      pressKey('ArrowLeft'),
      insertHtml('<p style="text-align:right"><i>b</i></p>'),
      typeText('c'),
    ],
    expectedHtml: '<p>a<i>bc</i>d</p>',
  },
  {
    name: 'the first and last pasted paragraphs join the text around the caret',
    html: '<p>ae</p>',
    steps: [pressKey('ArrowLeft'), insertHtml('<p>b</p><p>c</p><p>d</p>')],
    expectedHtml: '<p>ab</p><p>c</p><p>de</p>',
  },
  {
    name: 'a pasted list splits the paragraph',
    html: '<p>ad</p>',
    steps: [pressKey('ArrowLeft'), insertHtml('<ol><li>b</li><li>c</li></ol>')],
    expectedHtml: '<p>a</p><ol><li>b</li><li>c</li></ol><p>d</p>',
  },
  {
    name: 'paragraphs pasted in a list become items',
    html: '<ul><li><br /></li></ul>',
    steps: [insertHtml('<p>a</p><p>b</p>')],
    expectedHtml: '<ul><li>a</li><li>b</li></ul>',
  },
  {
    name: 'anything pasted in code becomes its lines',
    html: '<pre><code>a</code></pre>',
    steps: [insertHtml('<p><b>b</b></p><ul><li>c</li></ul>')],
    expectedHtml: '<pre><code>ab\nc</code></pre>',
  },
  {
    name: 'an empty paste keeps the selected text',
    html: '<p>one</p>',
    steps: [SELECT_ALL, insertHtml('')],
    expectedHtml: '<p>one</p>',
  },
  {
    name: 'a paste is one undo step',
    steps: [typeText('a'), insertHtml(EVERY_BLOCK_HTML), UNDO],
    expectedHtml: '<p>a</p>',
  },
  {
    name: 'cutting and pasting the body keeps every format',
    html: EVERY_BLOCK_HTML,
    steps: [
      SELECT_ALL,
      pressKey('Control+x'),
      typeText('top\n'),
      pressKey('Control+v'),
    ],
    expectedHtml: `<p>top</p>${EVERY_BLOCK_HTML}`,
  },
  {
    name: 'a word copied from an item is pasted without its list',
    html: '<ul><li>one</li></ul>',
    steps: [
      pressKey('Shift+Home'),
      pressKey('Control+c'),
      pressKey('End'),
      typeText('\n\n'),
      pressKey('Control+v'),
    ],
    expectedHtml: '<ul><li>one</li></ul><p>one</p>',
  },
];
