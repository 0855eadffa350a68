import sumBy from 'lodash/sumBy';
import {getParagraphText, NO_MARKS} from '../../../formats/html/paragraph';
import {getRunsLength} from '../../../formats/html/runs';
import {continueFormat, createParagraph} from './paragraphs';

/** Returns one paragraph per line if paragraph is code, and otherwise [paragraph]. */
export function splitCodeLines(paragraph) {
  const {format} = paragraph;
  const lines =
    format.kind === 'codeBlock' ? getParagraphText(paragraph).split('\n') : [];
  if (lines.length <= 1) {
    return [paragraph];
  }
  return lines.map((text, index) =>
    createParagraph(index === 0 ? format : continueFormat(format), [
      {marks: NO_MARKS, text},
    ]),
  );
}

/** Returns edit with each line break that it puts in code as a paragraph break. */
export function repairCodeLines(edit) {
  const lineLists = edit.paragraphs.map(splitCodeLines);

  function mapPosition(position) {
    const editedIndex = position.index - edit.index;
    if (editedIndex < 0) {
      return position;
    }
    let {index, offset} = position;
    index += sumBy(lineLists.slice(0, editedIndex), lines => lines.length - 1);
    for (const {runs} of lineLists[editedIndex] ?? []) {
      if (offset <= getRunsLength(runs)) {
        break;
      }
      index += 1;
      offset -= getRunsLength(runs) + 1;
    }
    return {index, offset};
  }

  const {start, end, isBackward} = edit.selection;
  return {
    ...edit,
    paragraphs: lineLists.flat(),
    selection: {start: mapPosition(start), end: mapPosition(end), isBackward},
  };
}
