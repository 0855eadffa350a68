import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

/** Each key has a message under `import.omissions`. */
const OMISSION_PATTERNS = {
  comments: /<w:commentReference\b/g,
  trackedDeletions: /<w:delText\b/g,
  equations: /<m:oMath\b/g,
  charts: /<a:graphicData uri="[^"<]*\/(?:chart|chartex|diagram)"/g,
  embeddedFiles: /<(?:w:altChunk|o:OLEObject)\b/g,
  phoneticGuides: /<w:rt>/g,
};

/** A page number alone is not the writer's text. */
function hasWords({xml}) {
  const textElements = xml.match(/>[^<>]*<\/w:t>/g) ?? [];
  return textElements.some(element => /^>[^<]*\p{L}/u.test(element));
}

/** Counts, by kind, the content of a Word document that a body cannot hold. */
export function countOmissions({
  document,
  footnotes,
  endnotes,
  headersAndFooters,
}) {
  const countMatches = pattern =>
    sumBy(
      [document, footnotes, endnotes],
      ({xml}) => xml.match(pattern)?.length ?? 0,
    );
  return {
    ...mapValues(OMISSION_PATTERNS, countMatches),
    headersAndFooters: headersAndFooters.filter(hasWords).length,
  };
}
