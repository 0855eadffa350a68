import {EditorCommand} from '../../../src/editor/protocol';
import {
  GO_TO_START,
  INDENT,
  OUTDENT,
  pressKey,
  SELECT_ALL,
  sendCommand,
  tapCheckbox,
  toggleFormat,
  typeText,
  UNDO,
} from '../support/steps';

const LIST_MARKUP = [
  {format: 'bulletList', tag: 'ul', li: '<li>'},
  {format: 'numberedList', tag: 'ol', li: '<li>'},
  {format: 'taskList', tag: 'ul', li: '<li data-checked="false">'},
];

function createListScenarios({format, tag, li}) {
  const toggle = toggleFormat(format);
  const createList = (...items) =>
    `<${tag}>${items.map(item => `${li}${item}</li>`).join('')}</${tag}>`;
  return [
    {
      name: `${format} turns on at a caret and continues after Enter`,
      steps: [typeText('one'), toggle, typeText('!\ntwo')],
      expectedHtml: createList('one!', 'two'),
      expectedFormats: [format],
    },
    {
      name: `${format} turns on across paragraphs`,
      html: '<p>one</p><p>two</p>',
      steps: [SELECT_ALL, toggle],
      expectedHtml: createList('one', 'two'),
      expectedSelectedText: 'onetwo',
    },
    {
      name: `${format} turns off for one item`,
      html: createList('one', 'two', 'six'),
      steps: [pressKey('ArrowUp'), toggle],
      expectedHtml: `${createList('one')}<p>two</p>${createList('six')}`,
      expectedFormats: [],
    },
    {
      name: `undoing ${format} keeps the text`,
      steps: [typeText('one'), toggle, UNDO],
      expectedHtml: '<p>one</p>',
    },
    {
      name: `Enter twice leaves a reopened ${format} and keeps later paragraphs`,
      html: `${createList('one')}<p>keep one</p><p>keep two</p>`,
      steps: [GO_TO_START, pressKey('End'), typeText('\n\nafter')],
      expectedHtml: `${createList(
        'one',
      )}<p>after</p><p>keep one</p><p>keep two</p>`,
    },
    {
      name: `indent, Enter and outdent keep every item of a ${format}`,
      html: createList('one', 'two'),
      steps: [INDENT, typeText('\nthree'), OUTDENT],
      expectedHtml: createList(`one${createList('two')}`, 'three'),
    },
  ];
}

export const LIST_SCENARIOS = [
  ...LIST_MARKUP.flatMap(createListScenarios),
  {
    name: 'Enter splits an item',
    html: '<ol><li>onetwo</li></ol>',
    steps: [pressKey('ArrowLeft', 3), typeText('\nx')],
    expectedHtml: '<ol><li>one</li><li>xtwo</li></ol>',
  },
  {
    name: 'Enter on an empty nested item outdents it',
    html: '<ul><li>a<ul><li>b</li></ul></li></ul>',
    steps: [typeText('\n\nc')],
    expectedHtml: '<ul><li>a<ul><li>b</li></ul></li><li>c</li></ul>',
  },
  {
    name: 'Backspace at the start of the body turns its item into text',
    html: '<ul><li>one</li></ul>',
    steps: [pressKey('Home'), pressKey('Backspace')],
    expectedHtml: '<p>one</p>',
  },
  {
    name: 'deleting the last character of an item keeps the item',
    html: '<ul><li>a</li></ul>',
    steps: [pressKey('Backspace'), typeText('b')],
    expectedHtml: '<ul><li>b</li></ul>',
  },
  {
    name: 'converting a list keeps its nesting',
    html: '<ul><li data-checked="true">a<ul><li>b</li></ul></li></ul>',
    steps: [SELECT_ALL, toggleFormat('numberedList')],
    expectedHtml: '<ol><li>a<ol><li>b</li></ol></li></ol>',
  },
  {
    name: 'Tab indents an item with its children',
    html: '<ul><li>a</li><li>b<ol><li>c</li></ol></li></ul>',
    steps: [GO_TO_START, pressKey('ArrowDown'), pressKey('Tab')],
    expectedHtml: '<ul><li>a<ul><li>b<ol><li>c</li></ol></li></ul></li></ul>',
  },
  {
    name: 'the first item cannot be indented',
    html: '<ul><li>one</li></ul>',
    steps: [INDENT],
    expectedHtml: '<ul><li>one</li></ul>',
  },
  {
    name: 'the children of an item that becomes text stay siblings',
    html: '<ul><li>a<ul><li>b</li><li>c</li></ul></li></ul>',
    steps: [GO_TO_START, toggleFormat('bulletList')],
    expectedHtml: '<p>a</p><ul><li>b</li><li>c</li></ul>',
  },
  {
    name: 'a tap ticks a task and leaves the caret where it was',
    html: '<ul><li data-checked="false">milk</li></ul><p>end</p>',
    steps: [tapCheckbox(), typeText('!')],
    expectedHtml: '<ul><li data-checked="true">milk</li></ul><p>end!</p>',
  },
  {
    name: 'ticking is one undo step',
    steps: [toggleFormat('taskList'), typeText('milk'), tapCheckbox(), UNDO],
    expectedHtml: '<ul><li data-checked="false">milk</li></ul>',
  },
  {
    name: 'a command unticks the task at the caret',
    html: '<ul><li data-checked="true">milk</li></ul>',
    steps: [sendCommand(EditorCommand.TOGGLE_CHECKED)],
    expectedHtml: '<ul><li data-checked="false">milk</li></ul>',
  },
  {
    name: 'Enter around a ticked task leaves the tick with its text',
    html: '<ul><li data-checked="true">b</li></ul>',
    steps: [typeText('\nc'), GO_TO_START, typeText('\n')],
    expectedHtml:
      '<ul><li data-checked="false"><br /></li><li data-checked="true">b</li><li data-checked="false">c</li></ul>',
  },
];
