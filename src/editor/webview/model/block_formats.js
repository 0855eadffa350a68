import {hasImage} from '../../../formats/html/paragraph';
import {changeKind, setFormat} from './paragraphs';
import {getSelectedParagraphs, overwriteParagraphs} from './selection';

function changeSelectedFormats(body, getChanges) {
  const paragraphs = getSelectedParagraphs(body).map(paragraph =>
    setFormat(paragraph, getChanges(paragraph.format)),
  );
  return overwriteParagraphs(body.selection, paragraphs);
}

/** Returns whether all of paragraphs that can have blockFormat have it. */
export function hasBlockFormat(paragraphs, blockFormat) {
  const hasFormat = ({format}) =>
    blockFormat === 'blockquote'
      ? format.isQuoted
      : format.kind === blockFormat;
  const isExempt = paragraph =>
    blockFormat === 'codeBlock' && hasImage(paragraph);
  return (
    paragraphs.some(hasFormat) &&
    paragraphs.every(paragraph => hasFormat(paragraph) || isExempt(paragraph))
  );
}

export function toggleBlockFormat(body, blockFormat) {
  const isActive = hasBlockFormat(getSelectedParagraphs(body), blockFormat);
  return changeSelectedFormats(body, format =>
    blockFormat === 'blockquote'
      ? {isQuoted: !isActive, startsQuote: false}
      : changeKind(format, isActive ? 'text' : blockFormat),
  );
}

/** Ticks or unticks paragraph index if it is a task. */
export function toggleChecked({paragraphs, selection}, index) {
  const paragraph = paragraphs[index];
  if (paragraph.format.kind !== 'taskList') {
    return null;
  }
  const isChecked = !paragraph.format.isChecked;
  return overwriteParagraphs(
    selection,
    [setFormat(paragraph, {isChecked})],
    index,
  );
}
