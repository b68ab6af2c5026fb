import type { AppDispatch } from '../../../api/app-thunk.ts';
import { deliverNextItem } from './deliver-next-item.ts';

const STALL_TIMEOUT_MS = 20_000;

/**
 * Empties the outbox one item at a time. Request timeouts do not fire while timers are suspended,
 * so a later call replaces a stalled run. That is safe, because every item is idempotent.
 */
export class OutboxSender {
  readonly #dispatch: AppDispatch;
  #activeRun: { lastProgressMs: number } | null = null;

  constructor(dispatch: AppDispatch) {
    this.#dispatch = dispatch;
  }

  /** Ends at the first transient failure. The caller retries. */
  async flushOutbox(): Promise<void> {
    if (this.#activeRun && Date.now() - this.#activeRun.lastProgressMs < STALL_TIMEOUT_MS) {
      return;
    }
    // A half-open socket may have stalled the previous run.
    const canUseSocket = this.#activeRun === null;
    const run = { lastProgressMs: Date.now() };
    this.#activeRun = run;
    while (this.#activeRun === run && (await this.#dispatch(deliverNextItem(canUseSocket)))) {
      run.lastProgressMs = Date.now();
    }
    if (this.#activeRun === run) {
      this.#activeRun = null;
    }
  }
}
