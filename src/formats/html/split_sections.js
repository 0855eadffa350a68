import {getParagraphLength} from './split_body';

const SECTION_LENGTH = 8192;

/** Returns null for a nested item, and for one that continues the preceding list. */
function getTopLevelList({depth, list}) {
  return depth === 1 ? list : null;
}

function sharesList(item, previousItem) {
  const lists = [item, previousItem].map(getTopLevelList);
  return lists.includes(null) || lists[0] === lists[1];
}

function sharesBlock({item, quote, codeBlock}, previous) {
  return (
    (quote && previous.quote) ||
    (codeBlock && previous.codeBlock) ||
    (item && previous.item && sharesList(item, previous.item))
  );
}

/** Cuts paragraphs between top-level blocks, into sections that serialize quickly. */
export function splitSections(paragraphs) {
  const sections = [[]];
  let sectionLength = 0;
  paragraphs.forEach((paragraph, index) => {
    const isFull = sectionLength >= SECTION_LENGTH;
    if (isFull && !sharesBlock(paragraph, paragraphs[index - 1])) {
      sections.push([]);
      sectionLength = 0;
    }
    sections.at(-1).push(paragraph);
    sectionLength += getParagraphLength(paragraph);
  });
  return sections;
}
