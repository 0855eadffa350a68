const NODE_TYPES_BY_TAG = {b: 'strong', i: 'emphasis', s: 'delete'};
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;

export const createHtmlNode = value => ({type: 'html', value});

/** Returns '' unless run is text. */
const getCharacter = (run, index) => run?.text?.at(index) ?? '';

/** CommonMark ignores a delimiter after a space, or between punctuation and a word. */
function allowsDelimiter(innerCharacter, outerCharacter) {
  return (
    WORD_CHARACTER.test(innerCharacter) ||
    !(/\s/.test(innerCharacter) || WORD_CHARACTER.test(outerCharacter))
  );
}

function convertMark({tagName, runs}, previousRun, nextRun) {
  const isPlainText = runs.length === 1 && runs[0].type === 'text';
  if (tagName === 'code' && isPlainText) {
    return {type: 'inlineCode', value: runs[0].text};
  }
  const children = convertRuns(runs);
  const canUseDelimiters =
    allowsDelimiter(getCharacter(runs[0], 0), getCharacter(previousRun, -1)) &&
    allowsDelimiter(getCharacter(runs.at(-1), -1), getCharacter(nextRun, 0));
  if (canUseDelimiters && NODE_TYPES_BY_TAG[tagName]) {
    return {type: NODE_TYPES_BY_TAG[tagName], children};
  }
  return [
    createHtmlNode(`<${tagName}>`),
    ...children,
    createHtmlNode(`</${tagName}>`),
  ];
}

function convertRun(run, index, runs) {
  switch (run.type) {
    case 'break':
      // Markdown's own line break cannot end a paragraph.
      return createHtmlNode('<br>');
    case 'image':
      return {
        type: 'image',
        url: `images/${run.image.entryName}`,
        alt: run.alt,
      };
    case 'link':
      return {type: 'link', url: run.url, children: convertRuns(run.runs)};
    case 'mark':
      return convertMark(run, runs[index - 1], runs[index + 1]);
    default:
      return {type: 'text', value: run.text};
  }
}

/** Returns mdast phrasing nodes. What Markdown has no syntax for becomes inline HTML. */
export function convertRuns(runs) {
  return runs.flatMap(convertRun);
}
