import escape from 'lodash/escape';

const TEXT_ELEMENT = /<w:t(?: xml:space="preserve")?>([^<]+)/g;
const TEXT_REFERENCE = /\{(\d+)\}/g;

/**
 * Holds a document's text while mammoth reads its structure. Otherwise every
 * character is encoded, checksummed, copied, decoded and parsed on the way.
 */
export class TextTable {
  escapedTexts = [];

  /** Returns xml with a reference in place of each text. */
  extractTexts(xml) {
    return xml.replace(TEXT_ELEMENT, (element, escapedText) => {
      this.escapedTexts.push(escapedText);
      return `<w:t>{${this.escapedTexts.length - 1}}`;
    });
  }

  /** Returns the HTML for a text of mammoth's model: references, or a symbol. */
  getHtml(modelText) {
    return escape(modelText).replace(
      TEXT_REFERENCE,
      (reference, index) => this.escapedTexts[index] ?? reference,
    );
  }
}
