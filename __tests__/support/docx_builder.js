import {zipSync} from 'fflate';
import mapValues from 'lodash/mapValues';
import {encodeUtf8} from '../../src/utils/bytes';

const SCHEMAS = 'http://schemas.openxmlformats.org';

const NAMESPACES = Object.entries({
  a: `${SCHEMAS}/drawingml/2006/main`,
  m: `${SCHEMAS}/officeDocument/2006/math`,
  mc: `${SCHEMAS}/markup-compatibility/2006`,
  pic: `${SCHEMAS}/drawingml/2006/picture`,
  r: `${SCHEMAS}/officeDocument/2006/relationships`,
  v: 'urn:schemas-microsoft-com:vml',
  w: `${SCHEMAS}/wordprocessingml/2006/main`,
  wp: `${SCHEMAS}/drawingml/2006/wordprocessingDrawing`,
})
  .map(([prefix, uri]) => `xmlns:${prefix}="${uri}"`)
  .join(' ');

export function createPartXml(rootName, contentXml) {
  return `<w:${rootName} ${NAMESPACES}>${contentXml}</w:${rootName}>`;
}

export function createRunXml(text, propertiesXml = '') {
  return `<w:r w:rsidR="00A1"><w:rPr>${propertiesXml}</w:rPr><w:t xml:space="preserve">${text}</w:t></w:r>`;
}

export function createParagraphXml(text, styleId = 'Normal') {
  return `<w:p><w:pPr><w:pStyle w:val="${styleId}"/></w:pPr>${createRunXml(
    text,
  )}</w:p>`;
}

/** Each key of targetsByType is also the id of its relationship. */
function createRelationshipsXml(targetsByType) {
  const relationships = Object.entries(targetsByType).map(
    ([type, target]) =>
      `<Relationship Id="${type}" Type="${SCHEMAS}/officeDocument/2006/relationships/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join(
    '',
  )}</Relationships>`;
}

/** Returns the bytes of a .docx file. entries maps further paths to text or bytes. */
export function createDocx(
  bodyXml,
  {stylesXml = '', targetsByType = {}, entries} = {},
) {
  const contentsByPath = {
    'word/document.xml': createPartXml(
      'document',
      `<w:body>${bodyXml}</w:body>`,
    ),
    'word/styles.xml': createPartXml('styles', stylesXml),
    'word/_rels/document.xml.rels': createRelationshipsXml(targetsByType),
    ...entries,
  };
  return zipSync(
    mapValues(contentsByPath, content =>
      typeof content === 'string' ? encodeUtf8(content) : content,
    ),
  );
}
