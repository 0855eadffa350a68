import {decodeHTML, decodeHTMLAttribute} from 'entities/decode';
import {Parser} from 'htmlparser2';
import mapValues from 'lodash/mapValues';
import {NO_MARKS} from '../paragraph';
import {createElementContext, createRootContext} from './element_context';
import {createImageRun, resolveMediaImage} from './image_run';
import {applyLinkBudget} from './link_budget';
import {
  createListItem,
  getWordMarkerKind,
  isSlideMarker,
  parseCheckbox,
  parseSlideMarker,
} from './list_items';
import {ParagraphBuilder} from './paragraph_builder';
import {splitSourceText} from './source_text';
import {StyleSheet} from './style_sheet';
import {joinTableRows} from './table_rows';

const HTML_PARSER_OPTIONS = {
  // The tokenizer would look for entities one character at a time.
  decodeEntities: false,
  // XHTML files and Evernote close elements such as <title/> in the start tag.
  recognizeSelfClosing: true,
};

/**
 * Reads any HTML into a flat array of paragraphs (see paragraph.js). It builds
 * no tree and never recurses, so its time is linear at any nesting depth.
 * The methods whose names start with `on` are htmlparser2's callbacks.
 */
export class ParagraphParser {
  builder = new ParagraphBuilder();
  styleSheet = new StyleSheet();
  context = createRootContext();
  parentContexts = [];
  pendingText = '';
  sourceLength = 0;

  /** Matches the start of the next text if the last tag makes it syntax. */
  ignoredPrefix = null;

  htmlParser = new Parser(this, HTML_PARSER_OPTIONS);

  /** resolveImage returns a local image with a `media:` src, or null to omit it. */
  constructor(resolveImage = resolveMediaImage) {
    this.resolveImage = resolveImage;
  }

  get paragraphCount() {
    return this.builder.paragraphs.length;
  }

  write(htmlChunk) {
    this.sourceLength += htmlChunk.length;
    this.htmlParser.write(htmlChunk);
  }

  /** Returns the paragraphs of all chunks. */
  end() {
    this.htmlParser.end();
    this.flushText();
    this.builder.endParagraph();
    applyLinkBudget(this.builder.paragraphs, this.sourceLength);
    return joinTableRows(this.builder.paragraphs);
  }

  ontext(text) {
    this.pendingText += text;
  }

  onopentag(name, rawAttributes) {
    this.flushText();
    const attributes = mapValues(rawAttributes, decodeHTMLAttribute);
    const classNames = attributes.class?.toLowerCase().match(/\S+/g) ?? [];
    const style = this.styleSheet.getStyle(name, classNames, attributes.style);
    const element = {name, attributes, classNames, style};
    const parent = this.context;
    this.parentContexts.push(parent);
    this.context = createElementContext(element, parent);
    this.ignoredPrefix = name === 'pre' ? /^\r?\n/ : null;

    if (this.context.layout === 'block') {
      this.startBlock(parent);
    } else if (this.context.layout === 'box') {
      this.builder.addCollapsibleSpace(parent.marks);
    }
    if (this.context.layout !== 'hidden') {
      this.addElementContent(element);
    } else if (isSlideMarker(element) && !parent.isPreformatted) {
      this.builder.pendingItem = parseSlideMarker(element, parent.block);
    }
  }

  onclosetag(name) {
    // A start tag that the end of the input cuts off is closed but never opened.
    if (name !== this.context.name) {
      return;
    }
    this.flushText();
    const {context} = this;
    const parent = this.parentContexts.pop();
    if (context.layout === 'block') {
      this.builder.endParagraph();
      if (context.item !== parent.item) {
        this.builder.addItemIfEmpty(context);
      }
    } else if (context.layout === 'box') {
      this.builder.addCollapsibleSpace(parent.marks);
    }
    this.ignoredPrefix = context.isTaskCheckbox ? /^[ \t]/ : null;
    this.context = parent;
  }

  startBlock(parent) {
    const {builder, context} = this;
    const isNestedList =
      parent.item &&
      (context.list !== parent.list || context.item !== parent.item);
    // Spaces beside a child block are indentation, unless they are an item's text.
    parent.block.keepsBlankText &&= isNestedList;
    builder.endParagraph();
    parent.block.keepsBlankText = false;

    if (isNestedList) {
      builder.addItemIfEmpty(parent);
    }
    // An item without a marker only wraps a nested list.
    if (context.style['list-style'] === 'none' && context.name === 'li') {
      builder.startedItems.add(context.item);
    }
  }

  addElementContent(element) {
    const isChecked = parseCheckbox(element);
    if (isChecked !== null) {
      this.addCheckbox(isChecked);
    } else if (element.name === 'img') {
      this.addImage(element);
    } else if (element.classNames.includes('apple-interchange-newline')) {
      this.builder.endParagraph();
    } else if (element.name === 'br' || element.name === 'hr') {
      // An hr is a block, so a scene break survives as a blank paragraph.
      this.builder.addLineBreak(this.context);
    }
  }

  /** A checkbox makes a task only of the line that it starts. */
  addCheckbox(isChecked) {
    const {builder, context} = this;
    if (builder.hasContent || context.isPreformatted) {
      return;
    }
    if (context.item) {
      context.item.isChecked ??= isChecked;
    } else {
      builder.pendingItem = createListItem({isChecked});
    }
    context.isTaskCheckbox = true;
  }

  addImage(element) {
    const {builder, context} = this;
    const run = createImageRun(element, context.marks, this.resolveImage);
    if (run.image && context.codeBlock) {
      builder.endParagraph();
      builder.addRun({...run, marks: NO_MARKS}, {...context, codeBlock: null});
      builder.endParagraph();
    } else if (run.isSeparate) {
      builder.addCollapsibleSpace(context.marks);
      builder.addRun(run, context);
      builder.addCollapsibleSpace(context.marks);
    } else {
      builder.addRun(run, context);
    }
  }

  /** htmlparser2 splits text at comments and chunks, so text waits for a tag. */
  flushText() {
    const {context} = this;
    const text = decodeHTML(this.pendingText).replace(
      this.ignoredPrefix ?? '',
      '',
    );
    this.pendingText = '';
    this.ignoredPrefix = null;

    if (context.name === 'style') {
      this.styleSheet.addRules(text);
    } else if (text !== '' && context.layout !== 'hidden') {
      if (context.isWordMarker && context.item) {
        this.addWordMarker(text.trim());
      } else {
        this.addText(text);
      }
    }
  }

  addWordMarker(marker) {
    const kind = getWordMarkerKind(marker);
    this.context.item.isOrdered ||= kind !== 'bullet';
    if (kind === 'label') {
      this.addText(`${marker} `);
    }
  }

  addText(sourceText) {
    const {builder, context} = this;
    splitSourceText(sourceText, context).forEach((text, index) => {
      if (index > 0) {
        builder.addCollapsibleSpace(context.marks);
      }
      builder.addRun({marks: context.marks, text}, context);
    });
  }
}

export function parseParagraphs(html, resolveImage) {
  const parser = new ParagraphParser(resolveImage);
  parser.write(html);
  return parser.end();
}
