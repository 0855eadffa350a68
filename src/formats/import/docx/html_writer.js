import {serializeImage} from '../../html/serialize_runs';
import {createLinkHtml, createRunHtml} from './inline_html';
import {ParagraphWriter} from './paragraph_writer';

const TAGS_BY_TABLE_PART = {table: 'table', tableRow: 'tr', tableCell: 'td'};

/** Starts a new paragraph without adding a blank line. */
const PAGE_BREAK_HTML = '<span style="display:block"></span>';

/**
 * Writes mammoth's document model as HTML. mammoth's own HTML lacks alignment,
 * formats that come from styles, and list levels above five.
 */
export class HtmlWriter {
  /** The images of the model. The src of each img is its index here. */
  images = [];
  pendingNotes = [];
  noteNumbers = new Map();
  paragraphWriter = new ParagraphWriter();

  constructor({formatResolver, getNoteBlocks, textTable}) {
    this.formatResolver = formatResolver;
    this.getNoteBlocks = getNoteBlocks;
    this.textTable = textTable;
  }

  getBlockFormat({type, styleId}) {
    return type === 'paragraph'
      ? this.formatResolver.getParagraphFormat(styleId)
      : {};
  }

  /** Returns blocks with each paragraph that Word displays as part of the next joined to it. */
  joinParagraphs(blocks) {
    let pendingBlocks = [];
    return blocks.flatMap((block, index) => {
      pendingBlocks.push(block);
      const {joinsNext} = this.getBlockFormat(block);
      if (joinsNext && blocks[index + 1]?.type === 'paragraph') {
        return [];
      }
      const children = pendingBlocks.flatMap(part => part.children);
      pendingBlocks = [];
      return [{...block, children}];
    });
  }

  /** Notes precede the next heading, so that they stay on the page that cites them. */
  writeBlock(block) {
    const {headingLevel, role} = this.getBlockFormat(block);
    const notesHtml =
      headingLevel || role === 'pageSeparator' ? this.writePendingNotes() : '';
    return notesHtml + this.writeElement(block, {});
  }

  writePendingNotes() {
    let html = '';
    // A note can cite a further note, which extends pendingNotes during the loop.
    for (const note of this.pendingNotes) {
      const label = {type: 'text', value: `[${this.noteNumbers.get(note)}]\n`};
      const blocks = this.joinParagraphs(note);
      blocks[0]?.children.unshift(label);
      html += this.writeElements(blocks, {});
    }
    this.pendingNotes = [];
    return html;
  }

  writeElements(elements, paragraphFormat) {
    return elements
      .map(element => this.writeElement(element, paragraphFormat))
      .join('');
  }

  writeElement(element, paragraphFormat) {
    const {type, children = []} = element;
    switch (type) {
      case 'text':
        return this.textTable.getHtml(element.value);
      case 'run':
        return createRunHtml(
          this.writeElements(children, paragraphFormat),
          this.formatResolver.getRunFormat(element.styleId),
          paragraphFormat,
        );
      case 'paragraph': {
        const format = this.getBlockFormat(element);
        const contentHtml = this.writeElements(children, format);
        return this.paragraphWriter.writeParagraph(contentHtml, format);
      }
      case 'tab':
        return '\t';
      case 'break':
        return element.breakType === 'line' ? '<br>' : PAGE_BREAK_HTML;
      case 'checkbox':
        return element.checked ? '☒' : '☐';
      case 'hyperlink':
        return createLinkHtml(
          this.writeElements(children, paragraphFormat),
          element.href ?? '',
        );
      case 'image':
        this.images.push(element);
        return serializeImage({
          src: this.images.length - 1,
          ...this.formatResolver.getImageFormat(element.altText),
        });
      case 'noteReference':
        return this.writeNoteReference(element);
      default: {
        const tag = TAGS_BY_TABLE_PART[type];
        const blocks = this.joinParagraphs(children);
        const html = this.writeElements(blocks, paragraphFormat);
        return tag ? `<${tag}>${html}</${tag}>` : html;
      }
    }
  }

  writeNoteReference(reference) {
    const note = this.getNoteBlocks(reference);
    if (!note) {
      return '';
    }
    if (!this.noteNumbers.has(note)) {
      this.noteNumbers.set(note, this.noteNumbers.size + 1);
      this.pendingNotes.push(note);
    }
    return `<sup>[${this.noteNumbers.get(note)}]</sup>`;
  }
}
