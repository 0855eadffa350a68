import {FileTooLargeError} from './errors';
import {MEGABYTE} from './limits';

/** A null sizeBytes, which a picker reports for an unknown size, passes. */
export function assertFileSize(sizeBytes, maxBytes) {
  if (sizeBytes > maxBytes) {
    throw new FileTooLargeError(`sizeBytes ${sizeBytes} exceeds ${maxBytes}`, {
      details: {limitMegabytes: maxBytes / MEGABYTE},
    });
  }
}
