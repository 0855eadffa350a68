export const BLOCK_SELECTOR = 'section, div, p, ul, ol, li, blockquote, pre';

/**
 * Calls visit(parent, inlineNodes) for each paragraph under parent, in order:
 * each sequence of inline nodes between blocks, and each block with no nodes.
 */
export function walkParagraphs(parent, visit) {
  let inlineNodes = [];
  for (const node of parent.childNodes) {
    if (node.nodeType === Node.ELEMENT_NODE && node.matches(BLOCK_SELECTOR)) {
      if (inlineNodes.length > 0) {
        visit(parent, inlineNodes);
      }
      inlineNodes = [];
      walkParagraphs(node, visit);
    } else {
      inlineNodes.push(node);
    }
  }
  if (inlineNodes.length > 0 || !parent.hasChildNodes()) {
    visit(parent, inlineNodes);
  }
}
