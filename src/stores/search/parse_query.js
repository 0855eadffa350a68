import uniq from 'lodash/uniq';
import {foldText} from '../../utils/text_search';

/** Each word costs one pass over the index, so the rest of a pasted page is ignored. */
export const MAX_QUERY_WORD_COUNT = 32;

/** Returns the folded words of query as distinct terms, and joined as one phrase. */
export function parseQuery(query) {
  const words =
    foldText(query).match(/\S+/g)?.slice(0, MAX_QUERY_WORD_COUNT) ?? [];
  return {terms: uniq(words), phrase: words.join(' ')};
}
