import unescape from 'lodash/unescape';
import {getTextDirection} from '../../utils/text_direction';
import {splitBlocks} from '../html/split_blocks';

// Canonical HTML escapes every literal angle bracket and quotes every attribute.
const START_TAG = /^<(\w+)([^>]*)>/;
const ATTRIBUTE = /([\w-]+)="([^"]*)"/g;
const NESTED_LIST_START = /<[uo]l>|$/;
const CODE_TAG = /<\/?code>/g;

function parseAttributes(source) {
  const attributes = {};
  if (source) {
    for (const [, name, value] of source.matchAll(ATTRIBUTE)) {
      attributes[name] = unescape(value);
    }
  }
  return attributes;
}

function parseElement(html) {
  const [startTag, tagName, attributeSource] = START_TAG.exec(html);
  return {
    tagName,
    attributes: parseAttributes(attributeSource),
    innerHtml: html.slice(startTag.length, html.lastIndexOf('<')),
  };
}

function createElementRun(tagSource, scope) {
  const [tagName] = tagSource.split(' ', 1);
  const attributes = parseAttributes(tagSource.slice(tagName.length));
  switch (tagName) {
    case 'br':
      return {type: 'break'};
    case 'img':
      return scope.resolveImage({
        mediaId: attributes.src.slice('media:'.length),
        width: Number(attributes.width) || null,
        height: Number(attributes.height) || null,
        alt: attributes.alt ?? '',
      });
    case 'a':
      return {type: 'link', url: attributes.href, runs: []};
    default:
      return {type: 'mark', tagName, runs: []};
  }
}

function parseParagraph(inlineHtml, {style}, scope) {
  const runs = [];
  const openRunLists = [runs];
  let direction = null;
  // Each part is the content of a tag, which the first lacks, and the text after it.
  for (const part of `>${inlineHtml}`.split('<')) {
    const [tagSource, escapedText] = part.split('>');
    if (tagSource.startsWith('/')) {
      openRunLists.pop();
    } else if (tagSource) {
      const run = createElementRun(tagSource, scope);
      openRunLists.at(-1).push(run);
      if (run.runs) {
        openRunLists.push(run.runs);
      }
    }
    if (escapedText) {
      const text = unescape(escapedText);
      openRunLists.at(-1).push({type: 'text', text});
      direction ??= getTextDirection(text);
    }
  }
  scope.direction = direction ?? scope.direction;
  // A final br starts no line: it only gives an empty last line its height.
  const hasEmptyLastLine = runs.at(-1)?.type === 'break';
  return {
    type: 'paragraph',
    alignment: style?.slice('text-align:'.length) ?? null,
    isRightToLeft: scope.direction === 'rtl',
    hasEmptyLastLine,
    runs: hasEmptyLastLine ? runs.slice(0, -1) : runs,
  };
}

function parseListItem(itemHtml, scope) {
  const {attributes, innerHtml} = parseElement(itemHtml);
  const inlineHtml = innerHtml.slice(0, innerHtml.search(NESTED_LIST_START));
  const checkedValue = attributes['data-checked'];
  return {
    isChecked: checkedValue ? checkedValue === 'true' : null,
    paragraph: parseParagraph(inlineHtml, attributes, scope),
    lists: parseChildren(innerHtml.slice(inlineHtml.length), scope),
  };
}

function parseChildren(html, scope) {
  return splitBlocks(html).map(child => parseBlock(child, scope));
}

/**
 * Parses one top-level block of canonical HTML. Every block has isRightToLeft.
 *
 * Blocks: {type: 'paragraph', alignment, hasEmptyLastLine, runs},
 * {type: 'code', text}, {type: 'quote', blocks} and {type: 'list', isOrdered,
 * items}. An item is {isChecked, paragraph, lists}, where isChecked is null
 * unless it is a task.
 *
 * Runs: {type: 'text', text}, {type: 'break'}, {type: 'link', url, runs},
 * {type: 'mark', tagName, runs}, and for each img the run that
 * scope.resolveImage({mediaId, width, height, alt}) returns.
 *
 * The blocks of one body share a scope, whose direction each paragraph updates:
 * as in the editor, a paragraph without letters keeps the direction above it.
 */
export function parseBlock(blockHtml, scope = {}) {
  const {tagName, attributes, innerHtml} = parseElement(blockHtml);
  switch (tagName) {
    case 'pre': {
      const text = unescape(innerHtml.replace(CODE_TAG, '')).replace(/\n$/, '');
      scope.direction = 'ltr';
      return {type: 'code', isRightToLeft: false, text};
    }
    case 'blockquote': {
      const blocks = parseChildren(innerHtml, scope);
      return {type: 'quote', isRightToLeft: blocks[0].isRightToLeft, blocks};
    }
    case 'ol':
    case 'ul': {
      const items = splitBlocks(innerHtml).map(itemHtml =>
        parseListItem(itemHtml, scope),
      );
      const {isRightToLeft} = items[0].paragraph;
      return {type: 'list', isOrdered: tagName === 'ol', isRightToLeft, items};
    }
    default:
      return parseParagraph(innerHtml, attributes, scope);
  }
}
