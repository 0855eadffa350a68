import {EditorCommand} from '../../../src/editor/protocol';
import {
  pressKey,
  SELECT_ALL,
  sendCommand,
  tapElement,
  toggleFormat,
  typeText,
  UNDO,
} from '../support/steps';

const IMAGE = '<img src="media:a" width="200" height="100" />';
const INSERT_IMAGE = sendCommand(EditorCommand.INSERT_IMAGE, {
  mediaId: 'a',
  width: 200,
  height: 100,
});

const previewWidth = width =>
  sendCommand(EditorCommand.PREVIEW_IMAGE_WIDTH, {width});
const setWidth = width => sendCommand(EditorCommand.SET_IMAGE_WIDTH, {width});

export const IMAGE_SCENARIOS = [
  {
    name: 'an image gets its own paragraph, with the caret below it',
    html: '<p>onetwo</p>',
    steps: [pressKey('ArrowLeft', 3), INSERT_IMAGE, typeText('-')],
    expectedHtml: `<p>one</p><p>${IMAGE}</p><p>-two</p>`,
  },
  {
    name: 'an image inserted in code lands between its lines',
    html: '<pre><code>ab</code></pre>',
    steps: [pressKey('ArrowLeft'), INSERT_IMAGE],
    expectedHtml: `<pre><code>a</code></pre><p>${IMAGE}</p><pre><code>b</code></pre>`,
  },
  {
    name: 'code leaves out a paragraph with an image',
    html: `<p>a</p><p>${IMAGE}</p>`,
    steps: [SELECT_ALL, toggleFormat('codeBlock')],
    expectedHtml: `<pre><code>a</code></pre><p>${IMAGE}</p>`,
  },
  {
    name: 'resizing an image keeps its aspect ratio',
    html: `<p>${IMAGE}</p>`,
    steps: [tapElement('img'), previewWidth(77), setWidth(100)],
    expectedHtml: '<p><img src="media:a" width="100" height="50" /></p>',
  },
  {
    name: 'an image is no narrower than the minimum',
    html: `<p>${IMAGE}</p>`,
    steps: [tapElement('img'), setWidth(-5)],
    expectedHtml: '<p><img src="media:a" width="48" height="24" /></p>',
  },
  {
    name: 'a resize is one undo step',
    steps: [
      INSERT_IMAGE,
      tapElement('img'),
      previewWidth(150),
      previewWidth(120),
      setWidth(100),
      UNDO,
    ],
    expectedHtml: `<p>${IMAGE}</p><p><br /></p>`,
  },
  {
    name: 'removing an image keeps the text around it',
    html: `<p>a${IMAGE}b</p>`,
    steps: [tapElement('img'), sendCommand(EditorCommand.REMOVE_IMAGE)],
    expectedHtml: '<p>ab</p>',
  },
  {
    name: 'undo brings back a deleted image',
    html: `<p>a${IMAGE}</p>`,
    steps: [pressKey('Backspace'), UNDO, typeText('b')],
    expectedHtml: `<p>a${IMAGE}b</p>`,
  },
  {
    name: 'a cut image is pasted by its media id',
    html: `<p>${IMAGE}</p><p>end</p>`,
    steps: [
      tapElement('img'),
      pressKey('Control+x'),
      pressKey('Control+End'),
      pressKey('Control+v'),
    ],
    expectedHtml: `<p><br /></p><p>end${IMAGE}</p>`,
  },
];
