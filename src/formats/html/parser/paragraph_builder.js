const NON_BLANK = /[^ \t\n]/;

/** Collects runs into paragraphs, collapsing spaces as a browser does. */
export class ParagraphBuilder {
  paragraphs = [];
  startedItems = new Set();

  /** The element context of the open paragraph; null between paragraphs. */
  context = null;
  runs = [];
  hasContent = false;
  pendingSpaceMarks = null;

  /** The item of a checkbox outside any list; the next text belongs to it. */
  pendingItem = null;

  /** Adds a space only if it ends up between two words of a line. */
  addCollapsibleSpace(marks) {
    this.pendingSpaceMarks ??= marks;
  }

  addRun(run, context) {
    if (run.text === '') {
      return;
    }
    if (this.pendingSpaceMarks && this.isBetweenWords(run)) {
      this.runs.push({marks: this.pendingSpaceMarks, text: ' '});
    }
    this.pendingSpaceMarks = null;
    this.runs.push(run);
    this.context ??= context;
    this.hasContent ||=
      context.isPreformatted || Boolean(run.image) || NON_BLANK.test(run.text);
  }

  addLineBreak(context) {
    this.addRun({marks: context.marks, text: '\n'}, context);
    this.hasContent = true;
  }

  /** Adds the empty line that a list item without text is displayed as. */
  addItemIfEmpty(context) {
    if (!this.startedItems.has(context.item)) {
      this.addLineBreak(context);
      this.endParagraph();
    }
  }

  /** Ends the open paragraph. White space between blocks is no paragraph. */
  endParagraph() {
    if (this.hasContent || this.context?.block.keepsBlankText) {
      const {alignment, headingLevel, quote, codeBlock, cell} = this.context;
      const item = this.context.item ?? this.pendingItem;
      const runs = this.removePlaceholder();
      this.paragraphs.push({
        runs,
        alignment,
        headingLevel,
        quote,
        codeBlock,
        item,
        cell,
      });
      this.startedItems.add(item);
    }
    this.context = null;
    this.runs = [];
    this.hasContent = false;
    this.pendingSpaceMarks = null;
    this.pendingItem = null;
  }

  isBetweenWords(nextRun) {
    const lastRun = this.runs.at(-1);
    return (
      lastRun !== undefined &&
      (lastRun.image || NON_BLANK.test(lastRun.text.slice(-1))) &&
      (nextRun.image || NON_BLANK.test(nextRun.text[0]))
    );
  }

  /**
   * Returns the runs without what only keeps a line visible: a final line
   * break, or the lone no-break space of an empty paragraph in Word.
   */
  removePlaceholder() {
    const {runs} = this;
    const lastRun = runs.at(-1);
    const isTyped = this.context.whiteSpaceMode !== 'collapsed';
    if (runs.length === 1 && lastRun.text === '\u00a0' && !isTyped) {
      return [];
    }
    if (!lastRun.text?.endsWith('\n')) {
      return runs;
    }
    const text = lastRun.text.slice(0, -1);
    return runs.slice(0, -1).concat(text ? [{...lastRun, text}] : []);
  }
}
