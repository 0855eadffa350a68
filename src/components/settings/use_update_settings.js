import {useStores} from '../store_context';
import {useAction} from '../use_action';

/** Returns updateSettings(patch), which reports a failed save in a toast. */
export function useUpdateSettings() {
  const {settingsStore} = useStores();
  const runAction = useAction();
  return patch => runAction(() => settingsStore.updateSettings(patch));
}
