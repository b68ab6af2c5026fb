import { describe, expect, it } from 'vitest';
import { Bulkhead } from './bulkhead.ts';

/** Returns a bulkhead whose only slot is taken until `finishTask` is called. */
function createBusyBulkhead() {
  const bulkhead = new Bulkhead({ maxRunningCount: 1, maxWaitingCount: 1 });
  const { promise, resolve } = Promise.withResolvers<null>();
  void bulkhead.runTask(() => promise);
  return { bulkhead, finishTask: () => resolve(null) };
}

describe('Bulkhead', () => {
  it('starts a waiting task after the running task has finished', async () => {
    const { bulkhead, finishTask } = createBusyBulkhead();
    let hasFinished = false;
    const result = bulkhead.runTask(() => Promise.resolve(hasFinished));

    setImmediate(() => {
      hasFinished = true;
      finishTask();
    });

    expect(await result).toBe(true);
  });

  it('rejects a task while the queue is full', async () => {
    const { bulkhead } = createBusyBulkhead();
    void bulkhead.runTask(() => Promise.resolve());

    await expect(bulkhead.runTask(() => Promise.resolve())).rejects.toMatchObject({
      code: 'server_unavailable',
      details: { retryAfterSeconds: 1 },
    });
  });

  it('releases the slot of a task that fails', async () => {
    const bulkhead = new Bulkhead({ maxRunningCount: 1, maxWaitingCount: 1 });
    await bulkhead.runTask(() => Promise.reject(new Error('Task failed'))).catch(() => null);

    expect(await bulkhead.runTask(() => Promise.resolve('result'))).toBe('result');
  });
});
