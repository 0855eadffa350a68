import {getParagraphLength} from './split_body';

const SECTION_LENGTH = 8192;

function sharesBlock(paragraph, previous) {
  return ['item', 'quote', 'codeBlock'].some(
    container => paragraph[container] && previous[container],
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
