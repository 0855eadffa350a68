import escape from 'lodash/escape';
import {serializeAttribute} from '../../html/serialize_runs';
import {PAGE_SEPARATOR_HTML} from '../page_separator';

const ALIGNMENTS = new Map([
  ['left', 'left'],
  ['start', 'left'],
  ['right', 'right'],
  ['end', 'right'],
  ['center', 'center'],
  ['both', 'justify'],
  ['distribute', 'justify'],
  ['lowKashida', 'justify'],
  ['mediumKashida', 'justify'],
  ['highKashida', 'justify'],
  ['thaiDistribute', 'justify'],
]);

const OPPOSITE_EDGES = {left: 'right', right: 'left'};

const CHECKBOX_SYMBOL = /^[☐☑☒]$/;
const LEADING_CHECKBOX_SYMBOL = /^((?:<[bisu]>)*)([☐☑☒])/;
const NUMBER_PLACEHOLDER = /%(\d)/g;

/** In a right-to-left paragraph, Word reads "left" as the right edge. */
function getAlignment({alignment, isRightToLeft}) {
  const value = ALIGNMENTS.get(alignment) ?? null;
  return (isRightToLeft && OPPOSITE_EDGES[value]) || value;
}

/** A checkbox symbol makes a task, whether it is the list marker or starts the text. */
function convertCheckbox(contentHtml, listLevel) {
  const marker = listLevel?.markerText.match(CHECKBOX_SYMBOL)?.[0] ?? '';
  return (marker + contentHtml).replace(
    LEADING_CHECKBOX_SYMBOL,
    (match, startTags, symbol) =>
      `${startTags}<input type="checkbox"${symbol === '☐' ? '' : ' checked'}>`,
  );
}

/** Writes the paragraphs of one document, in order, as HTML blocks. */
export class ParagraphWriter {
  usedNumIds = new Set();
  usedDefinitionIds = new Set();
  /** The current number of each level of the numbered headings. */
  headingNumbers = [];

  writeParagraph(contentHtml, format) {
    const {headingLevel, listLevel, role} = format;
    const attributes = serializeAttribute('align', getAlignment(format));
    if (headingLevel) {
      const label = listLevel ? this.writeLabel(listLevel, contentHtml) : '';
      return `<div role="heading" aria-level="${headingLevel}"${attributes}>${
        label + contentHtml || '<br>'
      }</div>`;
    }

    // Word displays an empty last line; HTML needs one more br for that.
    const placeholder =
      contentHtml === '' || contentHtml.includes('<br>') ? '<br>' : '';
    const linesHtml = contentHtml + placeholder;
    const blockHtml =
      role === 'code'
        ? `<pre>${linesHtml}</pre>`
        : `<p${attributes}>${convertCheckbox(linesHtml, listLevel)}</p>`;
    const html = listLevel?.markerText.trim()
      ? this.writeListItem(blockHtml, listLevel)
      : blockHtml;
    return role === 'pageSeparator'
      ? PAGE_SEPARATOR_HTML + (contentHtml && html)
      : html;
  }

  /** A heading keeps its automatic label if that has a word or is its only text. */
  writeLabel({depth, markerText}, contentHtml) {
    const number = (this.headingNumbers[depth - 1] ?? 0) + 1;
    this.headingNumbers = this.headingNumbers.slice(0, depth - 1);
    this.headingNumbers[depth - 1] = number;
    const label = markerText.replace(
      NUMBER_PLACEHOLDER,
      (placeholder, level) => this.headingNumbers[level - 1] ?? 1,
    );
    const isKept = contentHtml === '' ? label !== '' : /\p{L}/u.test(label);
    return isKept ? `${escape(label)}\n` : '';
  }

  /** Returns true if the numbers start again. Lists with one definition share them. */
  enterList({numId, definitionId, isRestart}) {
    const isNewList = isRestart
      ? !this.usedNumIds.has(numId)
      : !this.usedDefinitionIds.has(definitionId);
    this.usedNumIds.add(numId);
    this.usedDefinitionIds.add(definitionId);
    return isNewList;
  }

  /** Each item gets a list of its own, which its start or class joins to the preceding one. */
  writeListItem(blockHtml, listLevel) {
    const {depth, isOrdered} = listLevel;
    const itemHtml = `<li aria-level="${depth}">${blockHtml}</li>`;
    const start = this.enterList(listLevel) ? 1 : 2;
    return isOrdered
      ? `<ol start="${start}">${itemHtml}</ol>`
      : `<ul class="continued">${itemHtml}</ul>`;
  }
}
