import {MEGABYTE} from '../../utils/limits';
import {TooManyParagraphsError, UnpackedSizeError} from './errors';

// War and Peace has 3.2 MB of text and 12,000 paragraphs.
export const MAX_TEXT_FILE_BYTES = 25 * MEGABYTE;
export const MAX_DOCX_FILE_BYTES = 100 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
export const MAX_PARAGRAPH_COUNT = 250000;

export function assertUnpackedSize(sizeBytes) {
  if (sizeBytes > MAX_UNPACKED_BYTES) {
    throw new UnpackedSizeError(
      `sizeBytes ${sizeBytes} exceeds ${MAX_UNPACKED_BYTES}`,
      {
        details: {limitMegabytes: MAX_UNPACKED_BYTES / MEGABYTE},
      },
    );
  }
}

export function assertParagraphCount(paragraphCount) {
  if (paragraphCount > MAX_PARAGRAPH_COUNT) {
    throw new TooManyParagraphsError(
      `paragraphCount exceeds ${MAX_PARAGRAPH_COUNT}`,
      {
        details: {limit: MAX_PARAGRAPH_COUNT},
      },
    );
  }
}

/** Refuses text before its conversion, in which each line may become a paragraph. */
export function assertLineCount(text) {
  assertParagraphCount(text.split('\n', MAX_PARAGRAPH_COUNT + 1).length);
}
