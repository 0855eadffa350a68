/** mammoth ignores each key, with all of its text, but reads the equivalent value. */
const EQUIVALENT_TAG_NAMES = {
  bdo: 'smartTag',
  cr: 'br',
  dir: 'smartTag',
  ptab: 'tab',
  ruby: 'smartTag',
  rubyBase: 'smartTag',
};

const IGNORED_TAG = new RegExp(
  `(</?w:)(${Object.keys(EQUIVALENT_TAG_NAMES).join('|')})\\b`,
  'g',
);

/** Markup that a body cannot hold. It is most of a file, and of mammoth's time. */
const UNUSED_ELEMENT =
  /<w:(?:bCs|bookmarkEnd|bookmarkStart|color|iCs|ind|kern|lang|lastRenderedPageBreak|noProof|proofErr|rFonts|rtl|shd|spacing|sz|szCs|vMerge)\b[^<>]*\/>/g;
const TAG_WITH_UNUSED_ATTRIBUTES =
  /(<w:[pr])(?: (?:w:rsid\w+|w14:\w+Id)="\w*")+/g;

const SIMPLE_FIELD_START_TAG =
  /<w:fldSimple\b[^<>]*? w:instr="([^"<]*)"[^/<>]*>/g;

/** Word starts a new run for each editing session and spelling error. */
const ADJACENT_EQUAL_RUNS =
  /(<w:r>(?:<w:rPr>(?:<[^<>]*\/>)*<\/w:rPr>)?<w:t>)((?:[^<]*<\/w:t><\/w:r>\1)+)/g;

const TEXT_BOX_TOKEN =
  /<w:txbxContent(?: [^<>]*[^/<>])?>([^]*?)(?:<\/w:txbxContent>|$)|<mc:Fallback\b|<\/?mc:AlternateContent\b|<\/w:p>/g;

/**
 * Moves the content of each text box behind the paragraph that anchors it.
 * mammoth finds it in only some kinds of shape.
 */
function hoistTextBoxes(xml) {
  let pendingXml = '';
  let hasChoiceText = false;
  let isDuplicate = false;

  return xml.replace(TEXT_BOX_TOKEN, (token, contentXml) => {
    if (contentXml !== undefined) {
      pendingXml += isDuplicate ? '' : contentXml;
      hasChoiceText = true;
      return '';
    }
    if (token === '</w:p>') {
      const hoistedXml = pendingXml;
      pendingXml = '';
      return token + hoistedXml;
    }
    // A fallback repeats the text boxes of the choice before it.
    isDuplicate = token === '<mc:Fallback' && hasChoiceText;
    hasChoiceText = false;
    return token;
  });
}

const createFieldRun = type =>
  `<w:r><w:fldChar w:fldCharType="${type}"/></w:r>`;

/** mammoth ignores a simple field, with its text and link, but reads a complex one. */
function expandSimpleFields(xml) {
  return xml
    .replace(
      SIMPLE_FIELD_START_TAG,
      (tag, instruction) =>
        createFieldRun('begin') +
        `<w:r><w:instrText>${instruction}</w:instrText></w:r>` +
        createFieldRun('separate'),
    )
    .replaceAll('</w:fldSimple>', createFieldRun('end'));
}

function mergeEqualRuns(xml) {
  return xml.replace(
    ADJACENT_EQUAL_RUNS,
    (runs, startTags, content) => startTags + content.replace(/<[^>]*>/g, ''),
  );
}

/**
 * Prepares WordprocessingML for mammoth: rewrites what it would drop or join,
 * removes unused markup, and moves content to the tables.
 */
export function simplifyXml(xml, {textTable, propertyTable, paragraphTable}) {
  const simplifiedXml = hoistTextBoxes(textTable.extractTexts(xml))
    .replace(UNUSED_ELEMENT, '')
    .replace(TAG_WITH_UNUSED_ATTRIBUTES, '$1')
    .replace(
      IGNORED_TAG,
      (tag, prefix, name) => prefix + EQUIVALENT_TAG_NAMES[name],
    );
  const structureXml = propertyTable.extractProperties(
    expandSimpleFields(simplifiedXml),
  );
  return paragraphTable.extractParagraphs(mergeEqualRuns(structureXml));
}
