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
  const titles = entries.map(entry => entry.foldedTitle);
  const names = entries.map(entry => entry.foldedNames);
  const allIndexes = [...entries.keys()];

  function findCandidates(terms) {
    return terms.reduce((indexes, term) => {
      const candidateFlags = bodyIndex.flagCandidates(term);
      return indexes.filter(
        index => candidateFlags[textIds[index]] || names[index].includes(term),
      );
    }, allIndexes);
  }

  return function matchEntries({terms, phrase}) {
    if (terms.length === 0) {
      return [];
    }
    const isPhrase = phrase.includes(' ');
    const titleMatches = [];
    const phraseMatches = [];
    const otherMatches = [];

    findCandidates(terms).forEach(index => {
      let isTitleMatch = true;
      for (let termIndex = 0; termIndex < terms.length; termIndex++) {
        const term = terms[termIndex];
        if (!titles[index].includes(term)) {
          isTitleMatch = false;
          if (!texts[index].includes(term) && !names[index].includes(term)) {
            return;
          }
        }
      }
      if (isTitleMatch) {
        titleMatches.push(entries[index]);
      } else if (isPhrase && texts[index].includes(phrase)) {
        phraseMatches.push(entries[index]);
      } else {
        otherMatches.push(entries[index]);
      }
    });
    return titleMatches.concat(phraseMatches, otherMatches);
  };
}
