import {EditorEvent} from '../../protocol';
import {editParagraphs} from '../actions';
import {postEvent} from '../bridge';
import {setSelection} from '../document';
import {toggleChecked} from '../model/block_formats';
import {readLink} from '../model/links';
import {createCaret, selectOffsets} from '../model/selection';
import {state} from '../state';
import {getPosition} from '../view/dom_selection';
import {content} from '../view/elements';
import {
  blurContent,
  prepareForEdit,
  readBrowserChanges,
} from './browser_changes';

const CHECKBOX_TOUCH_WIDTH = 48;

/** A checkbox is drawn in CSS; its touch area lies before its item's text. */
function isInCheckbox(item, {clientX, clientY}) {
  const {top, bottom} = item.parentNode.getBoundingClientRect();
  const {left, right} = item.getBoundingClientRect();
  const {direction, fontSize} = getComputedStyle(item);
  const distance = direction === 'rtl' ? clientX - right : left - clientX;
  const touchWidth = Math.max(CHECKBOX_TOUCH_WIDTH, 2 * parseFloat(fontSize));
  return (
    clientY >= top && clientY < bottom && distance > 0 && distance <= touchWidth
  );
}

function findTappedTask(event) {
  const items =
    event.target.closest('section')?.querySelectorAll('li[data-checked]') ?? [];
  return Array.from(items).find(item => isInCheckbox(item, event));
}

function tapTask(item) {
  const {index} = getPosition(item, 0);
  editParagraphs(body => toggleChecked(body, index));
}

function tapImage(image) {
  const {index, offset} = getPosition(image, 0);
  prepareForEdit();
  setSelection(selectOffsets(index, offset, offset + 1));
}

function tapLink(link) {
  const {index, offset} = getPosition(link, link.childNodes.length);
  prepareForEdit();
  setSelection(createCaret(index, offset));
  postEvent(EditorEvent.LINK_TAPPED, readLink(state));
}

/** Returns what a tap does instead of placing the caret, or null. */
function getTapAction(event) {
  if (state.isReadOnly || state.areViewsStale) {
    return null;
  }
  if (event.target.localName === 'img') {
    return () => tapImage(event.target);
  }
  const link = event.target.closest('a');
  if (link) {
    return () => tapLink(link);
  }
  const task = findTappedTask(event);
  return task ? () => tapTask(task) : null;
}

/** Keeps a tap that has an action from opening the keyboard. */
function handleMouseDown(event) {
  if (getTapAction(event)) {
    event.preventDefault();
    // Android opens the keyboard after any tap while the body has focus.
    if (state.isKeyboardDismissed) {
      blurContent();
    }
  }
}

export function listenForTaps() {
  content.addEventListener('mousedown', handleMouseDown);
  content.addEventListener('click', event => {
    if (event.target.closest('a')) {
      event.preventDefault();
    }
    // A tap at the DOM's old caret fires no selectionchange.
    const action = getTapAction(event) ?? readBrowserChanges;
    action();
  });
}
