import {groupAdjacent} from '../group_adjacent';
import {NO_MARKS} from '../paragraph';

/** The number of columns that a Word table can have. */
const MAX_TAB_COUNT = 63;

/** A row of a layout table has several blocks in a cell; a data row does not. */
function isDataRow(paragraphs) {
  return paragraphs.every(
    ({cell, item, codeBlock}, index) =>
      cell && cell !== paragraphs[index - 1]?.cell && !item && !codeBlock,
  );
}

function joinCells(paragraphs) {
  const runs = paragraphs.flatMap((paragraph, index) => {
    const previousIndex = paragraphs[index - 1]?.cell.index ?? 0;
    const tabCount = Math.min(
      Math.abs(paragraph.cell.index - previousIndex),
      MAX_TAB_COUNT,
    );
    const separator = {marks: NO_MARKS, text: '\t'.repeat(tabCount)};
    return tabCount > 0 ? [separator, ...paragraph.runs] : paragraph.runs;
  });
  return {...paragraphs[0], runs, alignment: null, headingLevel: null};
}

/** Replaces the cells of each data row by one paragraph with a tab between cells. */
export function joinTableRows(paragraphs) {
  return groupAdjacent(paragraphs, ({cell}) => cell?.row).flatMap(group =>
    group.length > 1 && isDataRow(group) ? [joinCells(group)] : group,
  );
}
