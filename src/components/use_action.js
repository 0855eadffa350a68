import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {CancelledError} from '../utils/errors';
import {getErrorMessage} from './error_message';
import {useServices} from './store_context';

/**
 * Returns runAction(action), which resolves to the result of action(). If that
 * fails, it shows the error in a toast and resolves to undefined.
 */
export function useAction() {
  const {t} = useTranslation();
  const {toast} = useServices();

  return useCallback(
    async action => {
      try {
        return await action();
      } catch (error) {
        if (!(error instanceof CancelledError)) {
          toast.showToast(getErrorMessage(t, error));
        }
      }
    },
    [t, toast],
  );
}
