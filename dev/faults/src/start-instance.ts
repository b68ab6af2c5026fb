import { AdjustableClock, startServer, type TestServer } from '@mobility/server/test';
import { noop } from 'es-toolkit';

/** A no-show takes 50 s, and an offer's 2.5 s still suffice on a busy machine. */
const CLOCK_RATE = 6;

/** Every process that passes the same `epochMs` reads the same time. */
export function createAcceleratedClock(epochMs: number): AdjustableClock {
  return new AdjustableClock({
    getTime: () => new Date(epochMs + (Date.now() - epochMs) * CLOCK_RATE),
  });
}

/** Discards error reports, because the faults cause them. Clients detect each 500 response. */
export function startInstance(databaseUrl: string, epochMs: number): Promise<TestServer> {
  return startServer(databaseUrl, {
    clock: createAcceleratedClock(epochMs),
    errorReporter: { reportError: noop },
  });
}
