const RUN_PATTERN =
  '<w:r>(?:<w:rPr><w:rStyle w:val="([^"<]*)"/></w:rPr>)?<w:t>([{}\\d]*)</w:t></w:r>';
const PARAGRAPH_PATTERN = `<w:p>(?:<w:pPr><w:pStyle w:val="([^"<]*)"/></w:pPr>)?(?:${RUN_PATTERN})*</w:p>`;

const RUN = new RegExp(RUN_PATTERN, 'g');
const PARAGRAPH = new RegExp(PARAGRAPH_PATTERN, 'g');
const PARAGRAPH_SEQUENCE = new RegExp(`(?:${PARAGRAPH_PATTERN}){1,100}`, 'g');

function createRunModel([, styleId, value]) {
  return {type: 'run', styleId, children: [{type: 'text', value}]};
}

function createParagraphModel([xml, styleId]) {
  const children = Array.from(xml.matchAll(RUN), createRunModel);
  return {type: 'paragraph', styleId, children};
}

/**
 * Holds the paragraphs that have only runs of text, which are nearly all of a
 * novel, while mammoth reads the rest. That saves a quarter of an import's time.
 */
export class ParagraphTable {
  sequencesByReference = new Map();

  /** Returns simplifiedXml with a bookmark in place of each sequence of them. */
  extractParagraphs(simplifiedXml) {
    return simplifiedXml.replace(PARAGRAPH_SEQUENCE, sequenceXml => {
      const reference = `{${this.sequencesByReference.size}}`;
      this.sequencesByReference.set(
        reference,
        Array.from(sequenceXml.matchAll(PARAGRAPH), createParagraphModel),
      );
      return `<w:bookmarkStart w:name="${reference}"/>`;
    });
  }

  /** Returns elements of mammoth's model with their paragraphs put back, at any depth. */
  restoreParagraphs(elements) {
    return elements.flatMap(
      element =>
        this.sequencesByReference.get(element.name) ?? {
          ...element,
          children: this.restoreParagraphs(element.children ?? []),
        },
    );
  }
}
