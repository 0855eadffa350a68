import {EditorCommand} from '../../../src/editor/protocol';
import {
  BLUR,
  FOCUS,
  pressKey,
  SELECT_ALL,
  sendCommand,
  setLink,
  tapElement,
  typeText,
} from '../support/steps';

const LINKED_HTML =
  '<p>see <a href="https://a.example">the <b>site</b></a> now</p>';

export const LINK_SCENARIOS = [
  {
    name: 'a mailto link gains no prefix',
    steps: [setLink('mail', 'mailto:a@example.com')],
    expectedHtml: '<p><a href="mailto:a@example.com">mail</a></p>',
  },
  {
    name: 'a link lands at the caret after a dialog took focus',
    html: '<p>one</p><p>two </p>',
    steps: [BLUR, setLink('site', 'https://a.example'), FOCUS, typeText('!')],
    expectedHtml: '<p>one</p><p>two <a href="https://a.example">site</a>!</p>',
  },
  {
    name: 'linking selected text keeps its formats',
    html: '<p>a <i>b</i></p>',
    steps: [SELECT_ALL, BLUR, setLink('a b', 'https://a.example')],
    expectedHtml: '<p><a href="https://a.example">a <i>b</i></a></p>',
  },
  {
    name: 'a link without text shows its URL',
    steps: [setLink('', 'https://a.example/?a&b')],
    expectedHtml:
      '<p><a href="https://a.example/?a&amp;b">https://a.example/?a&amp;b</a></p>',
  },
  {
    name: 'editing the URL of a link nests no anchors',
    html: LINKED_HTML,
    steps: [tapElement('a'), setLink('the site', 'https://b.example')],
    expectedHtml:
      '<p>see <a href="https://b.example">the <b>site</b></a> now</p>',
  },
  {
    name: 'editing the text of a link replaces all of it',
    html: LINKED_HTML,
    steps: [pressKey('ArrowLeft', 6), setLink('this', 'https://a.example')],
    expectedHtml: '<p>see <a href="https://a.example">this</a> now</p>',
  },
  {
    name: 'removing a link keeps its text',
    html: LINKED_HTML,
    steps: [tapElement('a'), sendCommand(EditorCommand.REMOVE_LINK)],
    expectedHtml: '<p>see the <b>site</b> now</p>',
  },
  {
    name: 'a link with another scheme is refused',
    html: '<p>one</p>',
    steps: [SELECT_ALL, setLink('one', 'ftp://a.example')],
    expectedHtml: '<p>one</p>',
  },
];
