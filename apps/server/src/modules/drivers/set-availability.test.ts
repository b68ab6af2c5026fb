import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createDriverAt,
  createOfferedOrder,
  createPendingDriver,
  createStartedOrder,
  reviewDriver,
} from '../../../test/index.ts';

describe('PUT /driver/availability', () => {
  it('sets an approved driver online', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);
    await reviewDriver(server, driver.id);

    expect(await driver.setAvailability(true)).toMatchObject({ online: true });
  });

  it('rejects a pending driver', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);

    await expect(driver.setAvailability(true)).rejects.toMatchObject({
      code: 'driver_not_approved',
    });
  });

  it('passes the offer of a driver who goes offline to the next driver', async () => {
    const server = await createTestServer();
    const nextDriver = await createDriverAt(server, 500);
    const { driver } = await createOfferedOrder(server);

    await driver.setAvailability(false);

    expect(await driver.listOffers()).toEqual([]);
    expect(await nextDriver.listOffers()).toHaveLength(1);
  });

  it('keeps the active order of a driver who goes offline', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);

    await driver.setAvailability(false);

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({
      state: 'completed',
    });
  });
});
