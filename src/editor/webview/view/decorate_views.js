import {getNesting} from '../model/nesting';

function getDecoration({containers, ordinal}, previous, next) {
  const parent = containers[containers.length - 1];
  return {
    ordinal: parent.tag === 'ol' ? ordinal : null,
    isQuoteStart:
      containers[0].tag === 'blockquote' &&
      previous?.containers[0] !== containers[0],
    isGroupStart:
      ordinal === 1 &&
      containers.slice(0, -1).every(({tag}) => tag === 'blockquote'),
    isGroupEnd: parent.tag === 'pre' && !next?.containers.includes(parent),
  };
}

function setOrdinal(list, ordinal) {
  list.start = ordinal;
  list.dataset.digits = String(ordinal).length;
}

/** A paragraph without letters follows the one above it, or else the interface. */
export function setDirections(views) {
  let direction = '';
  for (const view of views) {
    direction = view.direction ?? direction;
    if (view.element.dir !== direction) {
      view.element.dir = direction;
    }
  }
}

/** Sets what depends on a paragraph's neighbours: direction, number and outer edges. */
export function decorateViews(views) {
  setDirections(views);
  const nesting = getNesting(views.map(view => view.paragraph));
  views.forEach((view, index) => {
    if (nesting[index].containers.length === 0) {
      return;
    }
    const decoration = getDecoration(
      nesting[index],
      nesting[index - 1],
      nesting[index + 1],
    );
    if (
      Object.keys(decoration).every(
        key => decoration[key] === view.decoration?.[key],
      )
    ) {
      return;
    }
    view.decoration = decoration;
    view.element.toggleAttribute('data-quote-start', decoration.isQuoteStart);
    view.element.toggleAttribute('data-group-start', decoration.isGroupStart);
    view.element.toggleAttribute('data-group-end', decoration.isGroupEnd);
    if (decoration.ordinal) {
      setOrdinal(view.textElement.parentNode, decoration.ordinal);
    }
  });
}
