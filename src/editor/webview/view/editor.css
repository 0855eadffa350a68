/*
 * The tree is #editor > #content > section > one element per paragraph.
 * appearance.js sets the colours and --line, the line height in whole pixels.
 * With ruled lines, every height in a section is a multiple of --line.
 */

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  outline: 0;
  -webkit-tap-highlight-color: transparent;
}

html,
body,
.content,
#editor {
  height: 100%;
}

body {
  overflow: hidden;
  -webkit-text-size-adjust: 100%;
  -webkit-touch-callout: none;
}

#editor {
  --margin: max(var(--column-padding), (100% - var(--max-column-width)) / 2);
  --gap: 0.6em;
  --indent: 1.7em;
  --rules: none;
  position: relative;
  overflow: hidden auto;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  line-height: var(--line);
}

#editor[data-ruled] {
  --gap: 0px;
  --rules: linear-gradient(var(--rule) 1px, transparent 1px) 0
    var(--rule-offset) / 100% var(--line);
}

#editor[data-empty]::before {
  content: attr(data-placeholder);
  position: absolute;
  top: var(--gap);
  inset-inline: var(--margin);
  color: var(--secondary-text);
  pointer-events: none;
}

#content {
  min-height: 100%;
  background: var(--rules);
  caret-color: var(--accent);
  overflow-wrap: break-word;
  white-space: pre-wrap;
}

section {
  display: flow-root;
  padding-inline: var(--margin);
}

/* A section draws its own rules: the height of those above may be an estimate. */
[data-ruled] section {
  background: var(--rules) var(--background);
}

[contenteditable='true'] > section:last-child {
  padding-bottom: calc(2 * var(--line));
}

/*
 * In WebKit, skipping off-screen sections is slower and breaks Select All. The
 * outer sections stay laid out, so that the caret can jump to either end.
 */
[data-engine='blink'] section:not(:first-child, :last-child, [data-laid-out]) {
  content-visibility: auto;
}

[data-engine='blink'] section {
  contain-intrinsic-size: 1px calc(40 * var(--line));
  contain-intrinsic-size: auto 1px auto calc(40 * var(--line));
}

/* Paragraphs */

p,
[data-group-start] > :is(ul, ol),
:is(ul, ol)[data-group-start] {
  padding-top: var(--gap);
}

blockquote {
  display: flow-root;
  padding-inline-start: 0.9em;
  border-inline-start: 3px solid var(--accent);
  color: var(--secondary-text);
}

blockquote[data-quote-start] {
  clip-path: inset(var(--gap) -100vw 0);
}

/* Lists */

ul,
ol {
  padding-top: calc(var(--gap) / 3);
  padding-inline-start: calc(var(--depth) * var(--indent));
}

ol[data-digits='3'] {
  margin-inline-start: 1ch;
}

ol:is([data-digits='4'], [data-digits='5']) {
  margin-inline-start: 2ch;
}

ul[data-marker='1'] {
  list-style-type: circle;
}

ul[data-marker='2'] {
  list-style-type: square;
}

ol[data-marker='1'] {
  list-style-type: lower-alpha;
}

ol[data-marker='2'] {
  list-style-type: lower-roman;
}

li[data-checked] {
  position: relative;
  list-style: none;
}

li[data-checked]::before,
li[data-checked='true']::after {
  --box: min(1.15em, var(--line) - 2px);
  content: '';
  position: absolute;
  box-sizing: border-box;
  top: calc((var(--line) - var(--box)) / 2);
  inset-inline-start: calc(0.1em - var(--indent));
  width: var(--box);
  height: var(--box);
}

/* The text after the slash is what a screen reader announces. */
li[data-checked]::before {
  content: '' / '☐';
  border: 2px solid var(--secondary-text);
  border-radius: 0.3em;
}

li[data-checked='true'] {
  color: var(--secondary-text);
}

li[data-checked='true']::before {
  content: '' / '☑';
  border-color: var(--accent);
  background: var(--accent);
}

li[data-checked='true']::after {
  background: var(--background);
  clip-path: polygon(18% 53%, 27% 44%, 42% 59%, 73% 26%, 82% 35%, 42% 77%);
}

/* Code */

pre {
  padding-inline: 0.7em;
  background: var(--rules) var(--code-background);
  white-space: pre-wrap;
  tab-size: 4;
}

pre,
code {
  font-family: ui-monospace, Menlo, monospace;
  font-size: 0.88em;
}

pre[data-group-start],
[data-group-start] > pre {
  margin-top: var(--gap);
  padding-top: var(--gap);
  border-top-left-radius: 8px;
  border-top-right-radius: 8px;
}

pre[data-group-end],
[data-group-end] > pre {
  padding-bottom: var(--gap);
  border-bottom-left-radius: 8px;
  border-bottom-right-radius: 8px;
}

/* Inline content */

/* Another face, size or baseline would make its line taller than --line. */
b,
i,
code,
sub,
sup {
  line-height: 0;
}

code {
  border-radius: 4px;
  background: var(--code-background);
}

/* A border, so that a link is not mistaken for underlined text. */
a {
  border-bottom: 1px solid;
  color: var(--accent);
  text-decoration: none;
}

img {
  display: inline-block;
  max-width: 100%;
  height: auto;
  vertical-align: top;
}

/* The default tint hides an image while it is being resized. */
img::selection {
  background: rgb(128 128 128 / 25%);
}

img[data-pending] {
  background: var(--code-background);
}

[data-ruled] img {
  margin-bottom: var(--line-remainder);
}

/* Find */

#matches,
#matches > div {
  position: absolute;
  top: 0;
  left: 0;
  pointer-events: none;
}

#matches > div {
  border-radius: 3px;
}

#matches > div::before {
  content: '';
  display: block;
  height: 100%;
  border-radius: inherit;
  background: var(--accent);
  opacity: 0.2;
}

#matches > [data-current] {
  box-shadow: 0 0 0 2px var(--accent);
}
