import noop from 'lodash/noop';

/**
 * Returns enqueueTask(task), which starts task after every earlier task has
 * settled and returns the task's own promise.
 */
export function createTaskQueue() {
  let lastTaskSettled = Promise.resolve();

  return function enqueueTask(task) {
    const taskPromise = lastTaskSettled.then(task);
    lastTaskSettled = taskPromise.then(noop, noop);
    return taskPromise;
  };
}
