import uniq from 'lodash/uniq';
import {foldText} from '../../utils/text_search';

/** Returns the folded words of query as distinct terms, and joined as one phrase. */
export function parseQuery(query) {
  const words = foldText(query).match(/\S+/g) ?? [];
  // A longer term is usually rarer, so it rejects a record sooner.
  const terms = uniq(words).sort(
    (first, second) => second.length - first.length,
  );
  return {terms, phrase: words.join(' ')};
}
