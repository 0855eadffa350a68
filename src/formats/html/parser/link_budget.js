const MAX_URL_TO_SOURCE_RATIO = 32;

/**
 * Removes the links that exceed a budget proportional to sourceLength. One `a`
 * element repeats its URL in every run that it contains, so a long URL around
 * many paragraphs would otherwise make the output quadratic.
 */
export function applyLinkBudget(paragraphs, sourceLength) {
  let remainingLength = MAX_URL_TO_SOURCE_RATIO * sourceLength;
  for (const {runs} of paragraphs) {
    for (const run of runs) {
      remainingLength -= run.marks.a?.length ?? 0;
      if (remainingLength < 0) {
        run.marks = {...run.marks, a: null};
      }
    }
  }
}
