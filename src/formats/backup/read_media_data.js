/* global atob */
import {MAX_ATTACHMENT_BYTES, MEGABYTE} from '../../utils/limits';
import {InvalidBackupError} from './backup_errors';
import {createFieldError} from './backup_schema';

const GROUP_LENGTH = 4;

export function assertMediaSize(sizeBytes, maxBytes) {
  if (sizeBytes > maxBytes) {
    throw new InvalidBackupError(`sizeBytes ${sizeBytes} exceeds ${maxBytes}`, {
      details: {reason: 'mediaTooLarge', limitMegabytes: maxBytes / MEGABYTE},
    });
  }
}

/** atob accepts whitespace and padding, but either one shortens its result. */
function hasDecodedSize(base64, expectedBytes) {
  try {
    return atob(base64).length === expectedBytes;
  } catch {
    return false;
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
    const groupCount = Math.ceil(digits.length / GROUP_LENGTH);
    const base64 = digits.padEnd(groupCount * GROUP_LENGTH, '=');
    const byteCount = Math.floor((digits.length * 3) / GROUP_LENGTH);
    if (
      digits.length % GROUP_LENGTH === 1 ||
      !hasDecodedSize(base64, byteCount)
    ) {
      throw createFieldError(field);
    }
    sizeBytes += byteCount;
    assertMediaSize(sizeBytes, MAX_ATTACHMENT_BYTES);
    if (base64) {
      await onData(base64);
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
