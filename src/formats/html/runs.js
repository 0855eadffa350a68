import isEqual from 'lodash/isEqual';

/**
 * Runs are the inline content of a paragraph; paragraph.js defines them.
 * An offset counts UTF-16 code units, and an image counts as one.
 */

const IMAGE_CHARACTER = '\ufffc';

export function getRunLength(run) {
  return run.image ? 1 : run.text.length;
}

export function getRunsLength(runs) {
  return runs.reduce((length, run) => length + getRunLength(run), 0);
}

/** Returns text whose indexes are offsets: an image is U+FFFC. */
export function getIndexedText(runs) {
  return runs.map(run => run.text ?? IMAGE_CHARACTER).join('');
}

export function sliceRuns(runs, startOffset, endOffset = Infinity) {
  const sliced = [];
  let runOffset = 0;
  for (const run of runs) {
    const start = Math.max(startOffset - runOffset, 0);
    const end = Math.min(endOffset - runOffset, getRunLength(run));
    if (start < end) {
      sliced.push(run.image ? run : {...run, text: run.text.slice(start, end)});
    }
    runOffset += getRunLength(run);
  }
  return sliced;
}

/** Returns the character or image at offset as a run, or undefined. */
export function getRunAt(runs, offset) {
  return sliceRuns(runs, offset, offset + 1)[0];
}

/** Drops empty runs and joins adjacent text that has equal marks. */
export function mergeRuns(runs) {
  const merged = [];
  for (const run of runs) {
    const previous = merged[merged.length - 1];
    if (run.text && previous?.text && isEqual(previous.marks, run.marks)) {
      merged[merged.length - 1] = {...run, text: previous.text + run.text};
    } else if (getRunLength(run) > 0) {
      merged.push(run);
    }
  }
  return merged;
}

/** Returns marks with changes applied. A falsy value removes its mark. */
export function changeMarks(marks, changes) {
  const entries = Object.entries({...marks, ...changes});
  return Object.fromEntries(entries.filter(([, value]) => value));
}
