/** mammoth ignores each key, with all of its text, but reads the equivalent value. */
const EQUIVALENT_TAG_NAMES = {
  bdo: 'smartTag',
  cr: 'br',
  dir: 'smartTag',
  dstrike: 'strike',
  fldSimple: 'smartTag',
  ptab: 'tab',
  ruby: 'smartTag',
  rubyBase: 'smartTag',
};

const IGNORED_TAG = new RegExp(
  `(</?w:)(${Object.keys(EQUIVALENT_TAG_NAMES).join('|')})\\b`,
  'g',
);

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

/** Rewrites the WordprocessingML whose text mammoth would drop or join. */
export function simplifyXml(xml) {
  return hoistTextBoxes(xml).replace(
    IGNORED_TAG,
    (tag, prefix, name) => prefix + EQUIVALENT_TAG_NAMES[name],
  );
}
