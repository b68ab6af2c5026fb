import { AdjustableClock, startServer, type TestServer } from '@mobility/server/test';
import { noop } from 'es-toolkit';

/** Offers time out and cancel fees apply within seconds. */
const CLOCK_RATE = 15;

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
