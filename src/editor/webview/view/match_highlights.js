import {groupByField} from '../../../utils/record_index';
import {selectOffsets} from '../model/selection';
import {createDomRange} from './dom_selection';
import {content, scroller} from './elements';
import {getViews} from './paragraph_views';

/** Highlights lie over the text, so that finding never changes the body's DOM. */
const layer = document.createElement('div');
layer.id = 'matches';

function isNearViewport(element) {
  const {top, bottom} = element.getBoundingClientRect();
  return bottom > -scroller.clientHeight && top < 2 * scroller.clientHeight;
}

function listNearbyMatches(matches) {
  const sections = Array.from(content.children).filter(isNearViewport);
  return Array.from(groupByField(matches, 'index')).flatMap(
    ([index, group]) => {
      const {element} = getViews()[index];
      return sections.includes(element.parentNode) && isNearViewport(element)
        ? group
        : [];
    },
  );
}

export function drawHighlights(matches, currentMatch) {
  if (!layer.isConnected) {
    scroller.append(layer);
  }
  const origin = layer.getBoundingClientRect();
  const highlights = document.createDocumentFragment();
  for (const match of listNearbyMatches(matches)) {
    const range = createDomRange(
      selectOffsets(match.index, match.start, match.end),
    );
    for (const {x, y, width, height} of range.getClientRects()) {
      if (width > 0) {
        const highlight = highlights.appendChild(document.createElement('div'));
        highlight.toggleAttribute('data-current', match === currentMatch);
        Object.assign(highlight.style, {
          left: `${x - origin.x}px`,
          top: `${y - origin.y}px`,
          width: `${width}px`,
          height: `${height}px`,
        });
      }
    }
  }
  layer.replaceChildren(highlights);
}

export function removeHighlights() {
  layer.remove();
}
