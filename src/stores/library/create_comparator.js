/** Compares text by the rules of language, with "Part 2" before "Part 10". */
export function createTextComparator(language) {
  return new Intl.Collator(language, {numeric: true}).compare;
}

const comparePinned = (first, second) =>
  (second.isPinned ? 1 : 0) - (first.isPinned ? 1 : 0);

/** Compares items for sortOrder. Pinned items come first; by title, untitled ones last. */
export function createComparator(sortOrder, language) {
  if (sortOrder === 'updated') {
    return (first, second) =>
      comparePinned(first, second) || second.updatedAt - first.updatedAt;
  }
  const compareText = createTextComparator(language);
  return (first, second) =>
    comparePinned(first, second) ||
    (first.title ? 0 : 1) - (second.title ? 0 : 1) ||
    compareText(first.title, second.title) ||
    second.createdAt - first.createdAt;
}
