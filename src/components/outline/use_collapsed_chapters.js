import difference from 'lodash/difference';
import without from 'lodash/without';
import xor from 'lodash/xor';
import {useCallback, useState} from 'react';

/** A longer book opens as a table of contents. */
const MAX_INITIALLY_EXPANDED_COUNT = 10;

const listChapterIds = sections => sections.map(({chapter}) => chapter.id);

/** The chapter initialChapterId, and any chapter added later, starts expanded. */
export function useCollapsedChapters(sections, initialChapterId) {
  const [collapsedIds, setCollapsedIds] = useState(() =>
    sections.length > MAX_INITIALLY_EXPANDED_COUNT
      ? without(listChapterIds(sections), initialChapterId)
      : [],
  );
  const isAnyExpanded =
    difference(listChapterIds(sections), collapsedIds).length > 0;

  const toggleChapter = useCallback(
    chapterId => setCollapsedIds(ids => xor(ids, [chapterId])),
    [],
  );
  const expandChapter = useCallback(
    chapterId => setCollapsedIds(ids => without(ids, chapterId)),
    [],
  );
  const toggleAll = useCallback(
    () => setCollapsedIds(isAnyExpanded ? listChapterIds(sections) : []),
    [isAnyExpanded, sections],
  );

  return {collapsedIds, toggleChapter, expandChapter, isAnyExpanded, toggleAll};
}
