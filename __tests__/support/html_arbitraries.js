import fc from 'fast-check';

const INLINE_TAGS = [
  'b',
  'em',
  'u',
  'del',
  'sub',
  'sup',
  'code',
  'font',
  'o:p',
  'span style="font-weight:700"',
  'span style="white-space:pre-wrap"',
  'span style="white-space:normal"',
  'span class="Apple-converted-space"',
];

const BLOCK_TAGS = [
  'p',
  'div',
  'ul',
  'ol',
  'li',
  'blockquote',
  'pre',
  'h2',
  'center',
  'section',
  'table',
  'tr',
  'td',
  'ol start="2"',
  'li data-checked="true"',
  'p align="right"',
  'p style="mso-list:l0 level2 lfo1"',
];

const wrap = (startTag, html) =>
  `<${startTag}>${html}</${startTag.split(' ')[0]}>`;

const joinArray = (arbitrary, minLength = 0) =>
  fc.array(arbitrary, {minLength, maxLength: 4}).map(parts => parts.join(''));

const textNode = fc.constantFrom(
  ...['one', 'two', '中', '😀', ' ', '  ', '\n', '\n\t', '\t'].map(text => ({
    html: text,
    text,
  })),
  {html: '&lt;&amp;', text: '<&'},
  {html: '&nbsp;', text: ' '},
  {html: '<br>', text: ' '},
  {html: '<a href="https://a.example/?b&amp;c">link</a>', text: 'link'},
  {html: ' <img src="media:1" width="2"> ', text: ' '},
);

const joinNodes = nodes => ({
  html: nodes.map(node => node.html).join(''),
  text: nodes.map(node => node.text).join(''),
});

/** Generates {html, text}: elements nested in any way, and the text they display. */
export const documentArbitrary = fc.letrec(tie => ({
  children: fc.array(tie('node'), {maxLength: 4}).map(joinNodes),
  node: fc.oneof({maxDepth: 5}, textNode, tie('inline'), tie('block')),
  inline: fc
    .tuple(fc.constantFrom(...INLINE_TAGS), tie('children'))
    .map(([tag, {html, text}]) => ({html: wrap(tag, html), text})),
  block: fc
    .tuple(fc.constantFrom(...BLOCK_TAGS), tie('children'))
    // The span keeps a parser from closing the block early at a child block.
    .map(([tag, {html, text}]) => ({
      html: wrap(tag, wrap('span', html)),
      text: ` ${text} `,
    })),
})).children;

/** Generates unbalanced tags mixed with text and stray syntax. */
export const malformedHtmlArbitrary = fc
  .array(
    fc.oneof(
      textNode.map(node => node.html),
      fc.constantFrom(...INLINE_TAGS, ...BLOCK_TAGS).map(tag => `<${tag}>`),
      fc.constantFrom(...INLINE_TAGS, ...BLOCK_TAGS).map(tag => `</${tag}>`),
      fc.constantFrom(
        '<',
        '&',
        '"',
        '\r',
        '\0',
        '\ud83d',
        '<input type="checkbox">',
        '<img alt="a">',
      ),
    ),
    {maxLength: 30, size: 'max'},
  )
  .map(parts => parts.join(''));

const typedText = fc.constantFrom(
  'one',
  ' ',
  '  ',
  '\t',
  '&nbsp;',
  '&amp;',
  '<br>',
);
const typedLine = joinArray(
  fc.oneof(
    typedText,
    typedText.map(html => wrap('b', html)),
  ),
  1,
);

const wrapArbitrary = (startTags, content) =>
  fc
    .tuple(fc.constantFrom(...startTags), content)
    .map(([tag, html]) => wrap(tag, html));

/** Generates one top-level block as the editor posts it. */
export const editorBlockArbitrary = fc.letrec(tie => ({
  paragraph: wrapArbitrary(['p', 'p style="text-align: center;"'], typedLine),
  codeBlock: typedLine.map(html => wrap('pre', wrap('code', html))),
  itemContent: fc.oneof(
    {maxDepth: 2},
    typedLine,
    fc.tuple(typedLine, tie('list')).map(parts => parts.join('')),
  ),
  item: wrapArbitrary(['li', 'li data-checked="false"'], tie('itemContent')),
  list: wrapArbitrary(['ul', 'ol'], joinArray(tie('item'), 1)),
  quoteChild: fc.oneof(tie('paragraph'), tie('codeBlock'), tie('list')),
  block: fc.oneof(
    tie('quoteChild'),
    wrapArbitrary(['blockquote'], joinArray(tie('quoteChild'), 1)),
  ),
})).block;
