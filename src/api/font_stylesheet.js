import sortBy from 'lodash/sortBy';

/** Returns the css2 query string. The API rejects unsorted axis tuples. */
export function createStylesheetQuery(family, variants) {
  const tuples = variants.map(({weight, style}) => ({
    ital: style === 'italic' ? 1 : 0,
    wght: weight,
  }));
  const tupleList = sortBy(tuples, ['ital', 'wght'])
    .map(({ital, wght}) => `${ital},${wght}`)
    .join(';');
  const encodedFamily = encodeURIComponent(family).replaceAll('%20', '+');
  return `family=${encodedFamily}:ital,wght@${tupleList}`;
}

function parseFontFaceRule(rule) {
  return {
    style: rule.match(/font-style:\s*(\w+)/)?.[1],
    weight: Number(rule.match(/font-weight:\s*(\d+)/)?.[1]),
    url: rule.match(/url\(([^)]+)\)/)?.[1],
  };
}

/**
 * Returns the file URL of a variant in a css2 response. Throws if the variant
 * is absent, or if the response splits it into one file per script.
 */
export function getFontFileUrl(stylesheet, {weight, style}) {
  if (stylesheet.includes('unicode-range')) {
    throw new Error('stylesheet splits faces by unicode-range');
  }
  const rules = stylesheet.match(/@font-face\s*{[^}]*}/g) ?? [];
  const url = rules
    .map(parseFontFaceRule)
    .find(rule => rule.weight === weight && rule.style === style)?.url;
  if (!url) {
    throw new Error(`stylesheet has no face of ${style} weight ${weight}`);
  }
  return url;
}
