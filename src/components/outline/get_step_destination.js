import {getPageIndex} from './create_outline_rows';

/**
 * Returns the destination one position up (step -1) or down (step 1) from row,
 * or null at either end of the book. A page continues into the adjacent chapter.
 * Step 0 gives the row's own position.
 */
export function getStepDestination(sections, row, step) {
  const adjacentSection = sections[row.chapterIndex + step];
  if (row.type === 'chapter') {
    return adjacentSection ? {index: row.chapterIndex + step} : null;
  }

  const index = getPageIndex(row) + step;
  if (row.section.pages[index]) {
    return {chapter: row.section.chapter, index};
  }
  if (!adjacentSection) {
    return null;
  }
  const {chapter, pages} = adjacentSection;
  return {chapter, index: step < 0 ? pages.length : 0};
}
