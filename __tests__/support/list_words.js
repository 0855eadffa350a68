/** Returns the parts of text that white space separates. */
export function listWords(text) {
  return text.match(/\S+/g) ?? [];
}
