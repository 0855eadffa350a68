import {createContext, useContext} from 'react';

export const OutlineContext = createContext(null);

/** Returns {bookId, sections, toggleChapter(chapterId), revealRecord(record)}. */
export function useOutline() {
  return useContext(OutlineContext);
}
