/** Returns one string for each live chapter of a book, such as 'One: a b'. */
export function describeOutline({bookStore}, bookId) {
  return bookStore
    .getSections(bookId)
    .map(({chapter, pages}) =>
      [`${chapter.title}:`, ...pages.map(page => page.title)].join(' '),
    );
}
