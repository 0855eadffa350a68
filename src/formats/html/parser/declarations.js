/** The CSS properties that affect the canonical form. */
const RELEVANT_PROPERTY =
  /^(font(-weight|-style|-family)?|text-(align|decoration(-line)?)|vertical-align|white-space(-collapse)?|display|list-style(-type)?|mso-(list|spacerun|hide|special-format)|--?en-(checked|codeblock))$/;

/** A rule's value is tested again for each element that the rule matches. */
const MAX_VALUE_LENGTH = 200;

const PROPERTY_ALIASES = {
  'text-decoration-line': 'text-decoration',
  'white-space-collapse': 'white-space',
  'list-style-type': 'list-style',
  '-en-codeblock': '--en-codeblock',
};

function expandFontShorthand(value) {
  const tokens = value.split(/\s+/);
  const sizeIndex = tokens.findIndex(token => /^[\d.]+[a-z%]/.test(token));
  if (sizeIndex === -1) {
    return {};
  }
  const keywords = tokens.slice(0, sizeIndex);
  return {
    'font-weight': keywords.find(keyword => /^(bold|\d)/.test(keyword)),
    'font-style': keywords.find(keyword => /^(italic|oblique)/.test(keyword)),
    'font-family': tokens.slice(sizeIndex + 1).join(' '),
  };
}

/** Returns the relevant declarations of cssText as {property: value}, in lower case. */
export function parseDeclarations(cssText) {
  const style = {};
  for (const declaration of cssText.toLowerCase().split(';')) {
    const [name, rawValue] = declaration.split(':');
    const property = name.trim();
    if (rawValue && RELEVANT_PROPERTY.test(property)) {
      const value = rawValue
        .replace('!important', '')
        .trim()
        .slice(0, MAX_VALUE_LENGTH);
      if (property === 'font') {
        Object.assign(style, expandFontShorthand(value));
      } else {
        style[PROPERTY_ALIASES[property] ?? property] = value;
      }
    }
  }
  return style;
}
