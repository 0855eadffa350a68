import {BodyTooLargeError} from './errors';
import {MAX_BODY_BYTES} from './limits';

export function assertBodySize(byteLength) {
  if (byteLength > MAX_BODY_BYTES) {
    throw new BodyTooLargeError(
      `byteLength ${byteLength} exceeds ${MAX_BODY_BYTES}`,
    );
  }
}
