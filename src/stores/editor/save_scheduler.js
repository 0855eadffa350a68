import debounce from 'lodash/debounce';

const SAVE_DELAY_MS = 800;
const MAX_SAVE_DELAY_MS = 3000;
const RETRY_DELAY_MS = 5000;

/** Decides when to call save, which must not reject. */
export function createSaveScheduler(save) {
  const scheduleSave = debounce(save, SAVE_DELAY_MS, {
    maxWait: MAX_SAVE_DELAY_MS,
  });
  const scheduleRetry = debounce(save, RETRY_DELAY_MS);

  function cancelSaves() {
    scheduleSave.cancel();
    scheduleRetry.cancel();
  }

  return {scheduleSave, scheduleRetry, cancelSaves};
}
