import {EditorCommand} from '../../../src/editor/protocol';
import {
  BLUR,
  findText,
  FOCUS,
  replaceAllMatches,
  replaceMatch,
  sendCommand,
  typeText,
  UNDO,
} from '../support/steps';

export const REPLACE_SCENARIOS = [
  {
    name: 'a match spans formatting boundaries',
    html: '<p>say <b>hel</b>lo!</p>',
    steps: [findText('hello'), replaceMatch('bye')],
    expectedHtml: '<p>say <b>bye</b>!</p>',
  },
  {
    name: 'replace changes only the current match',
    html: '<p>cat cat cat</p>',
    steps: [
      BLUR,
      findText('cat'),
      sendCommand(EditorCommand.FIND_NEXT),
      replaceMatch('dog'),
    ],
    expectedHtml: '<p>cat dog cat</p>',
  },
  {
    name: 'replace moves past a replacement that contains the query',
    html: '<p>cat cat</p>',
    steps: [BLUR, findText('cat'), replaceMatch('cats'), replaceMatch('cats')],
    expectedHtml: '<p>cats cats</p>',
  },
  {
    name: 'replace all ignores case and accents in every kind of block',
    html: '<p>Natásha, natasha</p><ul><li><i>NATASHA</i></li></ul><pre><code>natasha()</code></pre>',
    steps: [findText('natasha'), replaceAllMatches('Sonya')],
    expectedHtml:
      '<p>Sonya, Sonya</p><ul><li><i>Sonya</i></li></ul><pre><code>Sonya()</code></pre>',
  },
  {
    name: 'the query and the replacement are literal text',
    html: '<p>a .*( b</p>',
    steps: [findText('.*('), replaceAllMatches('<b>$&')],
    expectedHtml: '<p>a &lt;b&gt;$&amp; b</p>',
  },
  {
    name: 'replace all is one undo step',
    html: '<p>cat</p><p>cat</p>',
    steps: [typeText('!'), findText('cat'), replaceAllMatches(''), UNDO],
    expectedHtml: '<p>cat</p><p>cat!</p>',
  },
  {
    name: 'typing resumes at the match after a search',
    html: '<p>one two three</p>',
    steps: [BLUR, findText('two'), findText(''), FOCUS, typeText('-')],
    expectedHtml: '<p>one -two three</p>',
  },
];
