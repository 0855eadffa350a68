import {Job} from '../../../src/stores/models/Job';
import {CancelledError} from '../../../src/utils/errors';

it("resolves to the task's result", async () => {
  expect(await Job.create().run(async () => 'result')).toBe('result');
});

it('stops a cancelled task at its next progress report', async () => {
  const job = Job.create();

  const runPromise = job.run(({reportProgress}) => reportProgress(0.5));
  job.cancel();

  await expect(runPromise).rejects.toThrow(CancelledError);
});

it('rejects a second run during the first', async () => {
  const job = Job.create();

  const results = await Promise.allSettled([
    job.run(async () => 1),
    job.run(async () => 2),
  ]);

  expect(results).toMatchObject([
    {value: 1},
    {reason: expect.any(CancelledError)},
  ]);
});

it('runs again after a failure', async () => {
  const job = Job.create();
  await expect(
    job.run(() => Promise.reject(new Error('failure'))),
  ).rejects.toThrow('failure');

  expect(await job.run(async () => 'result')).toBe('result');
});
