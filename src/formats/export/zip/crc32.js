/**
 * The CRC-32 of base64 data, without decoding it. Files are read and written as
 * base64, and an interpreter takes three times as long to decode data and
 * checksum it byte by byte.
 *
 * A CRC is linear: the state after a block is the XOR of what each half of the
 * previous state, and each pair of characters, would produce if the rest were
 * zero. Those contributions are precomputed.
 */
import times from 'lodash/times';
import {decodeBase64, encodeUtf8} from '../../../utils/bytes';

/* eslint-disable no-bitwise -- A CRC is arithmetic on bits. */

const POLYNOMIAL = 0xedb88320;
const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';
const BLOCK_LENGTH = 16;
const ZERO_BLOCK = 'A'.repeat(BLOCK_LENGTH);

const BYTE_TABLE = times(256, byte => {
  let state = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    state = (state >>> 1) ^ (state & 1 ? POLYNOMIAL : 0);
  }
  return state;
});

function addBytes(initialState, bytes) {
  return bytes.reduce(
    (state, byte) => BYTE_TABLE[(state ^ byte) & 0xff] ^ (state >>> 8),
    initialState,
  );
}

function listStateContributions(byteIndex) {
  const zeroBytes = decodeBase64(ZERO_BLOCK);
  return times(256, code => ({
    code,
    state: addBytes(code << (8 * byteIndex), zeroBytes),
  }));
}

function listCharacterContributions(characterIndex) {
  return Array.from(ALPHABET, character => {
    const block =
      ZERO_BLOCK.slice(0, characterIndex) +
      character +
      ZERO_BLOCK.slice(characterIndex + 1);
    const state = addBytes(0, decodeBase64(block));
    return {code: character.charCodeAt(0), state};
  });
}

/** A table's index is the codes of its pair as one little-endian integer. */
function createPairTables(pairCount, listContributions) {
  return times(pairCount, pairIndex => {
    const table = new Int32Array(0x10000);
    const secondContributions = listContributions(2 * pairIndex + 1);
    for (const first of listContributions(2 * pairIndex)) {
      for (const second of secondContributions) {
        table[first.code | (second.code << 8)] = first.state ^ second.state;
      }
    }
    return table;
  });
}

const STATE_TABLES = createPairTables(2, listStateContributions);
const CHARACTER_TABLES = createPairTables(8, listCharacterContributions);

function addBlocks(initialState, base64) {
  const [state0, state1] = STATE_TABLES;
  const [pair0, pair1, pair2, pair3, pair4, pair5, pair6, pair7] =
    CHARACTER_TABLES;
  const {buffer, byteOffset} = encodeUtf8(base64);
  const pairCount = base64.length / 2;
  const pairs = new Uint16Array(buffer, byteOffset, pairCount);
  let state = initialState;
  for (let index = 0; index < pairCount; index += 8) {
    state =
      state0[state & 0xffff] ^
      state1[state >>> 16] ^
      pair0[pairs[index]] ^
      pair1[pairs[index + 1]] ^
      pair2[pairs[index + 2]] ^
      pair3[pairs[index + 3]] ^
      pair4[pairs[index + 4]] ^
      pair5[pairs[index + 5]] ^
      pair6[pairs[index + 6]] ^
      pair7[pairs[index + 7]];
  }
  return state;
}

/** Returns the CRC-32 of the data that gave crc, followed by base64. Start with crc 0. */
export function updateCrc32(crc, base64) {
  // The last block may be short or padded, so it is decoded.
  const tailLength = base64.length % BLOCK_LENGTH || BLOCK_LENGTH;
  const state = addBlocks(~crc, base64.slice(0, -tailLength));
  return ~addBytes(state, decodeBase64(base64.slice(-tailLength))) >>> 0;
}
