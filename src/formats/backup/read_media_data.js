import {MAX_ATTACHMENT_BYTES, MEGABYTE} from '../../utils/limits';
import {InvalidBackupError} from './backup_errors';
import {createFieldError} from './backup_schema';

const GROUP_LENGTH = 4;
const NON_ALPHABET_CHARACTER = /[^A-Za-z0-9+/]/;

export function assertMediaSize(sizeBytes, maxBytes) {
  if (sizeBytes > maxBytes) {
    throw new InvalidBackupError(`sizeBytes ${sizeBytes} exceeds ${maxBytes}`, {
      details: {reason: 'mediaTooLarge', limitMegabytes: maxBytes / MEGABYTE},
    });
  }
}

/**
 * Streams the base64 string at jsonReader to onData, in chunks that decode
 * independently, and returns the decoded size. Line breaks and missing padding
 * are accepted. field names the string in errors.
 */
export async function readMediaData(jsonReader, field, onData) {
  let sizeBytes = 0;
  let lastGroup = '';

  async function emitDigits(digits) {
    if (
      digits.length % GROUP_LENGTH === 1 ||
      NON_ALPHABET_CHARACTER.test(digits)
    ) {
      throw createFieldError(field);
    }
    sizeBytes += Math.floor((digits.length * 3) / GROUP_LENGTH);
    assertMediaSize(sizeBytes, MAX_ATTACHMENT_BYTES);
    if (digits) {
      const groupCount = Math.ceil(digits.length / GROUP_LENGTH);
      await onData(digits.padEnd(groupCount * GROUP_LENGTH, '='));
    }
  }

  await jsonReader.readStringChunks(async chunk => {
    const text = lastGroup + chunk.replaceAll('\n', '').replaceAll('\r', '');
    // Only the last group may be short or padded, so it waits for the next chunk.
    const lastGroupLength = text.length % GROUP_LENGTH || GROUP_LENGTH;
    lastGroup = text.slice(-lastGroupLength);
    await emitDigits(text.slice(0, -lastGroupLength));
  });
  await emitDigits(lastGroup.replace(/[=]=?$/, ''));
  return sizeBytes;
}
