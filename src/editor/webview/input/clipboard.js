import {getParagraphText} from '../../../formats/html/paragraph';
import {encodeBase64} from '../../../utils/bytes';
import {MAX_IMAGE_BYTES} from '../../../utils/limits';
import {EditorEvent} from '../../protocol';
import {editText} from '../actions';
import {postEvent} from '../bridge';
import {setSelection} from '../document';
import {serializeBody} from '../model/fragments';
import {normalizeListDepths} from '../model/list_depth';
import {createParagraph, PLAIN_FORMAT} from '../model/paragraphs';
import {deleteSelection} from '../model/replace_selection';
import {createSelection, isCaret, sliceSelection} from '../model/selection';
import {registerPaste} from '../pending_pastes';
import {state} from '../state';
import {getPosition} from '../view/dom_selection';
import {content} from '../view/elements';
import {prepareForEdit, readBrowserChanges} from './browser_changes';

async function readImageFile(file) {
  const bytes =
    file.size > MAX_IMAGE_BYTES
      ? null
      : new Uint8Array(await file.arrayBuffer());
  return {
    mime: file.type,
    sizeBytes: file.size,
    dataBase64: bytes && encodeBase64(bytes),
  };
}

/** Hands a paste to the app, which sanitizes it and sends INSERT_HTML. */
export async function postPaste(dataTransfer) {
  readBrowserChanges();
  const pasteId = registerPaste();
  const {documentId} = state;
  const html = dataTransfer.getData('text/html');
  // A link copied from an iOS share sheet has no plain text.
  const text =
    dataTransfer.getData('text/plain') || dataTransfer.getData('text/uri-list');
  const files = Array.from(dataTransfer.files).filter(file =>
    file.type.startsWith('image/'),
  );
  const images = await Promise.all(files.map(readImageFile));
  postEvent(EditorEvent.PASTED, {documentId, pasteId, html, text, images});
}

/** Text from within one paragraph is copied without its list, quote or alignment. */
function getCopiedParagraphs() {
  const paragraphs = sliceSelection(state);
  return paragraphs.length === 1
    ? [createParagraph(PLAIN_FORMAT, paragraphs[0].runs)]
    : normalizeListDepths(paragraphs);
}

function handleCopy(event) {
  readBrowserChanges();
  if (isCaret(state.selection)) {
    return;
  }
  event.preventDefault();
  const paragraphs = getCopiedParagraphs();
  event.clipboardData.setData('text/html', serializeBody(paragraphs));
  event.clipboardData.setData(
    'text/plain',
    paragraphs.map(getParagraphText).join('\n'),
  );
  if (event.type === 'cut' && !state.isReadOnly) {
    editText(deleteSelection);
  }
}

function handlePaste(event) {
  event.preventDefault();
  if (!state.isReadOnly) {
    postPaste(event.clipboardData);
  }
}

function handleDrop(event) {
  event.preventDefault();
  if (state.isReadOnly) {
    return;
  }
  prepareForEdit();
  const range = document.caretRangeFromPoint(event.clientX, event.clientY);
  if (range && content.contains(range.startContainer)) {
    const position = getPosition(range.startContainer, range.startOffset);
    setSelection(createSelection(position, position));
  }
  postPaste(event.dataTransfer);
}

export function listenForClipboard() {
  content.addEventListener('copy', handleCopy);
  content.addEventListener('cut', handleCopy);
  content.addEventListener('paste', handlePaste);
  content.addEventListener('drop', handleDrop);
  // A drop is a paste, so dragging within the body would duplicate the text.
  content.addEventListener('dragstart', event => event.preventDefault());
}
