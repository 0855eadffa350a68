import escape from 'lodash/escape';
import identity from 'lodash/identity';
import MarkdownIt from 'markdown-it';
import {NestingTooDeepError} from '../errors';
import {PAGE_SEPARATOR_HTML} from '../page_separator';
import {parseFootnote} from './parse_footnote';
import {parseTildes} from './parse_tildes';

/** markdown-it silently skips the content of blocks nested this deep. */
const MAX_NESTING = 100;

const TASK_MARKER = /^\[([ xX])\](?:[ \t]|$)/;
const HIDING_START_TAG =
  /<(iframe|noembed|noframes|noscript|plaintext|script|style|template|textarea|title|xml|xmp)\b/gi;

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

/** An unclosed tag in prose, such as "the <title> element", would hide or garble all later text. */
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
  parser.inline.ruler.before('strikethrough', 'tildes', parseTildes);
  parser.core.ruler.after('block', 'task_markers', convertTaskMarkers);
  parser.core.ruler.after('block', 'nesting_depth', assertNestingDepth);
  parser.renderer.rules.html_block = renderRawHtml;
  parser.renderer.rules.html_inline = renderRawHtml;
  return parser;
}
