import {useEffect, useState} from 'react';
import {useAction} from '../use_action';
import {getStepDestination} from './get_step_destination';
import {useOutline} from './outline_context';
import {useMoveActions} from './use_move_actions';

const UNDO_DURATION_MS = 8000;

/**
 * dropRow(row, destination) moves a row. For a few seconds, lastDrop describes
 * that move and undoDrop() reverts it: a scroll that starts on a handle is a drag.
 */
export function useUndoableDrop() {
  const runAction = useAction();
  const {sections} = useOutline();
  const {moveRow} = useMoveActions();
  const [lastDrop, setLastDrop] = useState(null);

  useEffect(() => {
    if (lastDrop) {
      const timeoutId = setTimeout(() => setLastDrop(null), UNDO_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [lastDrop]);

  function dropRow(row, destination) {
    const origin = getStepDestination(sections, row, 0);
    runAction(async () => {
      await moveRow(row, destination);
      setLastDrop({row, origin});
    });
  }

  function undoDrop() {
    setLastDrop(null);
    runAction(() => moveRow(lastDrop.row, lastDrop.origin));
  }

  return {dropRow, lastDrop, undoDrop};
}
