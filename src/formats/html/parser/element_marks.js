import {parseLinkUrl} from '../../../utils/link_url';
import {removeInvalidCharacters} from './source_text';

const MARKS_BY_TAG = new Map(
  Object.entries({
    b: {b: true},
    strong: {b: true},
    th: {b: true},
    i: {i: true},
    em: {i: true},
    cite: {i: true},
    dfn: {i: true},
    var: {i: true},
    u: {u: true},
    ins: {u: true},
    s: {s: true},
    strike: {s: true},
    del: {s: true},
    sub: {sub: true, sup: false},
    sup: {sub: false, sup: true},
    code: {code: true},
    kbd: {code: true},
    pre: {code: true},
    samp: {code: true},
    tt: {code: true},
  }),
);

const BOLD_WEIGHT = /^(bold|[6-9]\d\d|1000)/;
const REGULAR_WEIGHT = /^(normal|lighter|[1-5]\d\d)$/;

/** Courier is absent on purpose: whole manuscripts are set in it. */
const CODE_FONT = /mono\b|monospace|\bcode\b|consolas|menlo|monaco/;

/** Returns the http, https or mailto URL in an attribute value, or null. */
export function parseUrlAttribute(value = '') {
  const url = removeInvalidCharacters(value)
    .replace(/[\t\n\r]/g, '')
    .trim();
  return parseLinkUrl(url.replace(/\s/g, encodeURIComponent));
}

function applyFont(marks, {name, attributes, style}) {
  const weight = style['font-weight'] ?? '';
  if (BOLD_WEIGHT.test(weight) || REGULAR_WEIGHT.test(weight)) {
    marks.b = BOLD_WEIGHT.test(weight);
  }
  if (/^(italic|oblique|normal)/.test(style['font-style'] ?? '')) {
    marks.i = style['font-style'] !== 'normal';
  }
  const families = name === 'font' ? attributes.face : style['font-family'];
  if (families && CODE_FONT.test(families.split(',')[0].toLowerCase())) {
    marks.code = true;
  }
}

/** A link's own underline, or its lack of one, is not a format. */
function applyDecoration(marks, {name, style}) {
  const decoration = style['text-decoration'] ?? '';
  if (decoration.startsWith('none') && name !== 'a') {
    marks.u = false;
    marks.s = false;
  }
  if (decoration.includes('underline') && !marks.a) {
    marks.u = true;
  }
  if (decoration.includes('line-through')) {
    marks.s = true;
  }
}

function applyVerticalAlignment(marks, {style}) {
  const alignment = style['vertical-align'];
  if (alignment === 'sub' || alignment === 'super') {
    marks.sub = alignment === 'sub';
    marks.sup = alignment === 'super';
  }
}

/** Returns the marks of an element's text. Its style overrides its tag. */
export function getElementMarks(element, parentMarks) {
  const marks = {...parentMarks, ...MARKS_BY_TAG.get(element.name)};
  if (element.name === 'a') {
    marks.a = parseUrlAttribute(element.attributes.href);
  }
  applyFont(marks, element);
  applyDecoration(marks, element);
  applyVerticalAlignment(marks, element);
  return marks;
}
