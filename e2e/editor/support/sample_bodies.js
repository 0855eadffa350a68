import times from 'lodash/times';

export const EVERY_FORMAT_HTML = [
  '<p style="text-align:center"><b>Chapter One</b></p>',
  '<p style="text-align:justify">Text can be <b>bold</b>, <i>italic</i>, <u>underlined</u>, <s>struck</s> or <code>code</code>, hold H<sub>2</sub>O and x<sup>2</sup>, or <a href="https://a.example/">link to a page</a>.</p>',
  '<ul><li>A bullet<ul><li>A nested bullet</li></ul></li></ul>',
  '<ol><li>First<ol><li>Nested</li></ol></li><li>Second</li></ol>',
  '<ul><li data-checked="true">A finished task</li><li data-checked="false">An open task that is long enough to need a second line</li></ul>',
  '<blockquote><p>A quote</p><ul><li>with a list</li></ul></blockquote>',
  '<pre><code>if (code) {\n  run();\n}</code></pre>',
  '<p style="text-align:right"><img src="media:a" width="160" height="90" /></p>',
  '<p>مرحبا بالعالم</p>',
  '<p>你好，世界 😀</p>',
].join('');

export function createNumberedLines(lineCount) {
  return times(lineCount, index => `<p>line ${index}</p>`).join('');
}
