import {getRunsLength, sliceRuns} from '../../../formats/html/runs';
import {getSelectionMarks} from './inline_formats';
import {
  continueFormat,
  createParagraph,
  isPlainFormat,
  PLAIN_FORMAT,
} from './paragraphs';
import {
  createCaret,
  isSameSelection,
  selectAll,
  spansParagraphs,
} from './selection';

/** Returns the runs around the selection and the format that they will share. */
function cutSelection({paragraphs, selection}) {
  const {start, end} = selection;
  const head = sliceRuns(paragraphs[start.index].runs, 0, start.offset);
  const tail = sliceRuns(paragraphs[end.index].runs, end.offset);
  if (
    spansParagraphs(selection) &&
    isSameSelection(selection, selectAll(paragraphs))
  ) {
    return {head, tail, format: PLAIN_FORMAT};
  }
  const keepsOnlyTail = head.length === 0 && tail.length > 0;
  const {format} = paragraphs[keepsOnlyTail ? end.index : start.index];
  return {head, tail, format};
}

/** Returns format as it applies inside a list, quote or code block of hostFormat. */
function adaptFormat(format, hostFormat) {
  if (format.kind === 'text' || hostFormat.kind === 'codeBlock') {
    return {
      ...continueFormat(hostFormat),
      alignment: format.alignment ?? hostFormat.alignment,
      isQuoted: format.isQuoted || hostFormat.isQuoted,
      startsQuote: format.startsQuote,
    };
  }
  return {
    ...format,
    depth: format.depth && format.depth + Math.max(hostFormat.depth - 1, 0),
    isQuoted: format.isQuoted || hostFormat.isQuoted,
  };
}

/**
 * Replaces the selection with one or more paragraphs. The first and the last
 * join the surrounding text, unless they are part of a list, quote or code.
 */
export function replaceSelection(body, inserted) {
  const {start, end} = body.selection;
  const {head, tail, format} = cutSelection(body);
  const joinsText = paragraph =>
    inserted.length === 1 || isPlainFormat(paragraph.format);
  const lines = inserted.map(paragraph => ({
    format: adaptFormat(paragraph.format, format),
    runs: paragraph.runs,
  }));

  const isInline =
    inserted.length === 1 && (tail.length > 0 || !isPlainFormat(format));
  if (isInline || (head.length > 0 && joinsText(inserted[0]))) {
    lines[0] = {format, runs: head.concat(lines[0].runs)};
  } else if (head.length > 0) {
    lines.unshift({format, runs: head});
  }

  const lastLine = lines[lines.length - 1];
  const caret = createCaret(
    start.index + lines.length - 1,
    getRunsLength(lastLine.runs),
  );
  if (joinsText(inserted[inserted.length - 1])) {
    lastLine.runs = lastLine.runs.concat(tail);
  } else if (tail.length > 0) {
    lines.push({format: continueFormat(format), runs: tail});
  }

  return {
    index: start.index,
    deleteCount: end.index - start.index + 1,
    paragraphs: lines.map(line => createParagraph(line.format, line.runs)),
    selection: caret,
  };
}

export function insertRuns(body, runs) {
  return replaceSelection(body, [createParagraph(PLAIN_FORMAT, runs)]);
}

export function deleteSelection(body) {
  return insertRuns(body, []);
}

/** Inserts text with the marks of the selection, one paragraph per line. */
export function insertText(body, text) {
  const marks = getSelectionMarks(body);
  const paragraphs = text
    .split(/\r\n?|\n/)
    .map(line => createParagraph(PLAIN_FORMAT, [{marks, text: line}]));
  return replaceSelection(body, paragraphs);
}

/** Replaces the selection with a paragraph break. */
export function splitParagraph(body) {
  const {start, end} = body.selection;
  const {head, tail, format} = cutSelection(body);
  // A task's tick stays with its text.
  const movesTick = format.isChecked && head.length === 0;
  return {
    index: start.index,
    deleteCount: end.index - start.index + 1,
    paragraphs: [
      createParagraph(movesTick ? {...format, isChecked: false} : format, head),
      createParagraph({...continueFormat(format), isChecked: movesTick}, tail),
    ],
    selection: createCaret(start.index + 1, 0),
  };
}
