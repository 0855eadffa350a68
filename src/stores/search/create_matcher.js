import {createSubstringTable} from './substring_table';

/**
 * Returns matchEntries({terms, phrase}), which returns the entries that have
 * every term in their title, body or attachment names: first title matches, then
 * bodies with the exact phrase, then the rest.
 */
export function createMatcher(entries, bodyIndex) {
  // A pass over flat arrays is several times faster than one over linked objects.
  const bodies = entries.map(entry => bodyIndex.getBody(entry.record));
  const texts = bodies.map(body => body.foldedText);
  const textIds = bodies.map(body => body.textId);
  const allIndexes = [...entries.keys()];
  const titleTable = createSubstringTable();
  const attachmentTable = createSubstringTable();
  entries.forEach(({foldedTitle, attachments}, index) => {
    titleTable.addValue(foldedTitle, index);
    attachments.forEach(({foldedText}) =>
      attachmentTable.addValue(foldedText, index),
    );
  });

  function findMatches(terms) {
    const titleTermCounts = new Uint8Array(entries.length);
    let matchIndexes = terms.length > 0 ? allIndexes : [];
    for (const term of terms) {
      const bodyFlags = bodyIndex.flagMatches(term);
      const nameFlags = new Uint8Array(entries.length);
      titleTable.findValues(term).forEach(index => {
        nameFlags[index] = 1;
        titleTermCounts[index] += 1;
      });
      attachmentTable.findValues(term).forEach(index => (nameFlags[index] = 1));
      matchIndexes = matchIndexes.filter(
        index => bodyFlags[textIds[index]] || nameFlags[index],
      );
    }
    return {matchIndexes, titleTermCounts};
  }

  return function matchEntries({terms, phrase}) {
    const {matchIndexes, titleTermCounts} = findMatches(terms);
    const termCount = terms.length;
    const hasSeveralWords = phrase.includes(' ');
    const titleMatches = [];
    const phraseMatches = [];
    const otherMatches = [];

    matchIndexes.forEach(index => {
      if (titleTermCounts[index] === termCount) {
        titleMatches.push(entries[index]);
      } else if (hasSeveralWords && texts[index].includes(phrase)) {
        phraseMatches.push(entries[index]);
      } else {
        otherMatches.push(entries[index]);
      }
    });
    return titleMatches.concat(phraseMatches, otherMatches);
  };
}
