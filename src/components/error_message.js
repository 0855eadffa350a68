import {AppError} from '../utils/errors';

/** Returns the translated message for any thrown value. */
export function getErrorMessage(t, error) {
  return error instanceof AppError
    ? t(error.code, error.details)
    : t('errors.unexpected');
}
