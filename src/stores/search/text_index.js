import maxBy from 'lodash/maxBy';
import {createSubstringTable} from './substring_table';

/** Kana and Chinese characters, which are written without spaces. */
const UNSPACED_CHARACTER = /[\u3040-\u9fff]/g;
/** A single letter is no token: nearly every text has it, and a scan finds it at once. */
const TOKEN = /[^\s.,;:!?"()—…。，]{2,}|[\u3040-\u9fff]/g;

/** Returns the words of text. Unspaced text yields overlapping pairs: 中, 中文, 文字, 字. */
function listTokens(text) {
  return text.replace(UNSPACED_CHARACTER, '$& $&').match(TOKEN) ?? [];
}

/**
 * An inverted index for substring search. It scans the distinct tokens, which
 * are far shorter than the texts, so a term also matches inside a word.
 */
export function createTextIndex() {
  const texts = [];
  const textIdsByToken = new Map();
  const tokenTable = createSubstringTable();

  function addToken(token) {
    const textIds = [];
    textIdsByToken.set(token, textIds);
    tokenTable.addValue(token, token);
    return textIds;
  }

  /** Returns the textId, which is never reused. */
  function addText(text) {
    const textId = texts.length;
    texts.push(text);
    new Set(listTokens(text)).forEach(token =>
      (textIdsByToken.get(token) ?? addToken(token)).push(textId),
    );
    return textId;
  }

  /** Frees the text. From then on, the flag at textId has no meaning. */
  function releaseText(textId) {
    texts[textId] = '';
  }

  function flagTokenMatches(fragment) {
    const flags = new Uint8Array(texts.length);
    for (const token of tokenTable.findValues(fragment)) {
      // An unspaced character is in two pairs, of which the one that it starts suffices.
      if (fragment.length > 1 || token.startsWith(fragment)) {
        textIdsByToken.get(token).forEach(textId => (flags[textId] = 1));
      }
    }
    return flags;
  }

  /** Returns an array that is 1 at the textId of each text that contains term. */
  function flagMatches(term) {
    const fragment = maxBy(listTokens(term), 'length');
    const flags = fragment
      ? flagTokenMatches(fragment)
      : new Uint8Array(texts.length).fill(1);
    return fragment === term
      ? flags
      : flags.map((flag, textId) => flag && texts[textId].includes(term));
  }

  return {addText, releaseText, flagMatches};
}
