import {EditorCommand, EditorEvent} from '../protocol';

const content = document.getElementById('content');
let documentId = null;
let blockCount = 0;

function postEvent(type, fields) {
  window.ReactNativeWebView.postMessage(
    JSON.stringify({type, documentId, ...fields}),
  );
}

content.oninput = () => {
  const blocks = Array.from(content.children, child => child.outerHTML);
  postEvent(EditorEvent.BLOCKS_CHANGED, {
    splice: {index: 0, deleteCount: blockCount, blocks},
  });
  blockCount = blocks.length;
};

window.addEventListener(
  'message',
  event => {
    const command = JSON.parse(event.data);
    if (command.type === EditorCommand.LOAD_DOCUMENT) {
      documentId = command.documentId;
      blockCount = command.blocks.length;
      content.innerHTML = command.blocks.join('') || '<p><br></p>';
    }
  },
  true,
);

postEvent(EditorEvent.READY);
