import {MAX_LIST_DEPTH} from '../../../utils/limits';

const LIST_TAGS = ['ul', 'ol', 'menu', 'dir'];
const WORD_LIST_STYLE = /^(l\d+) level(\d+)/;

/** Google Docs' HTML files, Quill and PowerPoint state a level, from 0, as a class. */
const LEVEL_CLASS = /^(?:lst-kix_\w+-|ql-indent-|o)\d$/;

const CHECKED_STATES = new Map([
  ['true', true],
  ['checked', true],
  ['checkbox-on', true],
  ['false', false],
  ['unchecked', false],
  ['checkbox-off', false],
]);

function findCheckedState(values) {
  return (
    CHECKED_STATES.get(values.find(value => CHECKED_STATES.has(value))) ?? null
  );
}

function getClassDepth(classNames) {
  const levelClass = classNames.find(className => LEVEL_CLASS.test(className));
  return levelClass ? Number(levelClass.at(-1)) + 1 : 1;
}

export function createListItem({
  list = null,
  depth = 1,
  isOrdered = false,
  isChecked = null,
}) {
  return {list, depth: Math.min(depth, MAX_LIST_DEPTH), isOrdered, isChecked};
}

/** Returns the fields that a list element gives its items; null for other elements. */
export function parseList({name, attributes, classNames}, parent) {
  if (!LIST_TAGS.includes(name)) {
    return null;
  }
  const isOrdered = name === 'ol';
  const parentDepth = Math.max(
    parent.list?.depth ?? 0,
    parent.item?.depth ?? 0,
  );
  const depth = Math.max(parentDepth + 1, getClassDepth(classNames));
  // Notion and Word for the web wrap every item in a list of its own.
  const isContinuation = isOrdered
    ? Number(attributes.start) > 1
    : classNames.length > 0;
  const isFlattened = depth > MAX_LIST_DEPTH;
  return {list: isContinuation || isFlattened ? null : {}, depth, isOrdered};
}

/** Returns the item that an li or a Word list paragraph starts, or null. */
export function parseListItem({name, attributes, classNames, style}, parent) {
  if (name === 'li') {
    const statedDepth =
      attributes['aria-level'] ?? attributes['data-aria-level'];
    return createListItem({
      ...parent.list,
      depth: Math.max(
        parent.list?.depth ?? 1,
        parseInt(statedDepth, 10) || getClassDepth(classNames),
      ),
      // Quill writes every kind of list as an ol.
      isOrdered: parent.list?.isOrdered && attributes['data-list'] !== 'bullet',
      isChecked: findCheckedState([
        attributes['data-checked'],
        attributes['aria-checked'],
        attributes['data-list'],
        style['--en-checked'],
      ]),
    });
  }
  const wordMatch = style['mso-list']?.match(WORD_LIST_STYLE);
  return wordMatch
    ? createListItem({list: wordMatch[1], depth: Number(wordMatch[2])})
    : null;
}

/** PowerPoint writes no list elements, only a marker at the start of each line. */
export function isSlideMarker({style}) {
  return /bullet/.test(style['mso-special-format'] ?? '');
}

/** Returns the item that a slide marker starts in block; null for a hidden marker. */
export function parseSlideMarker({style}, block) {
  const format = style['mso-special-format'];
  return format.includes('nobullet')
    ? null
    : createListItem({
        depth: getClassDepth(block.classNames),
        isOrdered: format.includes('numbullet'),
      });
}

/** Returns the state of an element that draws a checkbox; null for other elements. */
export function parseCheckbox({name, attributes, classNames}) {
  if (name === 'input' && attributes.type?.toLowerCase() === 'checkbox') {
    return 'checked' in attributes;
  }
  if (name === 'en-todo') {
    return attributes.checked === 'true';
  }
  // Google Docs draws it as an image, and Notion as an empty div.
  if (name === 'img' && attributes['aria-roledescription'] === 'checkbox') {
    return attributes.alt === 'checked';
  }
  return findCheckedState(classNames);
}

/**
 * Classifies the marker that Word writes as text before a list item: 'bullet',
 * 'number', or 'label' if it has a word to keep, as "Chapter 1" does.
 */
export function getWordMarkerKind(marker) {
  if (/\p{L}\p{L}\s\S/u.test(marker)) {
    return 'label';
  }
  return /\p{N}|[.)]/u.test(marker) ? 'number' : 'bullet';
}
