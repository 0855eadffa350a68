const SLOT_COUNT = 8192;
const TEXTS_PER_TABLE = 32;
/** From here on are Chinese, Japanese and Korean, whose words are short. */
const MIN_BIGRAM_CODE = 0x2e80;

/* eslint-disable no-bitwise -- A slot holds one bit for each text of its table. */

/** Sets bit in the slot of each trigram of text, or bigram in East Asian scripts. */
function markGrams(table, bit, text) {
  const {length} = text;
  let firstCode = null;
  let secondCode = text.charCodeAt(0);
  for (let index = 1; index < length; index++) {
    const code = text.charCodeAt(index);
    if (code >= MIN_BIGRAM_CODE) {
      table[(secondCode * 1021 + code) % SLOT_COUNT] |= bit;
    } else if (firstCode !== null) {
      table[(firstCode * 1021 + secondCode * 31 + code) % SLOT_COUNT] |= bit;
    }
    firstCode = secondCode;
    secondCode = code;
  }
}

function listSlots(text) {
  const table = new Uint8Array(SLOT_COUNT);
  const slots = [];
  markGrams(table, 1, text);
  for (
    let slot = table.indexOf(1);
    slot !== -1;
    slot = table.indexOf(1, slot + 1)
  ) {
    slots.push(slot);
  }
  return slots;
}

/**
 * A Bloom filter of n-grams for each text, 1 KB in size. It rules out most texts
 * that lack a pattern and none that contains it. The filters are bit-sliced, so
 * one AND tests 32 texts.
 */
export function createSignatureIndex() {
  const tables = [];

  /** Ids count from 0, without gaps. Reusing one only adds false positives. */
  function addText(textId, text) {
    const tableIndex = Math.floor(textId / TEXTS_PER_TABLE);
    tables[tableIndex] ??= new Int32Array(SLOT_COUNT);
    markGrams(tables[tableIndex], 1 << textId % TEXTS_PER_TABLE, text);
  }

  /** Returns an array that is 1 at the textId of each text that may contain pattern. */
  function flagCandidates(pattern) {
    const slots = listSlots(pattern);
    const flags = new Uint8Array(tables.length * TEXTS_PER_TABLE);
    tables.forEach((table, tableIndex) => {
      let bits = slots.reduce((result, slot) => result & table[slot], ~0);
      for (let textId = tableIndex * TEXTS_PER_TABLE; bits !== 0; textId++) {
        flags[textId] = bits & 1;
        bits >>>= 1;
      }
    });
    return flags;
  }

  return {addText, flagCandidates};
}

/* eslint-enable no-bitwise */
