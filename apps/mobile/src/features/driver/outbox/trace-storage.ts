import type { LocationFix } from '@mobility/domain';
import { range, rangeRight } from 'es-toolkit';
import type { StorageAdapter } from '../../../adapters/storage/storage-adapter.ts';

/** The key of the device's only trace in snapshot version 1. */
const LEGACY_TRACE_KEY = 'tripTrace';

/**
 * A new fix rewrites one chunk of at most 8 KB. A 30-hour trace is 1.4 MB in 180 chunks, within
 * Android's limits of 2 MB per item and 6 MB in total.
 */
const FIXES_PER_CHUNK = 200;

type EncodedFix = [timeMs: number, lat: number, lng: number, heading: number | null];

export interface Trace {
  orderId: string;
  fixes: LocationFix[];
  /** The server has acknowledged the fixes before this index. */
  deliveredCount: number;
}

export function getTraceKey(userId: string): string {
  return `tripTrace:${userId}`;
}

function countChunks({ fixes }: Trace): number {
  return Math.ceil(fixes.length / FIXES_PER_CHUNK);
}

function encodeFix({ recordedAt, lat, lng, heading }: LocationFix): EncodedFix {
  return [Date.parse(recordedAt), lat, lng, heading ?? null];
}

function decodeFix([timeMs, lat, lng, heading]: EncodedFix): LocationFix {
  return { lat, lng, heading: heading ?? undefined, recordedAt: new Date(timeMs).toISOString() };
}

/** Stores one trace as a header item under `key` and chunk items under `key:<index>`. */
export class TraceStorage {
  readonly #storage: StorageAdapter;
  readonly #key: string;

  constructor(storage: StorageAdapter, key: string) {
    this.#storage = storage;
    this.#key = key;
  }

  async readTrace(): Promise<Trace | null> {
    const header = await this.#storage.getItem(this.#key);
    if (header === null) {
      return null;
    }
    const { orderId, deliveredCount } = JSON.parse(header) as Omit<Trace, 'fixes'>;
    const fixes = await this.#readFixes();
    // After a failed chunk write, the header can count fixes that were never stored.
    return { orderId, fixes, deliveredCount: Math.min(deliveredCount, fixes.length) };
  }

  writeHeader({ orderId, deliveredCount }: Trace): Promise<void> {
    return this.#storage.setItem(this.#key, JSON.stringify({ orderId, deliveredCount }));
  }

  /** Writes the chunk that contains the fix at `fixIndex`. */
  writeChunk({ fixes }: Trace, fixIndex: number): Promise<void> {
    const chunkIndex = Math.floor(fixIndex / FIXES_PER_CHUNK);
    const startIndex = chunkIndex * FIXES_PER_CHUNK;
    const chunk = fixes.slice(startIndex, startIndex + FIXES_PER_CHUNK).map(encodeFix);
    return this.#storage.setItem(this.#getChunkKey(chunkIndex), JSON.stringify(chunk));
  }

  /** Writes the header last, so that an interrupted write leaves no partial trace. */
  async writeTrace(trace: Trace): Promise<void> {
    for (const chunkIndex of range(countChunks(trace))) {
      await this.writeChunk(trace, chunkIndex * FIXES_PER_CHUNK);
    }
    await this.writeHeader(trace);
  }

  /** Removes the last chunk first, so that an interrupted removal leaves a readable trace. */
  async removeTrace(trace: Trace): Promise<void> {
    for (const chunkIndex of rangeRight(countChunks(trace))) {
      await this.#storage.removeItem(this.#getChunkKey(chunkIndex));
    }
    await this.#storage.removeItem(this.#key);
  }

  async #readFixes(): Promise<LocationFix[]> {
    const fixes: LocationFix[] = [];
    for (let chunkIndex = 0; ; chunkIndex++) {
      const chunk = await this.#storage.getItem(this.#getChunkKey(chunkIndex));
      if (chunk === null) {
        return fixes;
      }
      fixes.push(...(JSON.parse(chunk) as EncodedFix[]).map(decodeFix));
    }
  }

  #getChunkKey(chunkIndex: number): string {
    return `${this.#key}:${chunkIndex}`;
  }
}

/** Assigns the trace of snapshot version 1 to `userId`. Safe to repeat after an interruption. */
export async function moveLegacyTrace(storage: StorageAdapter, userId: string): Promise<void> {
  const source = new TraceStorage(storage, LEGACY_TRACE_KEY);
  const target = new TraceStorage(storage, getTraceKey(userId));
  const trace = await source.readTrace();
  if (!trace) {
    return;
  }
  if (!(await target.readTrace())) {
    await target.writeTrace(trace);
  }
  await source.removeTrace(trace);
}
