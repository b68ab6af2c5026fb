import { setTimeout } from 'node:timers/promises';
import type { Clock } from '@mobility/server';
import type { History } from './history.ts';
import type { RandomSource } from './random-source.ts';
import type { ServerProcess } from './server-process.ts';

const POLL_INTERVAL_MS = 25;

export interface RunContext {
  databaseUrl: string;
  /** The time at which `clock` equalled the system clock. */
  epochMs: number;
  clock: Clock;
  instances: ServerProcess[];
  /** How many orders the customers have yet to book. */
  remainingOrderCount: number;
  history: History;
  random: RandomSource;
  /** Aborts when the run ends, fails or times out. */
  signal: AbortSignal;
}

export function waitForDelay({ signal }: RunContext, delayMs = POLL_INTERVAL_MS): Promise<void> {
  return setTimeout(delayMs, undefined, { signal });
}

export async function waitUntil(context: RunContext, isDone: () => boolean): Promise<void> {
  while (!isDone()) {
    await waitForDelay(context);
  }
}

export function waitForInstances(context: RunContext): Promise<void> {
  return waitUntil(context, () => context.instances.every((instance) => instance.url));
}

/** Selects a listening instance, as a load balancer without sticky sessions does. */
export async function selectServerUrl(context: RunContext): Promise<string> {
  for (;;) {
    const url = context.random.drawItem(
      context.instances.flatMap((instance) => instance.url ?? []),
    );
    if (url) {
      return url;
    }
    await waitForDelay(context);
  }
}
