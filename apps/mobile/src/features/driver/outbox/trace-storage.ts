import type { LocationFix } from '@mobility/domain';
import { rangeRight } from 'es-toolkit';
import type { StorageAdapter } from '../../../adapters/storage/storage-adapter.ts';

const HEADER_KEY = 'tripTrace';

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

function getChunkKey(chunkIndex: number): string {
  return `${HEADER_KEY}:${chunkIndex}`;
}

function encodeFix({ recordedAt, lat, lng, heading }: LocationFix): EncodedFix {
  return [Date.parse(recordedAt), lat, lng, heading ?? null];
}

function decodeFix([timeMs, lat, lng, heading]: EncodedFix): LocationFix {
  return { lat, lng, heading: heading ?? undefined, recordedAt: new Date(timeMs).toISOString() };
}

async function readFixes(storage: StorageAdapter): Promise<LocationFix[]> {
  const fixes: LocationFix[] = [];
  for (let chunkIndex = 0; ; chunkIndex++) {
    const chunk = await storage.getItem(getChunkKey(chunkIndex));
    if (chunk === null) {
      return fixes;
    }
    fixes.push(...(JSON.parse(chunk) as EncodedFix[]).map(decodeFix));
  }
}

export async function readTrace(storage: StorageAdapter): Promise<Trace | null> {
  const header = await storage.getItem(HEADER_KEY);
  if (header === null) {
    return null;
  }
  const { orderId, deliveredCount } = JSON.parse(header) as Omit<Trace, 'fixes'>;
  const fixes = await readFixes(storage);
  // After a failed chunk write, the header can count fixes that were never stored.
  return { orderId, fixes, deliveredCount: Math.min(deliveredCount, fixes.length) };
}

export function writeHeader(
  storage: StorageAdapter,
  { orderId, deliveredCount }: Trace,
): Promise<void> {
  return storage.setItem(HEADER_KEY, JSON.stringify({ orderId, deliveredCount }));
}

/** Writes the chunk that contains the fix at `fixIndex`. */
export function writeChunk(
  storage: StorageAdapter,
  { fixes }: Trace,
  fixIndex: number,
): Promise<void> {
  const chunkIndex = Math.floor(fixIndex / FIXES_PER_CHUNK);
  const chunk = fixes.slice(chunkIndex * FIXES_PER_CHUNK, fixIndex + 1);
  return storage.setItem(getChunkKey(chunkIndex), JSON.stringify(chunk.map(encodeFix)));
}

/** Removes the last chunk first, so that an interrupted removal leaves a readable trace. */
export async function removeTrace(storage: StorageAdapter, { fixes }: Trace): Promise<void> {
  for (const chunkIndex of rangeRight(Math.ceil(fixes.length / FIXES_PER_CHUNK))) {
    await storage.removeItem(getChunkKey(chunkIndex));
  }
  await storage.removeItem(HEADER_KEY);
}
