import escape from 'lodash/escape';
import {groupAdjacent} from './group_adjacent';
import {getCanonicalAlignment, getParagraphText, NO_MARKS} from './paragraph';
import {sanitizeBody} from './sanitize_body';
import {serializeAttribute, serializeRuns} from './serialize_runs';

const LINE_BREAK_RUN = {marks: NO_MARKS, text: '\n'};

function serializeAlignment(paragraph) {
  const alignment = getCanonicalAlignment(paragraph, paragraph.alignment);
  return alignment
    ? serializeAttribute('style', `text-align:${alignment}`)
    : '';
}

function serializeParagraph(paragraph) {
  const content = serializeRuns(paragraph.runs);
  return `<p${serializeAlignment(paragraph)}>${content}</p>`;
}

function serializeCodeBlock(paragraphs) {
  const text = paragraphs.map(getParagraphText).join('\n');
  const isLastLineEmpty = text === '' || text.endsWith('\n');
  return `<pre><code>${escape(text)}${
    isLastLineEmpty ? '\n' : ''
  }</code></pre>`;
}

/**
 * Returns one paragraph per list item. An item's later paragraphs become lines
 * of the item written last, which keeps both the word order and the numbering.
 */
function mergeItemParagraphs(paragraphs) {
  const seenItems = new Set();
  const merged = [];
  for (const paragraph of paragraphs) {
    if (seenItems.has(paragraph.item)) {
      const {runs} = merged.at(-1);
      runs.push(LINE_BREAK_RUN);
      paragraph.runs.forEach(run => runs.push(run));
    } else {
      seenItems.add(paragraph.item);
      merged.push({...paragraph, runs: [...paragraph.runs]});
    }
  }
  return merged;
}

function isItemOfList(item, tag, openList) {
  return (
    tag === openList.tag && (item.list === null || item.list === openList.list)
  );
}

/** An item is nested one level below its parent, whatever depths it skips. */
function serializeLists(paragraphs) {
  const openLists = [];
  const closeList = () => `</li></${openLists.pop().tag}>`;
  let html = '';

  for (const paragraph of mergeItemParagraphs(paragraphs)) {
    const {item} = paragraph;
    const tag = item.isOrdered && item.isChecked === null ? 'ol' : 'ul';
    while (openLists.at(-1)?.depth > item.depth) {
      html += closeList();
    }
    const hasSibling = openLists.at(-1)?.depth === item.depth;
    if (hasSibling && isItemOfList(item, tag, openLists.at(-1))) {
      html += '</li>';
    } else {
      html += hasSibling ? `${closeList()}<${tag}>` : `<${tag}>`;
      openLists.push({tag, list: item.list, depth: item.depth});
    }
    const checkedAttribute = serializeAttribute('data-checked', item.isChecked);
    html += `<li${checkedAttribute}${serializeAlignment(paragraph)}>`;
    html += serializeRuns(paragraph.runs);
  }
  while (openLists.length > 0) {
    html += closeList();
  }
  return html;
}

function serializeBlocks(paragraphs) {
  const getBlockKey = ({item, codeBlock}) => (item ? 'list' : codeBlock);
  const blocks = groupAdjacent(paragraphs, getBlockKey).map(group => {
    if (group[0].item) {
      return serializeLists(group);
    }
    if (group[0].codeBlock) {
      return serializeCodeBlock(group);
    }
    return group.map(serializeParagraph).join('');
  });
  return blocks.join('');
}

/** Returns the canonical HTML of any slice of the parser's paragraphs. */
export function serializeParagraphs(paragraphs) {
  const sections = groupAdjacent(paragraphs, ({quote}) => quote).map(group => {
    const html = serializeBlocks(group);
    return group[0].quote ? `<blockquote>${html}</blockquote>` : html;
  });
  return sanitizeBody(sections.join(''));
}
