import {getIndexedText, getRunAt, sliceRuns} from '../../../formats/html/runs';
import {groupByField} from '../../../utils/record_index';
import {findMatchRanges} from '../../../utils/text_search';
import {createParagraph} from './paragraphs';
import {createCaret, overwriteParagraphs} from './selection';

/**
 * Returns a function from paragraphs to the matches of query, in order, each
 * `{index, start, end}`. It searches an unchanged paragraph only once.
 */
export function createMatchFinder(query) {
  const rangesByRuns = new WeakMap();
  return paragraphs =>
    paragraphs.flatMap(({runs}, index) => {
      if (!rangesByRuns.has(runs)) {
        rangesByRuns.set(runs, findMatchRanges(getIndexedText(runs), query));
      }
      return rangesByRuns
        .get(runs)
        .map(({start, end}) => ({index, start, end}));
    });
}

function replaceInParagraph({format, runs}, matches, replacement) {
  const replacedRuns = matches.flatMap(({start, end}, matchIndex) => [
    {marks: getRunAt(runs, start).marks, text: replacement},
    ...sliceRuns(runs, end, matches[matchIndex + 1]?.start),
  ]);
  return createParagraph(
    format,
    sliceRuns(runs, 0, matches[0].start).concat(replacedRuns),
  );
}

/**
 * Each replacement takes the marks of its match's first character. The caret
 * follows the first replacement.
 */
export function replaceMatches({paragraphs}, matches, replacement) {
  if (matches.length === 0) {
    return null;
  }
  const {index, start} = matches[0];
  const replaced = paragraphs.slice(
    index,
    matches[matches.length - 1].index + 1,
  );
  groupByField(matches, 'index').forEach((group, paragraphIndex) => {
    replaced[paragraphIndex - index] = replaceInParagraph(
      paragraphs[paragraphIndex],
      group,
      replacement,
    );
  });
  return overwriteParagraphs(
    createCaret(index, start + replacement.length),
    replaced,
  );
}
