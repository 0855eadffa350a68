/**
 * Returns the entries that contain every term in their title, body or attachment
 * names: first title matches, then bodies with the exact phrase, then the rest.
 */
export function matchEntries(entries, bodyIndex, {terms, phrase}) {
  if (terms.length === 0) {
    return [];
  }
  const titleMatches = [];
  const phraseMatches = [];
  const otherMatches = [];

  for (const entry of entries) {
    const {record, foldedTitle, attachments} = entry;
    const {foldedText} = bodyIndex.getBody(record);
    const containsTerm = term =>
      foldedTitle.includes(term) ||
      foldedText.includes(term) ||
      attachments.some(attachment => attachment.foldedText.includes(term));

    if (!terms.every(containsTerm)) {
      continue;
    }
    if (terms.every(term => foldedTitle.includes(term))) {
      titleMatches.push(entry);
    } else if (phrase !== terms[0] && foldedText.includes(phrase)) {
      phraseMatches.push(entry);
    } else {
      otherMatches.push(entry);
    }
  }
  return titleMatches.concat(phraseMatches, otherMatches);
}
