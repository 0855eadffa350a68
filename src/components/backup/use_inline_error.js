import {useState} from 'react';
import {CancelledError} from '../../utils/errors';

/** Like useAction, but keeps the error on screen until the next action starts. */
export function useInlineError() {
  const [error, setError] = useState(null);

  async function runAction(action) {
    setError(null);
    try {
      await action();
    } catch (actionError) {
      if (!(actionError instanceof CancelledError)) {
        setError(actionError);
      }
    }
  }

  return {error, runAction};
}
