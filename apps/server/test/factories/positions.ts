import { offsetCoordinates } from '@mobility/domain';
import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import type { TestServer } from '../start-server.ts';
import { createDriver, type DriverOptions } from './users.ts';

/** Returns the point `meters` east of the default pickup, where `driveDistance` ends. */
export function getPointAt(meters: number) {
  return offsetCoordinates(STATE_DEPARTMENT_STORE, { eastMeters: meters });
}

/** Creates an available driver `meters` east of the default pickup. */
export function createDriverAt(server: TestServer, meters: number, options: DriverOptions = {}) {
  return createDriver(server, { ...options, position: getPointAt(meters) });
}
