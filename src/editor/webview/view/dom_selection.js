import {getRunsLength} from '../../../formats/html/runs';
import {createSelection} from '../model/selection';
import {content} from './elements';
import {findView, getViews} from './paragraph_views';

/** Converts between DOM points, `[node, offset]`, and the model's positions. */

function isAtom(node) {
  return node.localName === 'br' || node.localName === 'img';
}

function getNodeLength(node) {
  if (node.nodeType === Node.TEXT_NODE) {
    return node.length;
  }
  let length = isAtom(node) ? 1 : 0;
  for (let child = node.firstChild; child; child = child.nextSibling) {
    length += getNodeLength(child);
  }
  return length;
}

function getOffsetIn(textElement, node, nodeOffset) {
  let offset = nodeOffset;
  if (node.nodeType !== Node.TEXT_NODE) {
    const children = Array.from(node.childNodes).slice(0, nodeOffset);
    offset = children.reduce((sum, child) => sum + getNodeLength(child), 0);
  }
  for (let inner = node; inner !== textElement; inner = inner.parentNode) {
    let sibling = inner.previousSibling;
    while (sibling) {
      offset += getNodeLength(sibling);
      sibling = sibling.previousSibling;
    }
  }
  return offset;
}

export function getPosition(node, nodeOffset) {
  const view = findView(node);
  if (!view) {
    // The point lies between paragraphs, as it does after Select All.
    const child = node.childNodes[nodeOffset];
    return child
      ? getPosition(child, 0)
      : getPosition(node.lastChild, node.lastChild.childNodes.length);
  }
  const offset = getOffsetIn(view.textElement, node, nodeOffset);
  return {
    index: getViews().indexOf(view),
    offset: Math.min(offset, getRunsLength(view.paragraph.runs)),
  };
}

/** A point between two text nodes resolves to the end of the first. */
function findPoint(parent, offset) {
  let remaining = offset;
  for (const [childIndex, child] of parent.childNodes.entries()) {
    const length = getNodeLength(child);
    if (isAtom(child) && remaining === 0) {
      return [parent, childIndex];
    }
    if (!isAtom(child) && length > 0 && remaining <= length) {
      return child.nodeType === Node.TEXT_NODE
        ? [child, remaining]
        : findPoint(child, remaining);
    }
    remaining -= length;
  }
  return [parent, parent.childNodes.length];
}

function getPoint({index, offset}) {
  return findPoint(getViews()[index].textElement, offset);
}

export function createDomRange({start, end}) {
  const range = document.createRange();
  range.setStart(...getPoint(start));
  range.setEnd(...getPoint(end));
  return range;
}

/** Returns null if the DOM selection is not inside the body. */
export function readDomSelection() {
  const {anchorNode, anchorOffset, focusNode, focusOffset} =
    window.getSelection();
  if (!content.contains(anchorNode) || !content.contains(focusNode)) {
    return null;
  }
  return createSelection(
    getPosition(anchorNode, anchorOffset),
    getPosition(focusNode, focusOffset),
  );
}

export function writeDomSelection({start, end, isBackward}) {
  const [anchor, focus] = isBackward ? [end, start] : [start, end];
  window
    .getSelection()
    .setBaseAndExtent(...getPoint(anchor), ...getPoint(focus));
}

/** Returns the img that follows position. */
export function getImageElement({index, offset}) {
  const {textElement} = getViews()[index];
  return Array.from(textElement.querySelectorAll('img')).find(
    element => getOffsetIn(textElement, element, 0) === offset,
  );
}
