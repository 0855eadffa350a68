import {
  GO_TO_START,
  pressKey,
  REDO,
  SELECT_ALL,
  typeText,
  UNDO,
} from '../support/steps';

export const TYPING_SCENARIOS = [
  {
    name: 'Enter starts a paragraph and keeps a blank one',
    steps: [typeText('one\n\ntwo')],
    expectedHtml: '<p>one</p><p><br /></p><p>two</p>',
  },
  {
    name: 'Shift+Enter breaks the line',
    steps: [typeText('one'), pressKey('Shift+Enter', 2), typeText('two')],
    expectedHtml: '<p>one<br /><br />two</p>',
  },
  {
    name: 'repeated and outer spaces stay plain spaces',
    steps: [typeText(' one  two ')],
    expectedHtml: '<p> one  two </p>',
  },
  {
    name: 'typed markup stays text',
    steps: [typeText('<b>&amp;')],
    expectedHtml: '<p>&lt;b&gt;&amp;amp;</p>',
  },
  {
    name: 'typing continues after Backspace empties the body',
    steps: [typeText('ab'), pressKey('Backspace', 3), typeText('cd\nef')],
    expectedHtml: '<p>cd</p><p>ef</p>',
  },
  {
    name: 'typing replaces the whole selected body',
    html: '<ul><li>one</li></ul><blockquote><p>two</p></blockquote>',
    steps: [SELECT_ALL, typeText('new')],
    expectedHtml: '<p>new</p>',
  },
  {
    name: 'Backspace joins paragraphs and keeps their marks',
    html: '<p>one</p><p><i>two</i></p>',
    steps: [pressKey('Home'), pressKey('Backspace'), typeText('-')],
    expectedHtml: '<p>one-<i>two</i></p>',
  },
  {
    name: 'Delete joins the next paragraph',
    html: '<p>one</p><ul><li>two</li></ul>',
    steps: [GO_TO_START, pressKey('End'), pressKey('Delete')],
    expectedHtml: '<p>onetwo</p>',
  },
  {
    name: 'deleting across paragraphs keeps the text on both sides',
    html: '<p>one</p><p>two</p>',
    steps: [
      pressKey('ArrowLeft'),
      pressKey('Shift+ArrowLeft', 5),
      pressKey('Backspace'),
    ],
    expectedHtml: '<p>oo</p>',
  },
  {
    name: 'an edit keeps adjacent lists, quotes and code blocks apart',
    html: '<ol><li>a</li></ol><ol><li>b</li></ol><blockquote><p>c</p></blockquote><blockquote><p>d</p></blockquote><pre><code>e</code></pre><pre><code>f</code></pre>',
    steps: [typeText('\ng')],
    expectedHtml:
      '<ol><li>a</li></ol><ol><li>b</li></ol><blockquote><p>c</p></blockquote><blockquote><p>d</p></blockquote><pre><code>e</code></pre><pre><code>f\ng</code></pre>',
  },
  {
    name: 'uninterrupted typing is one undo step',
    steps: [typeText('one\ntwo'), UNDO],
    expectedHtml: '<p>one</p><p><br /></p>',
  },
  {
    name: 'deleting is a separate undo step from typing',
    steps: [typeText('one'), pressKey('Backspace', 2), UNDO],
    expectedHtml: '<p>one</p>',
  },
  {
    name: 'undo restores the selection',
    html: '<p>one two</p>',
    steps: [
      pressKey('Shift+ArrowLeft', 3),
      pressKey('Backspace'),
      UNDO,
      typeText('2'),
    ],
    expectedHtml: '<p>one 2</p>',
  },
  {
    name: 'an edit after undo discards redo',
    html: '<p>a</p>',
    steps: [typeText('b'), UNDO, typeText('c'), REDO],
    expectedHtml: '<p>ac</p>',
  },
  {
    name: 'keyboard shortcuts undo and redo',
    steps: [
      typeText('one\ntwo'),
      pressKey('Control+z', 3),
      pressKey('Control+Shift+z'),
    ],
    expectedHtml: '<p>one</p>',
  },
];
