import {NO_MARKS} from '../paragraph';
import {getElementLayout} from './element_layout';
import {getElementMarks} from './element_marks';
import {parseList, parseListItem} from './list_items';
import {getWhiteSpaceMode} from './source_text';

/** Word and code viewers write one block per line, so adjacent ones are merged. */
const MERGED_CODE_BLOCK = {};

const ALIGNMENT = /^(?:-\w+-)?(center|right|justify|left|start)$/;

export function createRootContext() {
  return {
    name: '',
    style: {},
    layout: 'block',
    block: {keepsBlankText: false, classNames: []},
    marks: NO_MARKS,
    whiteSpaceMode: 'typed',
    isPreformatted: false,
    isInInlineBlock: false,
    isWordMarker: false,
    alignment: null,
    headingLevel: null,
    quote: null,
    codeBlock: null,
    list: null,
    item: null,
    row: null,
    cell: null,
  };
}

function getAlignment({name, attributes, style}, parent) {
  // A table's alignment positions the table and not the text of its cells.
  if (name === 'table') {
    return null;
  }
  // A nested item is aligned independently of its parent item.
  const inheritedAlignment =
    name === 'li' && parent.item ? null : parent.alignment;
  const value = style['text-align'] ?? attributes.align?.toLowerCase() ?? name;
  const alignment = value.match(ALIGNMENT)?.[1] ?? inheritedAlignment;
  return alignment === 'start' ? null : alignment;
}

function getHeadingLevel({name, attributes, classNames}) {
  if (classNames.includes('msotitle')) {
    return 1;
  }
  if (attributes.role === 'heading') {
    return Number(attributes['aria-level']) || 2;
  }
  return /^h[1-6]$/.test(name) ? Number(name[1]) : null;
}

function isCodeContainer({name, style}, marks) {
  return (
    name === 'pre' ||
    style['--en-codeblock'] === 'true' ||
    (name !== 'li' && style['white-space'] === 'pre' && marks.code)
  );
}

/** A list item holds no quote or code block, and a code block holds only text. */
function enterContainer(context, element, parent) {
  if (parent.isPreformatted) {
    return;
  }
  context.list = parseList(element, parent) ?? parent.list;
  context.item = parseListItem(element, parent) ?? parent.item;
  if (isCodeContainer(element, context.marks)) {
    context.isPreformatted = true;
    context.marks.code = true;
    context.codeBlock = context.item ? null : MERGED_CODE_BLOCK;
  } else if (element.name === 'blockquote' && !context.item) {
    context.quote ??= {};
  }
}

function enterTablePart(context, {name}) {
  if (name === 'tr') {
    context.row = {cellCount: 0};
  } else if ((name === 'td' || name === 'th') && context.row) {
    context.cell = {row: context.row, index: context.row.cellCount};
    context.row.cellCount += 1;
  }
}

/** Returns the formats and containers that apply to the content of element. */
export function createElementContext(element, parent) {
  const layout = getElementLayout(element, parent);
  const context = {
    ...parent,
    name: element.name,
    style: element.style,
    layout,
    isInInlineBlock:
      parent.isInInlineBlock || /^inline-/.test(element.style.display ?? ''),
    marks: getElementMarks(element, parent.marks),
    whiteSpaceMode: getWhiteSpaceMode(element, layout, parent.whiteSpaceMode),
    isWordMarker: parent.isWordMarker || element.style['mso-list'] === 'ignore',
    isTaskCheckbox: false,
  };
  if (layout === 'block') {
    context.block = {
      keepsBlankText: ['p', 'li'].includes(element.name),
      classNames: element.classNames,
    };
    context.isInInlineBlock = false;
    context.isWordMarker = false;
    context.alignment = getAlignment(element, parent);
    context.headingLevel = getHeadingLevel(element) ?? parent.headingLevel;
    enterContainer(context, element, parent);
    enterTablePart(context, element);
  } else if (element.name === 'code' && parent.name === 'pre') {
    context.codeBlock &&= {};
  }
  if (context.headingLevel) {
    context.marks.b = true;
  }
  return context;
}
