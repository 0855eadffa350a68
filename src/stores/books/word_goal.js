import {AppError} from '../../utils/errors';

export const MAX_WORD_GOAL = 10000000;

const GROUP_SEPARATOR = /[\s,.'’٬](?=\d{3})/g;
/** Arabic, Persian and full-width digits. Each set starts at a multiple of 16. */
const NATIVE_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export class WordGoalError extends AppError {
  code = 'outline.errors.wordGoal';
}

/**
 * Returns the number of words that text states, such as 80000 for "80,000", or
 * null if text is blank or 0. Throws WordGoalError for any other text.
 */
export function parseWordGoal(text) {
  const digits = text
    .trim()
    .replace(NATIVE_DIGIT, digit => digit.charCodeAt(0) % 16)
    .replace(GROUP_SEPARATOR, '');
  if (!/^\d*$/.test(digits) || Number(digits) > MAX_WORD_GOAL) {
    throw new WordGoalError(`text is not an integer in 0..${MAX_WORD_GOAL}`, {
      details: {maxWordGoal: MAX_WORD_GOAL},
    });
  }
  return Number(digits) || null;
}
