import {parseElements} from './xml_elements';

const MAIN_NAMESPACE_PREFIX =
  /xmlns:(\w+)="http:[^"<]*\/wordprocessingml\/(?:2006\/)?main"/;

/** Later steps match tags as text, but XML libraries may write any prefix for w. */
function normalizePrefix(xml) {
  const prefix = xml.match(MAIN_NAMESPACE_PREFIX)?.[1];
  if (!prefix || xml.includes('xmlns:w=')) {
    return xml;
  }
  const prefixPattern = new RegExp(`([</\\s:])${prefix}(?=[:=])`, 'g');
  return xml.replace(/<[^<>]*>/g, tag => tag.replace(prefixPattern, '$1w'));
}

/** Returns {type, path} for each relationship; type is the last segment of its URI. */
function parseRelationships(xml, directory) {
  return parseElements(xml, 'Relationship').map(
    ({attribs: {Type, Target = ''}}) => ({
      type: Type.split('/').at(-1),
      path: Target.startsWith('/') ? Target.slice(1) : directory + Target,
    }),
  );
}

function findPath(relationships, type, defaultPath) {
  return (
    relationships.find(relationship => relationship.type === type)?.path ??
    defaultPath
  );
}

function getDirectory(path) {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

function readPart(archive, path) {
  const directory = getDirectory(path);
  const fileName = path.slice(directory.length);
  return {
    xml: normalizePrefix(archive.readText(path)),
    relationshipsXml: archive.readText(`${directory}_rels/${fileName}.rels`),
  };
}

/** Returns the parts of a Word document, each as {xml, relationshipsXml}; '' if absent. */
export function readParts(archive) {
  const packageRelationships = parseRelationships(
    archive.readText('_rels/.rels'),
    '',
  );
  const documentPath = findPath(
    packageRelationships,
    'officeDocument',
    'word/document.xml',
  );
  const document = readPart(archive, documentPath);
  const relationships = parseRelationships(
    document.relationshipsXml,
    getDirectory(documentPath),
  );
  const readRelatedPart = type =>
    readPart(archive, findPath(relationships, type, `word/${type}.xml`));

  return {
    document,
    styles: readRelatedPart('styles'),
    numbering: readRelatedPart('numbering'),
    footnotes: readRelatedPart('footnotes'),
    endnotes: readRelatedPart('endnotes'),
    headersAndFooters: relationships
      .filter(({type}) => type === 'header' || type === 'footer')
      .map(({path}) => readPart(archive, path)),
  };
}
