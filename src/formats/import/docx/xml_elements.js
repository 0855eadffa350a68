import {DomUtils, parseDocument} from 'htmlparser2';
import memoize from 'lodash/memoize';
import unescape from 'lodash/unescape';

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

/** Returns the w:val attribute of the first child of element named tagName. */
export function getChildValue(element, tagName) {
  return findChild(element, tagName)?.attribs['w:val'];
}

/**
 * Returns findElement(id) for the sibling elements of xml named tagName; the
 * first group of idPattern is an element's id. Most definitions in a document
 * are unused, so each is parsed on first use.
 */
export function indexElements(xml, tagName, idPattern) {
  const tagStart = `<${tagName} `;
  const xmlById = new Map(
    xml
      .split(tagStart)
      .map(rest => [unescape(rest.match(idPattern)?.[1]), tagStart + rest]),
  );
  return memoize(id => parseElements(xmlById.get(id) ?? '', tagName)[0]);
}
