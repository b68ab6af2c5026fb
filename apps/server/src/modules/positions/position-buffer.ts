import type { LocationFix } from '@mobility/domain';
import { ApiError } from '../../api-error.ts';
import type { ServerContext } from '../../server-context.ts';
import { DeadbandFilter } from './deadband-filter.ts';
import { type DriverFix, savePositions } from './save-positions.ts';

const FLUSH_INTERVAL_MS = 500;
const MAX_PENDING_FIX_COUNT = 50_000;
/** Keeps one driver from filling the buffer of all drivers. */
const MAX_PENDING_FIXES_PER_DRIVER = 2000;

/** Collects the fixes of all drivers and writes them in batches, one batch at a time. */
export class PositionBuffer {
  readonly #context: ServerContext;
  readonly #flushTimer: NodeJS.Timeout;
  readonly #deadbandFilter = new DeadbandFilter();
  readonly #pendingFixes: DriverFix[] = [];
  readonly #pendingCountsByDriverId = new Map<string, number>();
  /** Resolves when every scheduled write has ended, successfully or not. */
  #allWrites: Promise<void> = Promise.resolve();
  /** The scheduled write that will contain `#pendingFixes`. */
  #nextWrite: Promise<void> | undefined;
  /** The callbacks that wait for the write of `#pendingFixes`. */
  readonly #writeListeners: ((write: Promise<void>) => void)[] = [];

  constructor(context: ServerContext) {
    this.#context = context;
    this.#flushTimer = setInterval(() => void this.#scheduleWrite(), FLUSH_INTERVAL_MS);
  }

  /**
   * The fixes are written within the flush interval, or lost if that write fails. Those of a
   * driver without an order must first pass the deadband filter.
   */
  addBestEffortFixes(driverId: string, fixes: LocationFix[]): void {
    const now = this.#context.clock.getTime();
    if (fixes.some((fix) => this.#deadbandFilter.acceptPosition(driverId, fix, now))) {
      this.#addFixes(driverId, fixes);
    }
  }

  /** Resolves when the fixes are committed. All reports of one flush interval share that commit. */
  storeFixesAtNextFlush(driverId: string, fixes: LocationFix[]): Promise<void> {
    this.#addFixes(driverId, fixes);
    return new Promise((resolve) => this.#writeListeners.push(resolve));
  }

  /** Resolves when the fixes are committed, without waiting for the flush interval. */
  storeFixes(driverId: string, fixes: LocationFix[]): Promise<void> {
    this.#addFixes(driverId, fixes);
    return this.#scheduleWrite();
  }

  async close(): Promise<void> {
    clearInterval(this.#flushTimer);
    void this.#scheduleWrite();
    await this.#allWrites;
  }

  #addFixes(driverId: string, fixes: LocationFix[]): void {
    if (this.#pendingFixes.length >= MAX_PENDING_FIX_COUNT) {
      throw new ApiError('server_unavailable', 'The position buffer is full', {
        retryAfterSeconds: 1,
      });
    }
    const pendingCount = (this.#pendingCountsByDriverId.get(driverId) ?? 0) + fixes.length;
    if (pendingCount > MAX_PENDING_FIXES_PER_DRIVER) {
      const message = `driverId=${driverId} exceeds ${MAX_PENDING_FIXES_PER_DRIVER} unwritten fixes`;
      throw new ApiError('rate_limited', message, { retryAfterSeconds: 1 });
    }
    this.#pendingCountsByDriverId.set(driverId, pendingCount);
    for (const { lat, lng, heading, recordedAt } of fixes) {
      this.#pendingFixes.push({ driverId, lat, lng, heading, recordedAt });
    }
  }

  #scheduleWrite(): Promise<void> {
    if (!this.#nextWrite) {
      this.#nextWrite = this.#allWrites.then(() => this.#writePendingFixes());
      this.#allWrites = this.#nextWrite.catch((error: unknown) => {
        this.#context.errorReporter.reportError(error, { operation: 'savePositions' });
      });
    }
    return this.#nextWrite;
  }

  async #writePendingFixes(): Promise<void> {
    this.#nextWrite = undefined;
    this.#pendingCountsByDriverId.clear();
    if (this.#pendingFixes.length > 0) {
      const write = this.#saveFixes(this.#pendingFixes.splice(0));
      this.#writeListeners.splice(0).forEach((listener) => listener(write));
      await write;
    }
  }

  async #saveFixes(driverFixes: DriverFix[]): Promise<void> {
    const { busyDriverIds } = await savePositions(this.#context, driverFixes);
    busyDriverIds.forEach((driverId) => this.#deadbandFilter.resetDriver(driverId));
  }
}
