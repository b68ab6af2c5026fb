import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createCompletedOrder,
  createDriver,
  createFreightBooking,
  createRentalBooking,
  createStartedOrder,
  DELIVERY_BOOKING,
  DELIVERY_DRIVER,
  driveDistance,
  DRIVER_HIRE_BOOKING,
  DRIVER_HIRE_DRIVER,
  FREIGHT_DRIVER,
  INTERCITY_FREIGHT_BOOKING,
  JUMP_START_BOOKING,
  JUMP_START_DRIVER,
  RENTAL_DRIVER,
} from '../../../test/index.ts';

describe('settlement of a taxi ride', () => {
  it('leaves 2,650₮ of the signup bonus after a 7,500₮ ride paid with bonus', async () => {
    const server = await createTestServer();

    const { customer } = await createCompletedOrder(server, { payment: 'bonus' });

    expect(await customer.getWallet()).toEqual({ bonusBalance: 2650, outstandingFeeAmount: 0 });
  });

  it.each([
    { payment: 'cash', bonusUsed: 0, cashToCollect: 7500 },
    { payment: 'bonus', bonusUsed: 7500, cashToCollect: 0 },
  ] as const)(
    'collects $cashToCollect in cash with payment=$payment',
    async ({ payment, ...expectedSplit }) => {
      const server = await createTestServer();

      const { order } = await createCompletedOrder(server, { payment });

      expect(order).toMatchObject({ finalFare: 7500, rewardAmount: 150, ...expectedSplit });
    },
  );

  it('collects in cash what the bonus balance does not cover', async () => {
    const server = await createTestServer();
    const { customer } = await createCompletedOrder(server, { payment: 'bonus' });

    const { order } = await createCompletedOrder(server, { customer, payment: 'bonus' });

    expect(order).toMatchObject({ bonusUsed: 2650, cashToCollect: 4850 });
  });

  it('sends the completed order to the socket of the customer', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createStartedOrder(server);
    const realtime = await customer.connectRealtime();

    await driver.transitionOrder(order.id, 'complete');

    expect(await realtime.waitForEvent('order')).toMatchObject({ order: { state: 'completed' } });
  });

  it('tells the driver that a cash ride changed the earnings', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server, { payment: 'cash' });
    const realtime = await driver.connectRealtime();

    await driver.transitionOrder(order.id, 'complete');

    expect(await realtime.waitForEvent('resourceChanged')).toMatchObject({ resource: 'earnings' });
  });
});

describe('settlement of other services after 3 km and 10 minutes', () => {
  it.each([
    {
      service: 'driver hire',
      booking: DRIVER_HIRE_BOOKING,
      approval: DRIVER_HIRE_DRIVER,
      finalFare: 25_500,
    },
    { service: 'delivery', booking: DELIVERY_BOOKING, approval: DELIVERY_DRIVER, finalFare: 7500 },
    {
      service: 'jump-start',
      booking: JUMP_START_BOOKING,
      approval: JUMP_START_DRIVER,
      finalFare: 30_000,
    },
    {
      service: 'freight with loaders',
      booking: createFreightBooking({ withLoaders: true }),
      approval: FREIGHT_DRIVER,
      finalFare: 45_000,
    },
  ])('charges $finalFare for $service', async ({ booking, approval, finalFare }) => {
    const server = await createTestServer();
    const driver = await createDriver(server, approval);

    const { order } = await createCompletedOrder(server, { ...booking, driver });

    expect(order).toMatchObject({ finalFare, cashToCollect: finalFare });
  });
});

describe('settlement of freight', () => {
  it('deducts the deposit and the bonus from the cash to collect', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, FREIGHT_DRIVER);
    const { order } = await createStartedOrder(server, {
      ...INTERCITY_FREIGHT_BOOKING,
      driver,
      payment: 'bonus',
    });
    server.clock.advanceTime({ hours: 4 });

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({
      finalFare: 402_000,
      deposit: 72_400,
      bonusUsed: 10_000,
      cashToCollect: 319_600,
    });
  });

  it('charges at least the deposit, which bonus cannot cover', async () => {
    const server = await createTestServer();
    await server.operator.patch('/operator/tariffs/freight/intercity.van', { depositPercent: 50 });
    const driver = await createDriver(server, FREIGHT_DRIVER);

    const { order } = await createCompletedOrder(server, {
      ...INTERCITY_FREIGHT_BOOKING,
      driver,
      payment: 'bonus',
    });

    expect(order).toMatchObject({
      finalFare: 180_900,
      deposit: 180_900,
      bonusUsed: 0,
      cashToCollect: 0,
    });
  });

  it('bills several loads at the estimated distance', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, {
      services: ['freight'],
      vehicle: { category: 'truck5' },
    });
    const booking = createFreightBooking({ vehicleSize: 'truck5', weightKg: 12_000 });
    const { order } = await createStartedOrder(server, { ...booking, driver });
    await driveDistance(server, driver, { meters: 16_000, minutes: 40 });

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({
      finalFare: 450_000,
    });
  });
});

describe('settlement of a 3-hour rental', () => {
  it.each([
    { title: 'the booked period for an early return', hours: 1, finalFare: 60_000 },
    { title: 'a late return beyond the cap', hours: 5, finalFare: 100_000 },
  ])('charges $title', async ({ hours, finalFare }) => {
    const server = await createTestServer();
    const driver = await createDriver(server, RENTAL_DRIVER);
    const { order } = await createStartedOrder(server, { ...createRentalBooking(server), driver });
    server.clock.advanceTime({ hours });

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({ finalFare });
  });
});
