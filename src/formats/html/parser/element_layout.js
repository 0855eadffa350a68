const createNameSet = names => new Set(names.trim().split(/\s+/));

const HIDDEN_TAGS = createNameSet(`
  annotation annotation-xml datalist desc iframe metadata noembed noframes
  noscript script style template title xml
`);

const BLOCK_TAGS = createNameSet(`
  address article aside blockquote body caption center dd details dialog dir
  div dl dt en-note fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6
  header hgroup hr html legend li listing main menu nav ol option p plaintext
  pre search section summary table tbody td textarea tfoot th thead tr ul xmp
`);

/** Inline elements that are drawn as boxes of their own; `text` is SVG's. */
const BOX_TAGS = createNameSet('button input select text');

const BLOCK_DISPLAY = /^(block|flex|grid|flow-root|list-item|table)/;

/**
 * Returns how an element separates its text from its neighbours':
 * 'hidden', 'block' (by a line break), 'box' (by a space) or 'inline' (not).
 */
export function getElementLayout({name, attributes, style}, parentStyle) {
  const display = style.display ?? '';
  if (
    HIDDEN_TAGS.has(name) ||
    display === 'none' ||
    style['mso-hide'] === 'all' ||
    attributes.hidden === ''
  ) {
    return 'hidden';
  }
  if (name === 'div' && display.startsWith('inline')) {
    return display === 'inline' ? 'inline' : 'box';
  }
  const isSlackBreak = attributes['data-stringify-type'] === 'paragraph-break';
  const isPellCodeLine = name === 'code' && 'type' in attributes;
  if (
    BLOCK_TAGS.has(name) ||
    BLOCK_DISPLAY.test(display) ||
    isSlackBreak ||
    isPellCodeLine
  ) {
    return 'block';
  }
  const isFlexItem = /flex|grid/.test(parentStyle.display ?? '');
  return BOX_TAGS.has(name) || isFlexItem ? 'box' : 'inline';
}
