import { addMilliseconds } from 'date-fns/addMilliseconds';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createTestServer } from '../../test/create-test-server.ts';
import { type Job, startJobs } from './job-runner.ts';

/** Starts `run` with an interval of one second, on fake timers. */
async function startJob(run: Job['run']) {
  const server = await createTestServer({ errorReporter: { reportError: vi.fn() } });
  await server.close();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  return startJobs(server.context, [{ run, intervalMs: 1000 }]);
}

describe('startJobs', () => {
  it('runs a job again at the time that it returns', async () => {
    const run = vi.fn<Job['run']>(({ clock }) =>
      Promise.resolve(addMilliseconds(clock.getTime(), 200)),
    );
    await startJob(run);

    await vi.advanceTimersByTimeAsync(1200);

    expect(run).toHaveBeenCalledTimes(2);
  });

  it('keeps the interval if the job returns a later time', async () => {
    const run = vi.fn<Job['run']>(({ clock }) =>
      Promise.resolve(addMilliseconds(clock.getTime(), 5000)),
    );
    await startJob(run);

    await vi.advanceTimersByTimeAsync(2000);

    expect(run).toHaveBeenCalledTimes(2);
  });

  it('repeats a job that failed', async () => {
    const run = vi.fn<Job['run']>().mockRejectedValue(new Error('Job failed'));
    await startJob(run);

    await vi.advanceTimersByTimeAsync(2000);

    expect(run).toHaveBeenCalledTimes(2);
  });

  it('runs no job after stop', async () => {
    const run = vi.fn<Job['run']>();
    const runner = await startJob(run);

    await runner.stop();
    await vi.advanceTimersByTimeAsync(2000);

    expect(run).not.toHaveBeenCalled();
  });
});
