import escape from 'lodash/escape';
import {serializeAttribute} from '../../html/serialize_runs';
import {PAGE_SEPARATOR_HTML} from '../page_separator';

const ALIGNMENTS = new Map([
  ['center', 'center'],
  ['right', 'right'],
  ['end', 'right'],
  ['both', 'justify'],
  ['distribute', 'justify'],
]);

const TAGS_BY_RUN_PROPERTY = Object.entries({
  isBold: 'b',
  isItalic: 'i',
  isUnderline: 'u',
  isStrikethrough: 's',
});

const TAGS_BY_VERTICAL_ALIGNMENT = new Map([
  ['subscript', 'sub'],
  ['superscript', 'sup'],
]);

const TAGS_BY_TABLE_PART = {table: 'table', tableRow: 'tr', tableCell: 'td'};

/** Starts a new paragraph without adding a blank line. */
const PAGE_BREAK_HTML = '<span style="display:block"></span>';

function listRunTags(run, runStyle, paragraphStyle) {
  // The underline of a link style is no format of the text.
  const sources = [
    run,
    runStyle.role === 'link' ? {} : runStyle,
    paragraphStyle,
  ];
  const markTags = TAGS_BY_RUN_PROPERTY.filter(([property]) =>
    sources.some(source => source[property]),
  ).map(([, tag]) => tag);
  const scriptTag =
    TAGS_BY_VERTICAL_ALIGNMENT.get(run.verticalAlignment) ??
    TAGS_BY_VERTICAL_ALIGNMENT.get(runStyle.verticalAlignment);
  return [...markTags, scriptTag, runStyle.role === 'code' && 'code'].filter(
    Boolean,
  );
}

/** Each item gets a list of its own, which its start or class joins to the preceding one. */
function wrapInList(html, {isOrdered, level}) {
  const itemHtml = `<li aria-level="${Number(level) + 1}">${html}</li>`;
  return isOrdered
    ? `<ol start="2">${itemHtml}</ol>`
    : `<ul class="continued">${itemHtml}</ul>`;
}

/**
 * Writes mammoth's document model as HTML. mammoth's own HTML lacks alignment,
 * formats that come from styles, and list levels above five.
 */
export class HtmlWriter {
  /** The images of the model. The src of each img is its index here. */
  images = [];
  pendingNotes = [];
  noteNumbers = new Map();
  headingCounts = new Map();

  constructor({getStyle, notes, textTable}) {
    this.getStyle = getStyle;
    this.notes = notes;
    this.textTable = textTable;
  }

  /** Notes precede the next heading, so that they stay on the page that cites them. */
  writeBlock(block) {
    const {headingLevel, role} = this.getStyle(block.styleId);
    const notesHtml =
      headingLevel || role === 'pageSeparator' ? this.writePendingNotes() : '';
    return notesHtml + this.writeElement(block, {});
  }

  writePendingNotes() {
    let html = '';
    // A note can cite a further note, which extends pendingNotes during the loop.
    for (const note of this.pendingNotes) {
      const label = {type: 'text', value: `[${this.noteNumbers.get(note)}]\n`};
      const blocks = note.body.map((block, index) =>
        index === 0
          ? {...block, children: [label, ...(block.children ?? [])]}
          : block,
      );
      html += this.writeChildren({children: blocks}, {});
    }
    this.pendingNotes = [];
    return html;
  }

  writeChildren({children = []}, paragraphStyle) {
    return children
      .map(child => this.writeElement(child, paragraphStyle))
      .join('');
  }

  writeElement(element, paragraphStyle) {
    switch (element.type) {
      case 'text':
        return this.textTable.getHtml(element.value);
      case 'run':
        return this.writeRun(element, paragraphStyle);
      case 'paragraph':
        return this.writeParagraph(element);
      case 'tab':
        return '\t';
      case 'break':
        return element.breakType === 'line' ? '<br>' : PAGE_BREAK_HTML;
      case 'checkbox':
        return `<input type="checkbox"${element.checked ? ' checked' : ''}>`;
      case 'hyperlink':
        return `<a href="${escape(element.href)}">${this.writeChildren(
          element,
          paragraphStyle,
        )}</a>`;
      case 'image':
        this.images.push(element);
        return `<img src="${this.images.length - 1}" alt="${escape(
          element.altText,
        )}">`;
      case 'noteReference':
        return this.writeNoteReference(element);
      default: {
        const tag = TAGS_BY_TABLE_PART[element.type];
        const html = this.writeChildren(element, paragraphStyle);
        return tag ? `<${tag}>${html}</${tag}>` : html;
      }
    }
  }

  writeRun(run, paragraphStyle) {
    return listRunTags(run, this.getStyle(run.styleId), paragraphStyle).reduce(
      (html, tag) => `<${tag}>${html}</${tag}>`,
      this.writeChildren(run, paragraphStyle),
    );
  }

  writeNoteReference(reference) {
    const note = this.notes.resolve(reference);
    if (!note) {
      return '';
    }
    if (!this.noteNumbers.has(note)) {
      this.noteNumbers.set(note, this.noteNumbers.size + 1);
      this.pendingNotes.push(note);
    }
    return `<sup>[${this.noteNumbers.get(note)}]</sup>`;
  }

  /** A heading that shows only its automatic number gets that number as text. */
  writeHeading(paragraph, headingLevel, contentHtml) {
    const number = paragraph.numbering
      ? (this.headingCounts.get(headingLevel) ?? 0) + 1
      : '';
    if (number) {
      this.headingCounts.set(headingLevel, number);
    }
    return `<div role="heading" aria-level="${headingLevel}">${
      contentHtml || number || '<br>'
    }</div>`;
  }

  writeParagraph(paragraph) {
    const style = this.getStyle(paragraph.styleId);
    const contentHtml = this.writeChildren(paragraph, style);
    const alignment =
      ALIGNMENTS.get(paragraph.alignment ?? style.alignment) ?? null;
    const attributes = serializeAttribute('align', alignment);
    if (style.headingLevel) {
      return `<div${attributes}>${this.writeHeading(
        paragraph,
        style.headingLevel,
        contentHtml,
      )}</div>`;
    }

    // Word displays an empty last line; HTML needs one more br for that.
    const placeholder =
      contentHtml === '' || contentHtml.includes('<br>') ? '<br>' : '';
    const tag = style.role === 'code' ? 'pre' : 'p';
    const blockHtml = `<${tag}${attributes}>${contentHtml}${placeholder}</${tag}>`;
    const html = paragraph.numbering
      ? wrapInList(blockHtml, paragraph.numbering)
      : blockHtml;
    if (style.role === 'pageSeparator') {
      return PAGE_SEPARATOR_HTML + (contentHtml && html);
    }
    return html;
  }
}
