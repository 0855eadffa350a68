import {
  getCanonicalAlignment,
  getParagraphText,
} from '../../../formats/html/paragraph';
import {getTextDirection} from '../../../utils/text_direction';
import {setFormat} from './paragraphs';
import {getSelectedParagraphs, overwriteParagraphs} from './selection';

export const DEFAULT_ALIGNMENTS = {ltr: 'left', rtl: 'right'};

/** Returns 'ltr' or 'rtl', or null for a paragraph without letters. */
export function getDirection(paragraph) {
  return paragraph.format.kind === 'codeBlock'
    ? 'ltr'
    : getTextDirection(getParagraphText(paragraph));
}

export function getStoredAlignment(paragraph) {
  return getCanonicalAlignment(paragraph, paragraph.format.alignment);
}

export function toggleAlignment(body, alignment) {
  const selected = getSelectedParagraphs(body);
  const isActive = selected.every(({format}) => format.alignment === alignment);
  const paragraphs = selected.map(paragraph => {
    const isDefault = alignment === DEFAULT_ALIGNMENTS[getDirection(paragraph)];
    return setFormat(paragraph, {
      alignment: isActive || isDefault ? null : alignment,
    });
  });
  return overwriteParagraphs(body.selection, paragraphs);
}
