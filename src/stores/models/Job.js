import {flow, types} from 'mobx-state-tree';
import {CancelledError} from '../../utils/errors';
import {createTimeSlicer, yieldToEventLoop} from '../../utils/time_slice';

/** Progress and cancellation for one long task at a time. */
export const Job = types
  .model('Job', {isRunning: false, isCancelled: false, progress: 0})
  .actions(self => ({
    setProgress(progress) {
      self.progress = progress;
    },

    cancel() {
      self.isCancelled = true;
    },

    /**
     * Resolves to the result of task({reportProgress}). The task awaits
     * reportProgress(fraction) between steps; that yields to the interface when
     * due and throws CancelledError after cancel(). A second run during the
     * first, as after a double tap, rejects with CancelledError.
     */
    run: flow(function* (task) {
      if (self.isRunning) {
        throw new CancelledError('the job is already running');
      }
      Object.assign(self, {isRunning: true, isCancelled: false, progress: 0});

      let latestProgress = 0;
      const yieldIfDue = createTimeSlicer(() =>
        self.setProgress(latestProgress),
      );
      async function reportProgress(fraction = latestProgress) {
        latestProgress = fraction;
        await yieldIfDue();
        if (self.isCancelled) {
          throw new CancelledError('the job was cancelled');
        }
      }

      try {
        yield yieldToEventLoop();
        return yield task({reportProgress});
      } finally {
        self.isRunning = false;
      }
    }),
  }));
