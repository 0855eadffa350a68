import {isSlideMarker} from './list_items';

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

/** Inline elements of HTML, SVG and MathML that are drawn as boxes of their own. */
const BOX_TAGS = createNameSet('button input select text mi mn mo mtext');

const BLOCK_DISPLAY = /^(block|flex|grid|flow-root|list-item|table)/;

function isHidden(element) {
  const {name, attributes, classNames, style} = element;
  const hasHiddenAttribute = ['', 'hidden'].includes(attributes.hidden);
  return (
    HIDDEN_TAGS.has(name) ||
    (style.display ? style.display === 'none' : hasHiddenAttribute) ||
    style['mso-hide'] === 'all' ||
    isSlideMarker(element) ||
    // KaTeX repeats each formula for screen readers.
    classNames.includes('katex-mathml')
  );
}

/**
 * Returns how an element separates its text from its neighbours':
 * 'hidden', 'block' (by a line break), 'box' (by a space) or 'inline' (not).
 */
export function getElementLayout(element, parent) {
  const {name, attributes, style} = element;
  const display = style.display ?? '';
  if (parent.layout === 'hidden' || isHidden(element)) {
    return 'hidden';
  }
  if (name === 'div' && display.startsWith('inline')) {
    return display === 'inline' ? 'inline' : 'box';
  }
  const isSlackBreak = attributes['data-stringify-type'] === 'paragraph-break';
  const isPellCodeLine = name === 'code' && 'type' in attributes;
  if (BLOCK_TAGS.has(name) || isSlackBreak || isPellCodeLine) {
    return 'block';
  }
  if (BLOCK_DISPLAY.test(display)) {
    // The parts of a badge or formula do not end the sentence around it.
    return parent.isInInlineBlock ? 'box' : 'block';
  }
  const isFlexItem = /flex|grid/.test(parent.style.display ?? '');
  return BOX_TAGS.has(name) || isFlexItem || style.mayBeBlock
    ? 'box'
    : 'inline';
}
