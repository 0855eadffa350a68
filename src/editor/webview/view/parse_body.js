import {ALIGNMENTS} from '../../protocol';
import {splitCodeLines} from '../model/code_lines';
import {normalizeListDepths} from '../model/list_depth';
import {createParagraph, PLAIN_FORMAT} from '../model/paragraphs';
import {parseInertHtml} from './elements';
import {readRuns} from './read_runs';
import {walkParagraphs} from './walk_paragraphs';

function followsSameTag(element) {
  return element.previousElementSibling?.localName === element.localName;
}

function getListDepth(item) {
  const parentItem = item.parentElement.closest('li');
  return parentItem ? getListDepth(parentItem) + 1 : 1;
}

function readItemFormat(item) {
  const list = item.parentElement;
  const unorderedKind = item.hasAttribute('data-checked')
    ? 'taskList'
    : 'bulletList';
  return {
    kind: list.localName === 'ol' ? 'numberedList' : unorderedKind,
    depth: getListDepth(item),
    isChecked: item.dataset.checked === 'true',
    startsGroup: item === list.firstChild && followsSameTag(list),
  };
}

function readFormat(element) {
  const {textAlign} = element.style;
  const isAligned = ALIGNMENTS.includes(textAlign);
  const format = {...PLAIN_FORMAT, alignment: isAligned ? textAlign : null};
  if (element.localName === 'pre') {
    return {...format, kind: 'codeBlock', startsGroup: followsSameTag(element)};
  }
  return element.localName === 'li'
    ? {...format, ...readItemFormat(element)}
    : format;
}

/** Returns the one or more paragraphs of canonical HTML. */
export function parseBody(html) {
  const fragment = parseInertHtml(html);
  const root = fragment.ownerDocument.createElement('div');
  root.append(fragment);

  const paragraphs = [];
  let previousQuote = null;
  walkParagraphs(root, (element, inlineNodes) => {
    const quote = element.closest('blockquote');
    const format = readFormat(element);
    if (quote) {
      format.isQuoted = true;
      format.startsQuote = quote !== previousQuote && followsSameTag(quote);
    }
    previousQuote = quote;
    paragraphs.push(createParagraph(format, readRuns(inlineNodes)));
  });
  return normalizeListDepths(paragraphs.flatMap(splitCodeLines));
}
