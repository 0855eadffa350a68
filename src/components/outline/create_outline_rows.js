/**
 * Returns the list rows of sections. Each is {type, key, record, section,
 * chapterIndex, indexInSection, isLastInSection}. An expanded chapter is
 * followed by its 'page' rows and one 'addPage' row, which has no record.
 */
export function createOutlineRows(sections, collapsedIds) {
  const collapsedIdSet = new Set(collapsedIds);

  return sections.flatMap((section, chapterIndex) => {
    const {chapter, pages} = section;
    const rows = [{type: 'chapter', key: chapter.id, record: chapter}];
    if (!collapsedIdSet.has(chapter.id)) {
      pages.forEach(page =>
        rows.push({type: 'page', key: page.id, record: page}),
      );
      rows.push({type: 'addPage', key: `${chapter.id}/addPage`, record: null});
    }
    return rows.map((row, indexInSection) =>
      Object.assign(row, {
        section,
        chapterIndex,
        indexInSection,
        isLastInSection: indexInSection === rows.length - 1,
      }),
    );
  });
}

/** Returns the index of a 'page' row among the pages of its chapter. */
export function getPageIndex(row) {
  return row.indexInSection - 1;
}
