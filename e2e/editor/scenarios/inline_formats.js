import {pressKey, SELECT_ALL, toggleFormat, typeText} from '../support/steps';

const TAGS_BY_FORMAT = {
  bold: 'b',
  italic: 'i',
  underline: 'u',
  strikethrough: 's',
  subscript: 'sub',
  superscript: 'sup',
};

function createFormatScenarios([format, tag]) {
  const toggle = toggleFormat(format);
  return [
    {
      name: `${format} turns on and off at a caret`,
      steps: [typeText('a '), toggle, typeText('on'), toggle, typeText(' off')],
      expectedHtml: `<p>a <${tag}>on</${tag}> off</p>`,
      expectedFormats: [],
    },
    {
      name: `${format} turns on across paragraphs`,
      html: `<p><${tag}>one</${tag}></p><p>two!</p>`,
      steps: [pressKey('ArrowLeft'), pressKey('Control+Shift+Home'), toggle],
      expectedHtml: `<p><${tag}>one</${tag}></p><p><${tag}>two</${tag}>!</p>`,
      expectedFormats: [format],
      expectedSelectedText: 'onetwo',
    },
    {
      name: `${format} turns off across paragraphs`,
      html: `<p><${tag}>one</${tag}></p><p><${tag}>two</${tag}></p>`,
      steps: [SELECT_ALL, toggle],
      expectedHtml: '<p>one</p><p>two</p>',
      expectedFormats: [],
    },
  ];
}

export const INLINE_FORMAT_SCENARIOS = [
  ...Object.entries(TAGS_BY_FORMAT).flatMap(createFormatScenarios),
  {
    name: 'superscript replaces subscript at a caret',
    steps: [
      typeText('x'),
      toggleFormat('subscript'),
      typeText('1'),
      toggleFormat('superscript'),
      typeText('2'),
    ],
    expectedHtml: '<p>x<sub>1</sub><sup>2</sup></p>',
    expectedFormats: ['superscript'],
  },
  {
    name: 'subscript replaces superscript in a selection',
    html: '<p><sup>one</sup></p>',
    steps: [SELECT_ALL, toggleFormat('subscript')],
    expectedHtml: '<p><sub>one</sub></p>',
  },
  {
    name: 'formats continue in the next paragraph',
    steps: [toggleFormat('italic'), toggleFormat('bold'), typeText('a\nb')],
    expectedHtml: '<p><b><i>a</i></b></p><p><b><i>b</i></b></p>',
  },
  {
    name: 'moving the caret drops a format chosen at it',
    html: '<p>ab</p>',
    steps: [toggleFormat('bold'), pressKey('ArrowLeft'), typeText('-')],
    expectedHtml: '<p>a-b</p>',
  },
  {
    name: 'a backward selection can be extended after formatting',
    html: '<p>abc</p>',
    steps: [
      pressKey('Shift+ArrowLeft'),
      toggleFormat('bold'),
      pressKey('Shift+ArrowLeft'),
    ],
    expectedHtml: '<p>ab<b>c</b></p>',
    expectedSelectedText: 'bc',
  },
  {
    name: 'a keyboard shortcut toggles bold',
    steps: [pressKey('Control+b'), typeText('one')],
    expectedHtml: '<p><b>one</b></p>',
  },
];
