import {NO_MARKS} from '../../../formats/html/paragraph';
import {changeMarks, getRunAt, sliceRuns} from '../../../formats/html/runs';
import {createParagraph} from './paragraphs';
import {
  getSelectedOffsets,
  getSelectedParagraphs,
  isCaret,
  overwriteParagraphs,
  sliceSelection,
} from './selection';

export const TAGS_BY_FORMAT = {
  bold: 'b',
  italic: 'i',
  underline: 'u',
  strikethrough: 's',
  subscript: 'sub',
  superscript: 'sup',
};

const EXCLUDED_MARKS = {sub: {sup: false}, sup: {sub: false}};

function getMarkableRuns(body) {
  const {paragraphs, selection} = body;
  if (isCaret(selection)) {
    const {index, offset} = selection.start;
    const run = getRunAt(paragraphs[index].runs, Math.max(offset - 1, 0));
    return run ? [run] : [];
  }
  return sliceSelection(body)
    .filter(({format}) => format.kind !== 'codeBlock')
    .flatMap(({runs}) => runs);
}

/**
 * Returns the inline formats that all selected text has or, at a caret, that
 * typed text will have. `body.pendingMarks` holds formats chosen at the caret.
 */
export function getSelectionMarks(body) {
  if (body.pendingMarks) {
    return body.pendingMarks;
  }
  const runs = getMarkableRuns(body);
  if (runs.length === 0) {
    return NO_MARKS;
  }
  const tags = Object.values(TAGS_BY_FORMAT).filter(tag =>
    runs.every(run => run.marks[tag]),
  );
  return Object.fromEntries(tags.map(tag => [tag, true]));
}

/** Returns the argument of changeMarks that toggles format on the selection. */
export function getToggleChanges(body, format) {
  const tag = TAGS_BY_FORMAT[format];
  return {...EXCLUDED_MARKS[tag], [tag]: !getSelectionMarks(body)[tag]};
}

export function changeSelectionMarks(body, changes) {
  const {selection} = body;
  const paragraphs = getSelectedParagraphs(body).map(
    ({format, runs}, count) => {
      const [start, end] = getSelectedOffsets(
        selection,
        selection.start.index + count,
      );
      const changedRuns = sliceRuns(runs, start, end).map(run => ({
        ...run,
        marks: changeMarks(run.marks, changes),
      }));
      return createParagraph(
        format,
        sliceRuns(runs, 0, start).concat(changedRuns, sliceRuns(runs, end)),
      );
    },
  );
  return overwriteParagraphs(selection, paragraphs);
}
