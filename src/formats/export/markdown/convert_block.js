import {convertRuns, createHtmlNode} from './convert_runs';

const HEADING_DEPTHS_BY_ROLE = {
  bookTitle: 1,
  noteTitle: 1,
  chapter: 2,
  page: 3,
};

const isBlank = ({runs}) => runs.every(run => run.type === 'break');

function convertLines({runs, hasEmptyLastLine}) {
  const finalRuns = hasEmptyLastLine ? [{type: 'break'}] : [];
  return {type: 'paragraph', children: convertRuns([...runs, ...finalRuns])};
}

function convertParagraph(paragraph) {
  const node = isBlank(paragraph)
    ? createHtmlNode(`<p>${'<br>'.repeat(paragraph.runs.length + 1)}</p>`)
    : convertLines(paragraph);
  if (!paragraph.alignment) {
    return [node];
  }
  return [
    createHtmlNode(`<div align="${paragraph.alignment}">`),
    node,
    createHtmlNode('</div>'),
  ];
}

function convertItem({isChecked, paragraph, lists}) {
  return {
    type: 'listItem',
    checked: isChecked,
    // A lone br starts an HTML block, which only a blank line ends.
    spread: isBlank(paragraph),
    children: [convertLines(paragraph), ...lists.flatMap(convertBlock)],
  };
}

/** Returns the mdast nodes of block. */
export function convertBlock(block) {
  switch (block.type) {
    case 'heading': {
      const depth = HEADING_DEPTHS_BY_ROLE[block.role];
      return [{type: 'heading', depth, children: convertRuns(block.runs)}];
    }
    case 'pageSeparator':
      return [createHtmlNode('<!-- page -->')];
    case 'code':
      return [{type: 'code', value: block.text}];
    case 'quote':
      return [
        {type: 'blockquote', children: block.blocks.flatMap(convertBlock)},
      ];
    case 'list': {
      const children = block.items.map(convertItem);
      return [
        {type: 'list', ordered: block.isOrdered, spread: false, children},
      ];
    }
    default:
      return convertParagraph(block);
  }
}
