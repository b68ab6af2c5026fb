import { type LocationFix, MAX_FIXES_PER_REPORT } from '@mobility/domain';
import type { Adapters } from '../../../adapters/adapters.ts';
import type { StorageAdapter } from '../../../adapters/storage/storage-adapter.ts';
import { readTrace, removeTrace, type Trace, writeChunk, writeHeader } from './trace-storage.ts';

declare module '../../../api/app-thunk.ts' {
  interface AppServices {
    tripTrace: TripTrace;
  }
}

type TraceAdapters = Pick<Adapters, 'storage' | 'monitoring'>;

export interface FixBatch {
  orderId: string;
  fixes: LocationFix[];
  endIndex: number;
}

/**
 * The fixes of the driver's current order, stored outside the snapshot. One trace suffices, because
 * the server assigns the next order only after the current one has ended.
 */
export class TripTrace {
  readonly #adapters: TraceAdapters;
  #trace: Trace | null = null;
  #pendingWrites: Promise<void> = Promise.resolve();

  constructor(adapters: TraceAdapters) {
    this.#adapters = adapters;
  }

  /** An unreadable trace must not prevent the app from starting. */
  async restoreFixes(): Promise<void> {
    try {
      this.#trace = await readTrace(this.#adapters.storage);
    } catch (error) {
      this.#adapters.monitoring.reportError(error);
    }
  }

  listFixes(orderId: string): readonly LocationFix[] {
    return this.#trace?.orderId === orderId ? this.#trace.fixes : [];
  }

  /** Replaces the trace of any other order. Applies at once, and resolves when the fix is stored. */
  appendFix(orderId: string, fix: LocationFix): Promise<void> {
    const trace = this.#trace?.orderId === orderId ? this.#trace : this.#startTrace(orderId);
    // The server keeps the first fix of an instant, and both must measure the same trace.
    if (fix.recordedAt === trace.fixes.at(-1)?.recordedAt) {
      return this.#pendingWrites;
    }
    const fixIndex = trace.fixes.length;
    trace.fixes.push(fix);
    return this.#queueWrite((storage) => writeChunk(storage, trace, fixIndex));
  }

  /** Returns the oldest undelivered fixes before `maxEndIndex` that fit in one request. */
  findUndeliveredBatch(maxEndIndex = Infinity): FixBatch | null {
    if (!this.#trace) {
      return null;
    }
    const { orderId, fixes, deliveredCount } = this.#trace;
    const endIndex = Math.min(maxEndIndex, fixes.length, deliveredCount + MAX_FIXES_PER_REPORT);
    return endIndex > deliveredCount
      ? { orderId, fixes: fixes.slice(deliveredCount, endIndex), endIndex }
      : null;
  }

  markBatchDelivered({ orderId, endIndex }: FixBatch): Promise<void> {
    const trace = this.#trace;
    if (trace?.orderId !== orderId || endIndex <= trace.deliveredCount) {
      return this.#pendingWrites;
    }
    trace.deliveredCount = endIndex;
    return this.#queueWrite((storage) => writeHeader(storage, trace));
  }

  clearFixes(): Promise<void> {
    const trace = this.#trace;
    this.#trace = null;
    return trace ? this.#queueWrite((storage) => removeTrace(storage, trace)) : this.#pendingWrites;
  }

  #startTrace(orderId: string): Trace {
    void this.clearFixes();
    const trace: Trace = { orderId, fixes: [], deliveredCount: 0 };
    this.#trace = trace;
    void this.#queueWrite((storage) => writeHeader(storage, trace));
    return trace;
  }

  /** Runs the writes in order. After a failed write, the fixes are still delivered from memory. */
  #queueWrite(write: (storage: StorageAdapter) => Promise<void>): Promise<void> {
    const { storage, monitoring } = this.#adapters;
    this.#pendingWrites = this.#pendingWrites
      .then(() => write(storage))
      .catch(monitoring.reportError);
    return this.#pendingWrites;
  }
}
