import {getRunsLength} from '../../../formats/html/runs';
import {createCaret, selectOffsets} from '../model/selection';
import {createDomRange} from './dom_selection';
import {scroller} from './elements';
import {getViews} from './paragraph_views';
import {layOutScreenAround} from './sections';

const CARET_MARGIN = 24;

/** A caret outside a text node has no rectangle, so its neighbours give one. */
function getCaretEdges({index, offset}) {
  const {paragraph, textElement} = getViews()[index];
  const [caretRect] = createDomRange(
    createCaret(index, offset),
  ).getClientRects();
  if (caretRect?.height) {
    return caretRect;
  }
  if (offset < getRunsLength(paragraph.runs)) {
    const {top} = createDomRange(
      selectOffsets(index, offset, offset + 1),
    ).getBoundingClientRect();
    return {top, bottom: top + CARET_MARGIN};
  }
  const {bottom} = textElement.getBoundingClientRect();
  return {top: bottom - CARET_MARGIN, bottom};
}

/** Scrolls as little as possible to show position, margin away from the edges. */
export function revealPosition(position, margin = CARET_MARGIN) {
  layOutScreenAround(getViews()[position.index].element.parentNode);
  const {top, bottom} = getCaretEdges(position);
  if (bottom + margin > scroller.clientHeight) {
    scroller.scrollTop += bottom + margin - scroller.clientHeight;
  } else if (top < margin) {
    scroller.scrollTop -= margin - top;
  }
}
