import {
  GO_TO_START,
  insertHtml,
  pressKey,
  REDO,
  SELECT_ALL,
  toggleAlignment,
  toggleFormat,
  typeText,
  UNDO,
} from '../support/steps';

const QUOTE = toggleFormat('blockquote');
const CODE = toggleFormat('codeBlock');

export const BLOCK_SCENARIOS = [
  ...['center', 'right', 'justify'].map(alignment => ({
    name: `${alignment} aligns paragraphs and items`,
    html: '<p>one</p><ul><li>two</li></ul>',
    steps: [SELECT_ALL, toggleAlignment(alignment)],
    expectedHtml: `<p style="text-align:${alignment}">one</p><ul><li style="text-align:${alignment}">two</li></ul>`,
    expectedSelectedText: 'onetwo',
  })),
  {
    name: 'left removes the alignment',
    html: '<p style="text-align:right">one</p>',
    steps: [toggleAlignment('left')],
    expectedHtml: '<p>one</p>',
  },
  {
    name: 'left is stored only on a right-to-left paragraph',
    html: '<p>مرحبا</p><p>one</p>',
    steps: [SELECT_ALL, toggleAlignment('left')],
    expectedHtml: '<p style="text-align:left">مرحبا</p><p>one</p>',
  },
  {
    name: 'right removes the alignment of a right-to-left paragraph',
    html: '<p style="text-align:left">مرحبا</p>',
    steps: [toggleAlignment('right')],
    expectedHtml: '<p>مرحبا</p>',
  },
  {
    name: 'left continues in the next right-to-left paragraph',
    html: '<p style="text-align:left">مرحبا</p>',
    steps: [pressKey('Enter'), insertHtml('<p>بك</p>')],
    expectedHtml:
      '<p style="text-align:left">مرحبا</p><p style="text-align:left">بك</p>',
  },
  {
    name: 'the active alignment turns off',
    html: '<p style="text-align:center">one</p>',
    steps: [toggleAlignment('center')],
    expectedHtml: '<p>one</p>',
  },
  {
    name: 'Enter continues a quote, and leaves it from an empty last line',
    steps: [QUOTE, typeText('one\ntwo\n\nafter')],
    expectedHtml: '<blockquote><p>one</p><p>two</p></blockquote><p>after</p>',
  },
  {
    name: 'Enter on an empty line inside a quote stays in the quote',
    html: '<blockquote><p><br /></p><p>two</p></blockquote>',
    steps: [GO_TO_START, typeText('\none')],
    expectedHtml: '<blockquote><p><br /></p><p>one</p><p>two</p></blockquote>',
  },
  {
    name: 'a quote takes in paragraphs and lists',
    html: '<p>one</p><ol><li>two</li></ol>',
    steps: [SELECT_ALL, QUOTE],
    expectedHtml: '<blockquote><p>one</p><ol><li>two</li></ol></blockquote>',
    expectedFormats: ['blockquote'],
    expectedSelectedText: 'onetwo',
  },
  {
    name: 'a quote turns off',
    html: '<blockquote><p>one</p><p>two</p></blockquote>',
    steps: [SELECT_ALL, QUOTE],
    expectedHtml: '<p>one</p><p>two</p>',
  },
  {
    name: 'Backspace at the start of a quote takes its first line out',
    html: '<p>one</p><blockquote><p>two</p></blockquote>',
    steps: [pressKey('Home'), pressKey('Backspace')],
    expectedHtml: '<p>one</p><p>two</p>',
  },
  {
    name: 'Enter in code adds a newline',
    steps: [CODE, typeText('a\n  b')],
    expectedHtml: '<pre><code>a\n  b</code></pre>',
    expectedFormats: ['codeBlock'],
  },
  {
    name: 'Enter on an empty last line leaves code',
    html: '<pre><code>a\n\nb</code></pre><p>keep</p>',
    steps: [pressKey('ArrowUp'), pressKey('End'), typeText('\n\nafter')],
    expectedHtml: '<pre><code>a\n\nb</code></pre><p>after</p><p>keep</p>',
  },
  {
    name: 'code turns on across paragraphs',
    html: '<p><b>one</b></p><p>two</p>',
    steps: [SELECT_ALL, CODE],
    expectedHtml: '<pre><code>one\ntwo</code></pre>',
    expectedSelectedText: 'onetwo',
  },
  {
    name: 'a line break becomes a line of code that Enter can leave',
    html: '<p>one<br /><br /></p>',
    steps: [CODE, typeText('\ntwo')],
    expectedHtml: '<pre><code>one</code></pre><p>two</p>',
  },
  {
    name: 'code turns off',
    html: '<pre><code>one\ntwo</code></pre>',
    steps: [SELECT_ALL, CODE],
    expectedHtml: '<p>one</p><p>two</p>',
  },
  {
    name: 'code, undo and redo keep one copy of the text',
    steps: [typeText('one'), CODE, UNDO, REDO, typeText('!')],
    expectedHtml: '<pre><code>one!</code></pre>',
  },
  {
    name: 'code takes no inline format',
    steps: [CODE, toggleFormat('bold'), typeText('one')],
    expectedHtml: '<pre><code>one</code></pre>',
    expectedFormats: ['codeBlock'],
  },
];
