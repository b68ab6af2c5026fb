import { Semaphore } from 'es-toolkit';
import { ApiError } from './api-error.ts';

interface BulkheadLimits {
  maxRunningCount: number;
  maxWaitingCount: number;
}

/** Limits the concurrency of one kind of work, so that a burst of it does not delay other work. */
export class Bulkhead {
  readonly #semaphore: Semaphore;
  readonly #maxTaskCount: number;
  #taskCount = 0;

  constructor({ maxRunningCount, maxWaitingCount }: BulkheadLimits) {
    this.#semaphore = new Semaphore(maxRunningCount);
    this.#maxTaskCount = maxRunningCount + maxWaitingCount;
  }

  /** Runs tasks in the order of arrival. Rejects with `server_unavailable` if the queue is full. */
  async runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    if (this.#taskCount >= this.#maxTaskCount) {
      const message = `The server is overloaded: taskCount=${this.#taskCount}`;
      throw new ApiError('server_unavailable', message, { retryAfterSeconds: 1 });
    }
    this.#taskCount += 1;
    await this.#semaphore.acquire();
    try {
      return await task();
    } finally {
      this.#semaphore.release();
      this.#taskCount -= 1;
    }
  }
}
