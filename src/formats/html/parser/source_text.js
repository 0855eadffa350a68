/** Control characters and lone surrogates, which XML exports cannot hold. */
const INVALID_CHARACTER =
  // eslint-disable-next-line no-control-regex
  /([\ud800-\udbff][\udc00-\udfff])|[\0-\x08\x0e-\x1f\ud800-\udfff\ufffe\uffff]|([\v\f])/g;

/** The tags that the editor writes around a writer's own spaces. */
const EDITOR_BLOCK_TAGS = ['p', 'div', 'ul', 'ol', 'li', 'blockquote'];
const PREFORMATTED_TAGS = ['pre', 'listing', 'plaintext', 'textarea', 'xmp'];

/** A vertical tab or form feed separates words, so it becomes a newline. */
export function removeInvalidCharacters(text) {
  return text.replace(INVALID_CHARACTER, (match, surrogatePair, separator) =>
    separator ? '\n' : surrogatePair ?? '',
  );
}

/**
 * Returns what white space means inside an element:
 * - 'typed': spaces and tabs are content, unless they surround a newline
 * - 'collapsed': any sequence is one space, as on a web page
 * - 'preserved': spaces, tabs and newlines are all content
 * - 'encoded': Word and Apple's apps wrote plain spaces as no-break spaces
 */
export function getWhiteSpaceMode(element, layout, parentMode) {
  const {name, classNames, style} = element;
  if (style['mso-spacerun'] || classNames.includes('apple-converted-space')) {
    return 'encoded';
  }
  const value = style['white-space'] ?? '';
  if (PREFORMATTED_TAGS.includes(name) || /^(pre|break-spaces)/.test(value)) {
    return 'preserved';
  }
  const isForeignBlock =
    layout === 'block' &&
    (!EDITOR_BLOCK_TAGS.includes(name) || /^mso/.test(classNames[0] ?? ''));
  if (
    /^(normal|nowrap)/.test(value) ||
    (isForeignBlock && parentMode === 'typed')
  ) {
    return 'collapsed';
  }
  return parentMode;
}

/** A pretty-printer puts each text node on an indented line of its own. */
function isPrettyPrinted(text) {
  const lastLine = text.slice(text.lastIndexOf('\n') + 1);
  return /^\n[ \t]/.test(text) && /^[ \t]*$/.test(lastLine);
}

function splitCollapsedText(text) {
  return text.split(/[ \t\n]{2,}|[\t\n]|^ | $/);
}

function splitTypedText(text) {
  if (!text.includes('\n')) {
    return [text];
  }
  const collapseNewlines = spaces => (spaces.includes('\n') ? '\n' : spaces);
  return text.replace(/[ \t\n]{2,}/g, collapseNewlines).split('\n');
}

/** Splits a text node into the segments that lie between its collapsible spaces. */
export function splitSourceText(sourceText, {whiteSpaceMode, isPreformatted}) {
  const text = removeInvalidCharacters(sourceText).replace(/\r\n?/g, '\n');
  switch (whiteSpaceMode) {
    case 'typed':
      return splitTypedText(text);
    case 'encoded':
      return [text.replace(/\n[ \t]*|\u00a0/g, ' ')];
    case 'preserved':
      return !isPreformatted && isPrettyPrinted(text)
        ? splitCollapsedText(text)
        : [text];
    default:
      return splitCollapsedText(text);
  }
}
