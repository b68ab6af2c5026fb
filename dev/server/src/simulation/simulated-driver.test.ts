import {
  bookOrder,
  createCustomer,
  createDriver,
  FREIGHT_DRIVER,
  INTERCITY_FREIGHT_BOOKING,
  JUMP_START_BOOKING,
  JUMP_START_DRIVER,
} from '@mobility/server/test';
import { createTestServer } from '@mobility/server/test/create-test-server';
import { describe, expect, it } from 'vitest';
import { loadCity } from '../city/load-city.ts';
import { SimulatedDriver } from './simulated-driver.ts';

const TICKS_IN_TWO_MINUTES = 60;

const city = await loadCity(undefined);

describe('SimulatedDriver', () => {
  it.each([
    { service: 'taxi', booking: {}, profile: {} },
    { service: 'intercity freight', booking: INTERCITY_FREIGHT_BOOKING, profile: FREIGHT_DRIVER },
    { service: 'jump-start', booking: JUMP_START_BOOKING, profile: JUMP_START_DRIVER },
  ])('completes the $service order within two minutes', async ({ booking, profile }) => {
    const server = await createTestServer();
    const driver = new SimulatedDriver(await createDriver(server, profile), city, server.context);
    const customer = await createCustomer(server);
    const order = await bookOrder(customer, booking);

    for (let tickCount = 0; tickCount < TICKS_IN_TWO_MINUTES; tickCount++) {
      server.clock.advanceTime({ seconds: 2 });
      await driver.runTick();
    }

    expect(await customer.getOrder(order.id)).toMatchObject({ state: 'completed' });
  });
});
