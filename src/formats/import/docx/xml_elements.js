import {DomUtils, parseDocument} from 'htmlparser2';

/** Parses xml and returns all of its elements named tagName. */
export function parseElements(xml, tagName) {
  return DomUtils.getElementsByTagName(
    tagName,
    parseDocument(xml, {xmlMode: true}),
  );
}

/** Returns the first child of element named tagName; element may be undefined. */
export function findChild(element, tagName) {
  return element?.children.find(({name}) => name === tagName);
}
