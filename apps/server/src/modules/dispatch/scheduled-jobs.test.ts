import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  bookOrder,
  createAcceptedOrder,
  createClaimedOrder,
  createDriver,
  createRentalBooking,
  createScheduledOrder,
  getTimeAfter,
  recordPushTitles,
  RENTAL_DRIVER,
  reviewDriver,
} from '../../../test/index.ts';

describe('claims', () => {
  it('shows the driver to the customer while the order stays scheduled', async () => {
    const server = await createTestServer();

    const { customer, driver, order } = await createClaimedOrder(server);

    expect(await customer.getOrder(order.id)).toMatchObject({
      state: 'scheduled',
      driverId: driver.id,
    });
  });

  it('rejects a job that another driver has claimed', async () => {
    const server = await createTestServer();
    const { order } = await createClaimedOrder(server);
    const otherDriver = await createDriver(server);

    await expect(otherDriver.transitionOrder(order.id, 'claim')).rejects.toMatchObject({
      code: 'offer_unavailable',
    });
  });

  it('rejects a job of another class', async () => {
    const server = await createTestServer();
    const { driver, order } = await createScheduledOrder(server, { rideClass: 'premium' });

    await expect(driver.transitionOrder(order.id, 'claim')).rejects.toMatchObject({
      code: 'offer_unavailable',
    });
  });

  it('lets another driver claim a released rental', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, RENTAL_DRIVER);
    const otherDriver = await createDriver(server, RENTAL_DRIVER);
    const booking = createRentalBooking(server, { scheduledAt: getTimeAfter(server, { days: 1 }) });
    const { order } = await createClaimedOrder(server, { ...booking, driver });

    await driver.transitionOrder(order.id, 'release');

    expect(await otherDriver.transitionOrder(order.id, 'claim')).toMatchObject({
      driverId: otherDriver.id,
    });
  });

  it('rejects a job that starts during a claimed rental', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, { services: ['taxi', 'rental'] });
    const booking = createRentalBooking(server, {
      scheduledAt: getTimeAfter(server, { hours: 1 }),
      hours: 8,
    });
    await createClaimedOrder(server, { ...booking, driver });
    const { order } = await createScheduledOrder(server, { driver, startsIn: { hours: 8 } });

    await expect(driver.transitionOrder(order.id, 'claim')).rejects.toMatchObject({
      code: 'claim_overlaps',
    });
  });

  it('accepts a job that starts 30 minutes after a claimed short ride', async () => {
    const server = await createTestServer();
    const { driver } = await createClaimedOrder(server, { startsIn: { minutes: 60 } });
    const { order } = await createScheduledOrder(server, { driver, startsIn: { minutes: 90 } });

    expect(await driver.transitionOrder(order.id, 'claim')).toMatchObject({ driverId: driver.id });
  });

  it('keeps the driver eligible for immediate orders', async () => {
    const server = await createTestServer();
    const { customer, driver } = await createClaimedOrder(server);

    await bookOrder(customer);

    expect(await driver.listOffers()).toHaveLength(1);
  });
});

describe('activation of an order that starts in 2 hours', () => {
  it.each([
    { minutes: 89, state: 'scheduled' },
    { minutes: 90, state: 'accepted' },
  ])('leaves a claimed order $state after $minutes minutes', async ({ minutes, state }) => {
    const server = await createTestServer();
    const { customer, driver, order } = await createClaimedOrder(server);

    await server.advanceTime({ minutes });

    expect(await customer.getOrder(order.id)).toMatchObject({ state, driverId: driver.id });
  });

  it('starts a search if the driver is offline', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createClaimedOrder(server);
    await driver.setAvailability(false);

    await server.advanceTime({ minutes: 90 });

    expect(await customer.getOrder(order.id)).toMatchObject({ state: 'searching', driverId: null });
  });

  it('starts a search if the driver has an active order', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createClaimedOrder(server);
    await createAcceptedOrder(server, { driver });

    await server.advanceTime({ minutes: 90 });

    expect(await customer.getOrder(order.id)).toMatchObject({ state: 'searching', driverId: null });
  });

  it('starts a search if the driver has lost the approval for the class', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createClaimedOrder(server);
    await reviewDriver(server, driver.id, { classes: ['basic'] });

    await server.advanceTime({ minutes: 90 });

    expect(await customer.getOrder(order.id)).toMatchObject({ state: 'searching', driverId: null });
  });

  it('searches until the start time for an unclaimed order', async () => {
    const server = await createTestServer();
    const { customer, order } = await createScheduledOrder(server);

    await server.advanceTime({ minutes: 90 });

    expect(await customer.getOrder(order.id)).toMatchObject({
      search: { expiresAt: '2027-01-08T06:00:00.000Z' },
    });
  });

  it('notifies the customer of the search', async () => {
    const server = await createTestServer();
    const { customer } = await createScheduledOrder(server);
    const listPushTitles = await recordPushTitles(server, customer);

    await server.advanceTime({ minutes: 90 });

    expect(await listPushTitles()).toEqual(['Finding your driver']);
  });

  it.each([
    { minutes: 100, expiresAt: '2027-01-08T06:00:00.000Z' },
    { minutes: 120, expiresAt: '2027-01-08T06:01:30.000Z' },
  ])(
    'searches until $expiresAt if the driver cancels after $minutes minutes',
    async ({ minutes, expiresAt }) => {
      const server = await createTestServer();
      const { customer, driver, order } = await createClaimedOrder(server);
      await server.advanceTime({ minutes });

      await driver.cancelOrder(order.id, { reason: 'Flat tyre' });

      expect(await customer.getOrder(order.id)).toMatchObject({ search: { expiresAt } });
    },
  );
});
