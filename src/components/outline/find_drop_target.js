import {getPageIndex} from './create_outline_rows';

/** Converts the index of a gap between siblings to the dragged record's final index. */
function getFinalIndex(gapIndex, draggedIndex) {
  return gapIndex > draggedIndex ? gapIndex - 1 : gapIndex;
}

function findChapterTarget(rows, draggedRow, {rowIndex, fraction}) {
  const {chapterIndex, indexInSection, section} = rows[rowIndex];
  const firstRowIndex = rowIndex - indexInSection;
  const isCollapsed = rows[firstRowIndex].isLastInSection;
  const rowCount = isCollapsed ? 1 : section.pages.length + 2;
  const isAfter = indexInSection + fraction > rowCount / 2;
  const gapIndex = isAfter ? chapterIndex + 1 : chapterIndex;
  const index = getFinalIndex(gapIndex, draggedRow.chapterIndex);
  if (index === draggedRow.chapterIndex) {
    return null;
  }
  return {
    destination: {index},
    rowKey: rows[isAfter ? firstRowIndex + rowCount - 1 : firstRowIndex].key,
    position: isAfter ? 'below' : 'above',
  };
}

function findPageGap(row, fraction) {
  const pageCount = row.section.pages.length;
  switch (row.type) {
    case 'chapter':
      return row.isLastInSection
        ? {gapIndex: pageCount, position: 'inside'}
        : {gapIndex: 0, position: 'below'};
    case 'page':
      return fraction > 0.5
        ? {gapIndex: getPageIndex(row) + 1, position: 'below'}
        : {gapIndex: getPageIndex(row), position: 'above'};
    default:
      return {gapIndex: pageCount, position: 'above'};
  }
}

function findPageTarget(rows, draggedRow, {rowIndex, fraction}) {
  const row = rows[rowIndex];
  const {gapIndex, position} = findPageGap(row, fraction);
  const isSameChapter = row.chapterIndex === draggedRow.chapterIndex;
  const draggedIndex = getPageIndex(draggedRow);
  const index = isSameChapter
    ? getFinalIndex(gapIndex, draggedIndex)
    : gapIndex;
  if (isSameChapter && index === draggedIndex) {
    return null;
  }
  return {
    destination: {chapter: row.section.chapter, index},
    rowKey: row.key,
    position,
  };
}

/**
 * Returns where draggedRow goes if it is released at pointer, which is
 * {rowIndex, fraction of that row's height}, or null if it stays where it is.
 *
 * The result's destination is {index} for a chapter and {chapter, index} for a
 * page. The indicator is drawn at position ('above', 'below' or 'inside') of
 * the row rowKey.
 */
export function findDropTarget(rows, draggedRow, pointer) {
  return draggedRow.type === 'chapter'
    ? findChapterTarget(rows, draggedRow, pointer)
    : findPageTarget(rows, draggedRow, pointer);
}
