import kebabCase from 'lodash/kebabCase';
import {decodeBase64} from '../../../utils/bytes';
import {FONT_FACES} from '../../../utils/font_faces';
import {content, scroller} from './elements';
import {alignImagesToLines} from './images';

/** The font's real name never reaches CSS, so it needs no escaping. */
const FONT_FAMILY = 'WritingFont';

const GENERIC_FAMILIES = {serif: 'serif', monospace: 'monospace'};

/** The distance from the middle of a line to its rule, just below the baseline. */
const RULE_OFFSET_EM = 0.5;

export function setAppearance({
  colors,
  colorScheme,
  fontSize,
  lineHeight,
  showLines,
  placeholder = '',
  label = '',
  direction,
}) {
  // WebKit truncates a fractional line height, so the rules would drift.
  const linePixels = Math.round(fontSize * lineHeight);
  const ruleOffset = Math.min(
    Math.round(linePixels / 2 + fontSize * RULE_OFFSET_EM),
    linePixels - 1,
  );

  const {style} = scroller;
  Object.entries(colors).forEach(([name, color]) =>
    style.setProperty(`--${kebabCase(name)}`, color),
  );
  style.setProperty('--line', `${linePixels}px`);
  style.setProperty('--rule-offset', `${ruleOffset}px`);
  style.fontSize = `${fontSize}px`;
  style.colorScheme = colorScheme;
  scroller.dir = direction;
  scroller.dataset.placeholder = placeholder;
  scroller.toggleAttribute('data-ruled', showLines);
  content.setAttribute('aria-label', label);
  content.setAttribute('aria-placeholder', placeholder);
  alignImagesToLines();
}

export function setFont(font) {
  document.fonts.clear();
  for (const {face, dataBase64} of font?.faces ?? []) {
    document.fonts.add(
      new FontFace(FONT_FAMILY, decodeBase64(dataBase64), FONT_FACES[face]),
    );
  }
  scroller.style.fontFamily = font
    ? `${FONT_FAMILY}, ${GENERIC_FAMILIES[font.category] ?? 'sans-serif'}`
    : '';
}
