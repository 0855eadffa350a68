const BLOCK_TAG = /<(\/?)(?:p|ul|ol|li|blockquote|pre)\b[^>]*>/g;

/**
 * Returns the top-level blocks of canonicalHtml. Given the content of a list or
 * a quote, it returns that element's children.
 */
export function splitBlocks(canonicalHtml) {
  const blocks = [];
  let depth = 0;
  let startIndex = 0;
  for (const match of canonicalHtml.matchAll(BLOCK_TAG)) {
    const isEndTag = match[1] === '/';
    depth += isEndTag ? -1 : 1;
    if (depth === 0) {
      const endIndex = match.index + match[0].length;
      blocks.push(canonicalHtml.slice(startIndex, endIndex));
      startIndex = endIndex;
    }
  }
  return blocks;
}
