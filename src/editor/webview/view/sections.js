import {splitByLength} from '../../../utils/split_by_length';
import {scroller} from './elements';

/**
 * Paragraphs are grouped in sections of about one screen of text. Chromium
 * skips the sections that are off screen, so a keystroke costs about the same
 * in a body of any length.
 */

/** In characters. A paragraph break counts as one line of a phone. */
const SECTION_LENGTH = 1200;
const PARAGRAPH_BREAK_LENGTH = 40;

let laidOutSections = [];

function groupElements(elements) {
  const getLength = element =>
    element.textContent.length + PARAGRAPH_BREAK_LENGTH;
  return splitByLength(elements, getLength, SECTION_LENGTH);
}

function wrapGroups(groups) {
  const sections = document.createDocumentFragment();
  for (const group of groups) {
    sections.appendChild(document.createElement('section')).append(...group);
  }
  return sections;
}

/** Returns a DocumentFragment of sections that hold elements. */
export function createSections(elements) {
  return wrapGroups(groupElements(elements));
}

export function insertElementsAfter(previousElement, elements) {
  const section = previousElement.parentNode;
  const {nextSibling} = previousElement;
  elements.forEach(element => section.insertBefore(element, nextSibling));
  const groups = groupElements(section.children);
  // Splitting any sooner would make a new section for each Enter.
  if (groups.length > 2) {
    section.after(wrapGroups(groups.slice(1)));
  }
}

export function removeElement(element) {
  const section = element.parentNode;
  element.remove();
  if (!section.hasChildNodes()) {
    section.remove();
  }
}

function layOutSection(section) {
  section.toggleAttribute('data-laid-out', true);
  laidOutSections.push(section);
}

/**
 * A skipped section has an estimated height. Call this before scrolling to
 * section, or it would move once its neighbours appear.
 */
export function layOutScreenAround(section) {
  const previousSections = laidOutSections;
  laidOutSections = [];
  layOutSection(section);
  for (const side of ['previousSibling', 'nextSibling']) {
    let neighbor = section[side];
    let height = 0;
    while (neighbor && height < scroller.clientHeight) {
      layOutSection(neighbor);
      height += neighbor.offsetHeight;
      neighbor = neighbor[side];
    }
  }
  previousSections
    .filter(candidate => !laidOutSections.includes(candidate))
    .forEach(candidate => candidate.removeAttribute('data-laid-out'));
}
