import escape from 'lodash/escape';
import {decodeText} from '../decode_text';
import {assertLineCount} from '../limits';
import {createParser} from './create_parser';

const FRONT_MATTER = /^--- *\n([\w-]+:[^]*?)\n(?:---|\.\.\.) *(?:\n|$)/;
const TITLE_FIELD = /^title: +([^\s|>].*)/m;
const QUOTED_VALUE = /^(["'])(.*)\1$/;

/** YAML front matter is kept as a code block, unless it has only the title. */
function readFrontMatter(yaml) {
  const [titleField = '', value] = yaml.match(TITLE_FIELD) ?? [];
  const title = value?.trim().replace(QUOTED_VALUE, '$2');
  return {title, html: yaml === titleField ? '' : `<pre>${escape(yaml)}</pre>`};
}

/** Inline parsing is most of the work, so it runs block by block. */
async function renderMarkdown(markdown, reportProgress) {
  const parser = createParser();
  const environment = {};
  parser.core.ruler.disable('inline');
  const tokens = parser.parse(markdown, environment);
  parser.core.ruler.enable('inline');

  for (const [index, token] of tokens.entries()) {
    if (token.type === 'inline') {
      token.children = parser.parseInline(
        token.content,
        environment,
      )[0].children;
      await reportProgress(index / tokens.length);
    }
  }
  return parser.renderer.render(tokens, parser.options, environment);
}

export async function readMarkdown(bytes, reportProgress) {
  const text = decodeText(bytes);
  assertLineCount(text);
  await reportProgress(0);
  const [frontMatter = '', yaml = ''] = text.match(FRONT_MATTER) ?? [];
  const {title, html} = readFrontMatter(yaml);
  const markdown = text.slice(frontMatter.length);
  return {title, html: html + (await renderMarkdown(markdown, reportProgress))};
}
