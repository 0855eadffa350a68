import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import {foldText} from '../../utils/text_search';

/** Each word costs one pass over the index, so the rest of a pasted page is ignored. */
const MAX_QUERY_WORD_COUNT = 32;

/**
 * Returns the folded words of query joined as one phrase, and as distinct terms.
 * The longest term, which is usually the most specific one, is first.
 */
export function parseQuery(query) {
  const words =
    foldText(query).match(/\S+/g)?.slice(0, MAX_QUERY_WORD_COUNT) ?? [];
  return {
    terms: orderBy(uniq(words), 'length', 'desc'),
    phrase: words.join(' '),
  };
}
