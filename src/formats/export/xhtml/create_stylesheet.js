import {FONT_FACES} from '../../../utils/font_faces';

/** A fixed name keeps the font library's text out of the style sheet. */
const EMBEDDED_FAMILY = 'WritingFont';
const SYSTEM_FAMILIES = 'system-ui, sans-serif';

/** Returns the CSS font-family list for a downloaded font, or for null (the system font). */
export function getFontFamilies(font) {
  if (!font) {
    return SYSTEM_FAMILIES;
  }
  const {category} = font;
  const isGeneric = category === 'serif' || category === 'monospace';
  return `${EMBEDDED_FAMILY}, ${isGeneric ? category : 'sans-serif'}`;
}

export function createFontFaceRule(face, url) {
  return `@font-face {
  font-family: ${EMBEDDED_FAMILY};
  font-weight: ${FONT_FACES[face].weight};
  font-style: ${FONT_FACES[face].style};
  src: url("${url}");
}
`;
}

/** The rules that PDF and EPUB share. They set no text colour, so a reading app's themes work. */
export function createStylesheet({manuscript, typography}) {
  return `body { line-height: ${
    typography.lineHeight
  }; overflow-wrap: break-word; orphans: 2; widows: 2; }
h1, h2 { line-height: 1.2; page-break-inside: avoid; }
.book-title { font-size: 2em; margin: 0; padding-top: 40%; text-align: center; }
.note-title { font-size: 1.6em; margin: 0 0 0.6em; }
.chapter-title { font-size: 1.5em; margin: 0 0 1.3em; padding-top: 10%; text-align: center; }
.page-title { font-size: 1.15em; margin: 1.3em 0 0.6em; page-break-after: avoid; }
p, li, pre { white-space: pre-wrap; }
p { margin: 0 0 ${manuscript.isBook ? '0' : '0.75em'}; }
hr { border: 0; height: ${typography.lineHeight}em; margin: 0; }
ul, ol { margin: 0.75em 0; padding: 0; text-align: start; }
li ul, li ol { margin: 0; }
li[dir="ltr"] { margin-left: 2em; }
li[dir="rtl"] { margin-right: 2em; }
.list-label { margin-top: 0.75em; page-break-after: avoid; }
ul.marker-0 { list-style-type: disc; }
ul.marker-1 { list-style-type: circle; }
ul.marker-2 { list-style-type: square; }
ol.marker-1 { list-style-type: lower-alpha; }
ol.marker-2 { list-style-type: lower-roman; }
.task { list-style-type: none; }
.checkbox { display: inline-block; white-space: pre; width: 1.4em; }
[dir="ltr"] > .checkbox { margin-left: -1.4em; }
[dir="rtl"] > .checkbox { margin-right: -1.4em; }
blockquote { margin: 0.75em 2em; }
blockquote p { margin: 0.75em 0; }
pre, code { background: rgba(128, 128, 128, 0.1); font-family: Menlo, "Courier New", monospace; }
code { font-size: 0.85em; }
pre { line-height: 1.2; margin: 0.75em 0; padding: 0.4em; tab-size: 4; }
pre code { background: none; }
sub, sup { line-height: 0; }
img { height: auto; max-width: 100%; }
.indented { text-indent: 2em; }
.left { text-align: left; }
.center { text-align: center; }
.right { text-align: right; }
.justify { text-align: justify; }
`;
}
