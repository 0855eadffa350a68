import {parseElements} from './xml_elements';

/** Holds the properties from before a tracked change of format. */
const REVISION_ELEMENT =
  /<w:([pr]PrChange)(?:\s[^<>]*[^/<>])?>[^]*?(?:<\/w:\1>|$)/g;
const PROPERTIES_ELEMENT =
  /<w:([pr])Pr(?:\s[^<>]*[^/<>])?>[^]*?(?:<\/w:\1Pr>|$)/g;
const IMAGE_PROPERTIES =
  /((?:<\/?wp:(?:extent|effectExtent)\b[^<>]*>\s*){1,4}<wp:docPr(?:\s+[\w:]+="[^"<]*")+)\s*(\/?)>/g;

/**
 * Holds the properties of paragraphs, runs and images while mammoth reads a
 * document's structure. Its model lacks image sizes, the identity and markers
 * of lists, and formats that a run turns off.
 */
export class PropertyTable {
  referencesByXml = new Map();
  xmlByReference = new Map();

  /** Returns xml in which each styleId and altText of mammoth's model is a reference. */
  extractProperties(xml) {
    return xml
      .replace(REVISION_ELEMENT, '')
      .replace(PROPERTIES_ELEMENT, (elementXml, kind) => {
        const reference = this.addXml(elementXml);
        return `<w:${kind}Pr><w:${kind}Style w:val="${reference}"/></w:${kind}Pr>`;
      })
      .replace(IMAGE_PROPERTIES, (match, unclosedXml, slash) => {
        const reference = this.addXml(`${unclosedXml}/>`);
        return `<wp:docPr descr="${reference}"${slash}>`;
      });
  }

  /** Equal XML gets the same reference. */
  addXml(xml) {
    if (!this.referencesByXml.has(xml)) {
      const reference = `{${this.referencesByXml.size}}`;
      this.referencesByXml.set(xml, reference);
      this.xmlByReference.set(reference, xml);
    }
    return this.referencesByXml.get(xml);
  }

  /** Returns undefined if reference is unknown or has no element named tagName. */
  findElement(reference, tagName) {
    return parseElements(this.xmlByReference.get(reference) ?? '', tagName)[0];
  }
}
