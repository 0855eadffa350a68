import escape from 'lodash/escape';
import identity from 'lodash/identity';
import MarkdownIt from 'markdown-it';
import {NestingTooDeepError} from '../errors';
import {PAGE_SEPARATOR_HTML} from '../page_separator';

/** markdown-it silently skips the content of blocks nested this deep. */
const MAX_NESTING = 100;

const TASK_MARKER = /^\[([ xX])\](?:[ \t]|$)/;
const FOOTNOTE_DEFINITION = /^\[\^[^\]\s]+\]:/;
const HIDING_START_TAG =
  /<(iframe|noembed|noframes|noscript|script|style|template|title|xml)\b/gi;

function startsFootnote({src, bMarks, tShift, eMarks}, lineIndex) {
  return FOOTNOTE_DEFINITION.test(
    src.slice(bMarks[lineIndex] + tShift[lineIndex], eMarks[lineIndex]),
  );
}

/** Keeps "[^1]: Ibid." as a paragraph; CommonMark hides it as a link definition. */
function parseFootnote(state, startLine, endLine, isLookahead) {
  const isFootnote = startsFootnote(state, startLine);
  if (isFootnote && !isLookahead) {
    state.line = startLine + 1;
    while (
      state.line < endLine &&
      !state.isEmpty(state.line) &&
      state.sCount[state.line] > state.sCount[startLine]
    ) {
      state.line += 1;
    }
    state.push('paragraph_open', 'p', 1);
    Object.assign(state.push('inline', '', 0), {
      content: state.getLines(startLine, state.line, 0, false).trim(),
      children: [],
    });
    state.push('paragraph_close', 'p', -1);
  }
  return isFootnote;
}

function convertTaskMarkers({tokens}) {
  tokens.forEach((token, index) => {
    if (
      token.type === 'inline' &&
      tokens[index - 2]?.type === 'list_item_open'
    ) {
      token.content = token.content.replace(TASK_MARKER, (marker, state) =>
        state === ' '
          ? '<input type="checkbox">'
          : '<input type="checkbox" checked>',
      );
    }
  });
}

function assertNestingDepth({tokens}) {
  if (tokens.some(token => token.level >= MAX_NESTING - 1)) {
    throw new NestingTooDeepError(`token level reaches ${MAX_NESTING}`);
  }
}

/** An unclosed tag in prose, such as "the <title> element", would hide all later text. */
function renderRawHtml(tokens, index) {
  const html = tokens[index].content;
  if (html.trim() === '<!-- page -->') {
    return PAGE_SEPARATOR_HTML;
  }
  const endTags = new Set(html.toLowerCase().match(/<\/\w+/g));
  return html.replace(HIDING_START_TAG, (startTag, name) =>
    endTags.has(`</${name.toLowerCase()}`) ? startTag : escape(startTag),
  );
}

/** Returns a markdown-it instance for GitHub Flavored Markdown. */
export function createParser() {
  const parser = new MarkdownIt({
    html: true,
    linkify: true,
    maxNesting: MAX_NESTING,
  });
  // normalizeHtml decides which URLs are allowed.
  parser.validateLink = () => true;
  parser.normalizeLink = identity;
  parser.normalizeLinkText = identity;
  parser.block.ruler.before('reference', 'footnote', parseFootnote, {
    alt: ['paragraph', 'reference'],
  });
  parser.core.ruler.after('block', 'task_markers', convertTaskMarkers);
  parser.core.ruler.after('block', 'nesting_depth', assertNestingDepth);
  parser.renderer.rules.html_block = renderRawHtml;
  parser.renderer.rules.html_inline = renderRawHtml;
  return parser;
}
