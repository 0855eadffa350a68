import sortBy from 'lodash/sortBy';
import {findMatchRanges} from '../../utils/text_search';

/** Returns text as consecutive {text, isMatch} segments. Matches of terms may overlap. */
export function splitHighlights(text, terms) {
  const ranges = terms.flatMap(term => findMatchRanges(text, term));
  const segments = [];
  let startIndex = 0;

  function addSegment(endIndex, isMatch) {
    if (endIndex > startIndex) {
      segments.push({text: text.slice(startIndex, endIndex), isMatch});
      startIndex = endIndex;
    }
  }

  for (const {start, end} of sortBy(ranges, 'start')) {
    addSegment(start, false);
    addSegment(end, true);
  }
  addSegment(text.length, false);
  return segments;
}
