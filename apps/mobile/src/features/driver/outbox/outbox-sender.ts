import type { AppDispatch } from '../../../api/app-thunk.ts';
import { deliverNextItem } from './deliver-next-item.ts';

const STALL_TIMEOUT_MS = 20_000;

interface DeliveryRun {
  itemStartMs: number;
  /** An item was delivered, or another flush was requested during the current item. */
  shouldContinue: boolean;
}

/**
 * Empties the outbox one item at a time. Request timeouts do not fire while timers are suspended,
 * so a later call replaces a stalled run. That is safe, because every item is idempotent.
 */
export class OutboxSender {
  readonly #dispatch: AppDispatch;
  #activeRun: DeliveryRun | null = null;

  constructor(dispatch: AppDispatch) {
    this.#dispatch = dispatch;
  }

  /** Ends at the first transient failure. The caller retries. */
  async flushOutbox(): Promise<void> {
    if (this.#activeRun && Date.now() - this.#activeRun.itemStartMs < STALL_TIMEOUT_MS) {
      this.#activeRun.shouldContinue = true;
      return;
    }
    // A half-open socket may have stalled the previous run.
    const canUseSocket = this.#activeRun === null;
    const run: DeliveryRun = { itemStartMs: Date.now(), shouldContinue: true };
    this.#activeRun = run;
    while (this.#activeRun === run && run.shouldContinue) {
      run.shouldContinue = false;
      run.itemStartMs = Date.now();
      if (await this.#dispatch(deliverNextItem(canUseSocket))) {
        run.shouldContinue = true;
      }
    }
    if (this.#activeRun === run) {
      this.#activeRun = null;
    }
  }
}
