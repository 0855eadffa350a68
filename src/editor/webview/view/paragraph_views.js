import {replaceRange} from '../model/splice';
import {decorateViews} from './decorate_views';
import {content} from './elements';
import {alignImagesToLines} from './images';
import {renderParagraph} from './render_paragraph';
import {createSections, insertElementsAfter, removeElement} from './sections';

let views = [];
const viewsByTextElement = new WeakMap();

/** Returns the ParagraphView of each paragraph. */
export function getViews() {
  return views;
}

/** Returns the ParagraphView whose textElement is or contains node, or null. */
export function findView(node) {
  if (!node) {
    return null;
  }
  return viewsByTextElement.get(node) ?? findView(node.parentNode);
}

function createView(paragraph) {
  const view = renderParagraph(paragraph);
  viewsByTextElement.set(view.textElement, view);
  return view;
}

export function renderBody(paragraphs) {
  views = paragraphs.map(createView);
  decorateViews(views);
  content.replaceChildren(createSections(views.map(view => view.element)));
  alignImagesToLines();
}

/** Paragraphs that the edit leaves as they are keep their elements. */
export function renderEdit({index, deleteCount, paragraphs}) {
  const oldViews = views.slice(index, index + deleteCount);
  const newViews = paragraphs.map((paragraph, count) => {
    const oldView = oldViews[count];
    if (oldView?.paragraph === paragraph) {
      return oldView;
    }
    const view = createView(paragraph);
    oldView?.element.replaceWith(view.element);
    return view;
  });

  oldViews.slice(newViews.length).forEach(view => removeElement(view.element));
  if (newViews.length > deleteCount) {
    insertElementsAfter(
      newViews[deleteCount - 1].element,
      newViews.slice(deleteCount).map(view => view.element),
    );
  }
  views = replaceRange(views, index, deleteCount, newViews);
  decorateViews(views);
  alignImagesToLines();
}
