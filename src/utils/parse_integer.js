import {AppError} from './errors';

const GROUP_SEPARATOR = /[\s,.'’٬](?=\d{3}\b)/g;

/** Arabic, Persian and full-width digits. Each set starts at a multiple of 16. */
const NATIVE_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export class InvalidIntegerError extends AppError {
  code = 'outline.errors.invalidInteger';
}

/**
 * Returns the integer that a user typed, such as 80000 for "80,000". Throws
 * InvalidIntegerError unless it is from minValue to maxValue.
 */
export function parseInteger(text, {minValue, maxValue}) {
  const digits = text
    .trim()
    .replace(NATIVE_DIGIT, digit => digit.charCodeAt(0) % 16)
    .replace(GROUP_SEPARATOR, '');
  const value = Number(digits);
  if (!/^\d+$/.test(digits) || value < minValue || value > maxValue) {
    throw new InvalidIntegerError(
      `text is not an integer in ${minValue}..${maxValue}`,
      {details: {minValue, maxValue}},
    );
  }
  return value;
}
