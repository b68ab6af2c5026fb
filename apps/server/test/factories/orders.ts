import {
  type Coordinates,
  type CreateOrderRequest,
  type EstimateRequest,
  interpolateCoordinates,
  LOCATION_REPORT_INTERVAL_MS,
  MAX_FIXES_PER_REPORT,
  MINUTE_MS,
  offsetCoordinates,
} from '@mobility/domain';
import { NARANTUUL_MARKET, STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { chunk, range } from 'es-toolkit';
import type { TestServer } from '../start-server.ts';
import type { UserClient } from '../user-client.ts';
import { createCustomer, createDriver } from './users.ts';

/** With the fake routing provider: 3.2 km and 10 minutes, which is 7,800₮ in the standard class. */
export const TAXI_REQUEST = {
  service: 'taxi',
  pickup: STATE_DEPARTMENT_STORE,
  dropoff: NARANTUUL_MARKET,
} satisfies EstimateRequest;

export interface BookingOptions extends Partial<Omit<CreateOrderRequest, 'estimateId'>> {
  request?: EstimateRequest;
}

export interface OrderOptions extends BookingOptions {
  customer?: UserClient;
  driver?: UserClient;
}

/** Requests an estimate and books it: by default a standard taxi, paid in cash. */
export async function bookOrder(
  customer: UserClient,
  { request = TAXI_REQUEST, ...fields }: BookingOptions = {},
) {
  const estimate = await customer.createEstimate(request);
  const rideClass = request.service === 'taxi' ? 'standard' : null;
  return customer.createOrder({ estimateId: estimate.id, rideClass, payment: 'cash', ...fields });
}

/** Creates a searching order whose offer the driver holds. */
export async function createOfferedOrder(server: TestServer, options: OrderOptions = {}) {
  const {
    customer = await createCustomer(server),
    driver = await createDriver(server),
    ...booking
  } = options;
  return { customer, driver, order: await bookOrder(customer, booking) };
}

export async function createAcceptedOrder(server: TestServer, options?: OrderOptions) {
  const { customer, driver, order } = await createOfferedOrder(server, options);
  return { customer, driver, order: await driver.transitionOrder(order.id, 'accept') };
}

export async function createArrivedOrder(server: TestServer, options?: OrderOptions) {
  const { customer, driver, order } = await createAcceptedOrder(server, options);
  return { customer, driver, order: await driver.transitionOrder(order.id, 'arrive') };
}

export async function createStartedOrder(server: TestServer, options?: OrderOptions) {
  const { customer, driver, order } = await createArrivedOrder(server, options);
  return { customer, driver, order: await driver.transitionOrder(order.id, 'start') };
}

/** Advances the clock by `minutes` and reports a steady eastward drive over that period. */
export async function driveDistance(
  server: TestServer,
  driver: UserClient,
  {
    meters,
    minutes,
    from = STATE_DEPARTMENT_STORE,
  }: { meters: number; minutes: number; from?: Coordinates },
) {
  const startMs = server.clock.getTime().getTime();
  const to = offsetCoordinates(from, { eastMeters: meters });
  const stepCount = (minutes * MINUTE_MS) / LOCATION_REPORT_INTERVAL_MS;
  const fixes = range(stepCount + 1).map((index) => ({
    ...interpolateCoordinates(from, to, index / stepCount),
    recordedAt: new Date(startMs + index * LOCATION_REPORT_INTERVAL_MS).toISOString(),
  }));
  server.clock.advanceTime({ minutes });
  for (const locations of chunk(fixes, MAX_FIXES_PER_REPORT)) {
    await driver.reportLocations(locations);
  }
}

/** Completes a trip of 3 km and 10 minutes, which is 7,500₮ in the standard class. */
export async function createCompletedOrder(server: TestServer, options?: OrderOptions) {
  const { customer, driver, order } = await createStartedOrder(server, options);
  await driveDistance(server, driver, { meters: 3000, minutes: 10 });
  return { customer, driver, order: await driver.transitionOrder(order.id, 'complete') };
}
