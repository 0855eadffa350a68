import {
  createFontFaceRule,
  createStylesheet,
  getFontFamilies,
} from '../xhtml/create_stylesheet';

/** Escapes whatever could end the string or the style element around it. */
function quoteCssString(text) {
  const escapeCharacter = character =>
    `\\${character.charCodeAt(0).toString(16)} `;
  return `"${text.replace(/["\\<\n]/g, escapeCharacter)}"`;
}

/** Chromium prints page margin boxes; WebKit ignores them. */
function createPageRules({isBook, title}, fontFamilies) {
  const font = `font: 10pt ${fontFamilies};`;
  const pageNumberRule = `@page { @bottom-center { content: counter(page); ${font} } }\n`;
  if (!isBook) {
    return pageNumberRule;
  }
  return `${pageNumberRule}@page { @top-center { content: ${quoteCssString(
    title,
  )}; ${font} } }
@page :first {
  counter-increment: page 0;
  @top-center { content: none; }
  @bottom-center { content: none; }
}
`;
}

/** The page size and margins are left to the PDF renderer. */
export function createPrintStylesheet(context) {
  const {font, fontSize} = context.typography;
  const fontFamilies = getFontFamilies(font);
  const fontFaceRules = (font?.faces ?? []).map(({face, dataBase64}) =>
    createFontFaceRule(face, `data:font/ttf;base64,${dataBase64}`),
  );
  return `${fontFaceRules.join('')}${createStylesheet(context)}
html { -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { background: #fff; color: #000; font-family: ${fontFamilies}; font-size: ${fontSize}pt; margin: 0; }
a { color: #0563c1; }
.chapter-title { page-break-before: always; }
${createPageRules(context.manuscript, fontFamilies)}`;
}
