const BODY_START_TAG = '<w:body>';
const BODY_END_TAG = '</w:body>';

/** The tags of a paragraph and of every element that can contain one. */
const CONTAINER_TAG =
  /<(\/?)(?:w:(?:p|tbl|sdt|customXml|smartTag|ins|del|moveFrom|moveTo)|mc:AlternateContent)\b[^<>]*>/g;

/** Returns the indexes, about chunkLength apart, at which bodyXml can be cut. */
function listCutIndexes(bodyXml, chunkLength) {
  const cutIndexes = [0];
  let depth = 0;

  for (const match of bodyXml.matchAll(CONTAINER_TAG)) {
    const [tag, slash] = match;
    if (tag.endsWith('/>')) {
      continue;
    }
    depth += slash ? -1 : 1;
    const endIndex = match.index + tag.length;
    if (depth === 0 && endIndex - cutIndexes.at(-1) >= chunkLength) {
      cutIndexes.push(endIndex);
    }
  }
  return cutIndexes;
}

/**
 * Splits a main document part between top-level blocks into complete documents.
 * mammoth reads a document in one synchronous step and builds a DOM of it, so a
 * whole novel would freeze the interface for seconds and can exhaust memory.
 */
export function splitDocumentXml(xml, chunkLength) {
  const startTagIndex = xml.indexOf(BODY_START_TAG);
  const endIndex = xml.lastIndexOf(BODY_END_TAG);
  if (startTagIndex === -1 || endIndex < startTagIndex) {
    return [xml];
  }
  const startIndex = startTagIndex + BODY_START_TAG.length;
  const bodyXml = xml.slice(startIndex, endIndex);
  return listCutIndexes(bodyXml, chunkLength).map(
    (cutIndex, index, cutIndexes) =>
      xml.slice(0, startIndex) +
      bodyXml.slice(cutIndex, cutIndexes[index + 1]) +
      xml.slice(endIndex),
  );
}
