import {useNavigation} from '@react-navigation/native';
import {useCallback, useLayoutEffect, useMemo, useRef} from 'react';
import {BookMenuButton} from './book_menu_button';
import {createOutlineRows} from './create_outline_rows';
import {OutlineContext} from './outline_context';
import {OutlineHeader} from './outline_header';
import {OutlineList} from './outline_list';
import {useCollapsedChapters} from './use_collapsed_chapters';
import {useHeaderTitle} from './use_header_title';
import {useRowHighlight} from './use_row_highlight';

/** Holds the view state that a book's header, rows and menu share. */
export function BookOutline({book, sections, initialChapterId, isNew}) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const handleScroll = useHeaderTitle(book);
  const {collapsedIds, toggleChapter, expandChapter, isAnyExpanded, toggleAll} =
    useCollapsedChapters(sections, initialChapterId);
  const rows = useMemo(
    () => createOutlineRows(sections, collapsedIds),
    [collapsedIds, sections],
  );
  const {highlightedKey, highlightRow, handleListLoad} = useRowHighlight({
    listRef,
    rows,
    initialKey: initialChapterId,
  });

  const outline = useMemo(
    () => ({
      bookId: book.id,
      sections,
      toggleChapter,
      revealRecord(record) {
        if (record.chapterId) {
          expandChapter(record.chapterId);
        }
        highlightRow(record.id);
      },
    }),
    [book.id, expandChapter, highlightRow, sections, toggleChapter],
  );

  // The rows above the viewport change too, so the list must find its chapter again.
  const handleToggleAll = useCallback(() => {
    const {startIndex, endIndex} = listRef.current.computeVisibleIndices();
    toggleAll();
    if (startIndex > 0) {
      const middleRow = rows[Math.floor((startIndex + endIndex) / 2)];
      highlightRow(middleRow.section.chapter.id);
    }
  }, [highlightRow, rows, toggleAll]);

  // The navigator renders the header outside this component.
  const renderMenuButton = useCallback(
    () => (
      <OutlineContext value={outline}>
        <BookMenuButton
          book={book}
          isAnyExpanded={isAnyExpanded}
          onToggleAll={handleToggleAll}
        />
      </OutlineContext>
    ),
    [book, handleToggleAll, isAnyExpanded, outline],
  );

  useLayoutEffect(() => {
    navigation.setOptions({headerRight: renderMenuButton});
  }, [navigation, renderMenuButton]);

  return (
    <OutlineContext value={outline}>
      <OutlineList
        listRef={listRef}
        rows={rows}
        header={<OutlineHeader book={book} isNew={isNew} />}
        highlightedKey={highlightedKey}
        onLoad={handleListLoad}
        onScroll={handleScroll}
      />
    </OutlineContext>
  );
}
