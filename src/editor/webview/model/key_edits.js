import {getSelectionMarks} from './inline_formats';
import {outdentItems} from './list_depth';
import {changeKind, isPlainFormat, setFormat} from './paragraphs';
import {deleteSelection, insertRuns, splitParagraph} from './replace_selection';
import {
  createCaret,
  isCaret,
  overwriteParagraphs,
  selectBreakBefore,
} from './selection';

/** Takes the caret's paragraph out of its innermost list, code block or quote. */
function liftParagraph(body) {
  const paragraph = body.paragraphs[body.selection.start.index];
  const {format} = paragraph;
  if (format.depth > 0) {
    return outdentItems(body);
  }
  const changes =
    format.kind === 'codeBlock'
      ? changeKind(format, 'text')
      : {isQuoted: false};
  return overwriteParagraphs(body.selection, [setFormat(paragraph, changes)]);
}

/** Any item can leave its list; only an outer line can leave a quote or code. */
function canLift({format}, neighbor) {
  if (isPlainFormat(format)) {
    return false;
  }
  if (format.kind === 'codeBlock') {
    return neighbor?.format.kind !== 'codeBlock';
  }
  return format.depth > 0 || !neighbor?.format.isQuoted;
}

/** Enter. */
export function insertParagraph(body) {
  const {paragraphs, selection} = body;
  const {index} = selection.start;
  const isEmptyLine = isCaret(selection) && paragraphs[index].runs.length === 0;
  return isEmptyLine && canLift(paragraphs[index], paragraphs[index + 1])
    ? liftParagraph(body)
    : splitParagraph(body);
}

/** Shift+Enter. */
export function insertLineBreak(body) {
  const {format} = body.paragraphs[body.selection.start.index];
  return format.kind === 'codeBlock'
    ? splitParagraph(body)
    : insertRuns(body, [{marks: getSelectionMarks(body), text: '\n'}]);
}

/** Joins paragraph index to the one above it, if both exist. */
export function joinParagraph({paragraphs}, index) {
  if (index === 0 || index === paragraphs.length) {
    return null;
  }
  return deleteSelection({
    paragraphs,
    selection: selectBreakBefore(paragraphs, index),
  });
}

/** Backspace at the start of paragraph index. */
export function deleteParagraphStart({paragraphs}, index) {
  return canLift(paragraphs[index], paragraphs[index - 1])
    ? liftParagraph({paragraphs, selection: createCaret(index, 0)})
    : joinParagraph({paragraphs}, index);
}
