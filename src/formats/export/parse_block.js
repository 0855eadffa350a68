import unescape from 'lodash/unescape';
import {splitBlocks} from '../html/split_blocks';
import {isRightToLeftText} from './text_direction';

// Canonical HTML escapes every literal angle bracket and quotes every attribute.
const START_TAG = /^<(\w+)([^>]*)>/;
const INLINE_TOKEN = /<(\/?)(\w+)([^>]*)>|[^<]+/g;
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

function createElementRun(tagName, attributes, resolveImage) {
  switch (tagName) {
    case 'br':
      return {type: 'break'};
    case 'img':
      return resolveImage({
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

function parseParagraph(inlineHtml, {style}, resolveImage) {
  const runs = [];
  const openRunLists = [runs];
  let plainText = '';
  for (const match of inlineHtml.matchAll(INLINE_TOKEN)) {
    const [token, endTagSlash, tagName, attributeSource] = match;
    if (endTagSlash) {
      openRunLists.pop();
    } else if (tagName) {
      const attributes = parseAttributes(attributeSource);
      const run = createElementRun(tagName, attributes, resolveImage);
      openRunLists.at(-1).push(run);
      if (run.runs) {
        openRunLists.push(run.runs);
      }
    } else {
      const text = unescape(token);
      openRunLists.at(-1).push({type: 'text', text});
      plainText += text;
    }
  }
  // A final br starts no line: it only gives an empty last line its height.
  const hasEmptyLastLine = runs.at(-1)?.type === 'break';
  return {
    type: 'paragraph',
    alignment: style?.slice('text-align:'.length) ?? null,
    isRightToLeft: isRightToLeftText(plainText),
    hasEmptyLastLine,
    runs: hasEmptyLastLine ? runs.slice(0, -1) : runs,
  };
}

function parseListItem(itemHtml, resolveImage) {
  const {attributes, innerHtml} = parseElement(itemHtml);
  const inlineHtml = innerHtml.slice(0, innerHtml.search(NESTED_LIST_START));
  const checkedValue = attributes['data-checked'];
  return {
    isChecked: checkedValue ? checkedValue === 'true' : null,
    paragraph: parseParagraph(inlineHtml, attributes, resolveImage),
    lists: parseChildren(innerHtml.slice(inlineHtml.length), resolveImage),
  };
}

function parseChildren(html, resolveImage) {
  return splitBlocks(html).map(child => parseBlock(child, resolveImage));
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
 * resolveImage({mediaId, width, height, alt}) returns.
 */
export function parseBlock(blockHtml, resolveImage) {
  const {tagName, attributes, innerHtml} = parseElement(blockHtml);
  switch (tagName) {
    case 'pre': {
      const text = unescape(innerHtml.replace(CODE_TAG, '')).replace(/\n$/, '');
      return {type: 'code', isRightToLeft: false, text};
    }
    case 'blockquote': {
      const blocks = parseChildren(innerHtml, resolveImage);
      return {type: 'quote', isRightToLeft: blocks[0].isRightToLeft, blocks};
    }
    case 'ol':
    case 'ul': {
      const items = splitBlocks(innerHtml).map(itemHtml =>
        parseListItem(itemHtml, resolveImage),
      );
      const {isRightToLeft} = items[0].paragraph;
      return {type: 'list', isOrdered: tagName === 'ol', isRightToLeft, items};
    }
    default:
      return parseParagraph(innerHtml, attributes, resolveImage);
  }
}
