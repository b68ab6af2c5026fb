import { type LocationFix, MAX_FIXES_PER_REPORT } from '@mobility/domain';
import type { Adapters } from '../../../adapters/adapters.ts';
import type { MonitoringAdapter } from '../../../adapters/monitoring/monitoring-adapter.ts';
import { getTraceKey, type Trace, TraceStorage } from './trace-storage.ts';

export interface FixBatch {
  orderId: string;
  fixes: LocationFix[];
  endIndex: number;
}

/**
 * The fixes of one driver's current order, stored outside the snapshot. One trace suffices, because
 * the server assigns the next order only after the current one has ended.
 */
export class TripTrace {
  readonly #storage: TraceStorage;
  readonly #monitoring: MonitoringAdapter;
  #trace: Trace | null = null;
  #pendingWrites: Promise<void> = Promise.resolve();

  constructor({ storage, monitoring }: Pick<Adapters, 'storage' | 'monitoring'>, userId: string) {
    this.#storage = new TraceStorage(storage, getTraceKey(userId));
    this.#monitoring = monitoring;
  }

  /** An unreadable trace must not prevent the app from starting. */
  async restoreFixes(): Promise<void> {
    try {
      this.#trace = await this.#storage.readTrace();
    } catch (error) {
      this.#monitoring.reportError(error);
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
    return this.#queueWrite(() => this.#storage.writeChunk(trace, fixIndex));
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
    return this.#queueWrite(() => this.#storage.writeHeader(trace));
  }

  clearFixes(): Promise<void> {
    const trace = this.#trace;
    this.#trace = null;
    return trace ? this.#queueWrite(() => this.#storage.removeTrace(trace)) : this.#pendingWrites;
  }

  #startTrace(orderId: string): Trace {
    void this.clearFixes();
    const trace: Trace = { orderId, fixes: [], deliveredCount: 0 };
    this.#trace = trace;
    void this.#queueWrite(() => this.#storage.writeHeader(trace));
    return trace;
  }

  /** Runs the writes in order. After a failed write, the fixes are still delivered from memory. */
  #queueWrite(write: () => Promise<void>): Promise<void> {
    this.#pendingWrites = this.#pendingWrites.then(write).catch(this.#monitoring.reportError);
    return this.#pendingWrites;
  }
}
