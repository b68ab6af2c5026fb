import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createArrivedOrder,
  createCompletedOrder,
  createCustomer,
  createDriver,
  createOfferedOrder,
  createStartedOrder,
  DELIVERY_BOOKING,
  DELIVERY_DRIVER,
  recordPushTitles,
} from '../../../test/index.ts';

describe('POST /orders/:id/transition', () => {
  it.each([
    {
      action: 'accept',
      createOrder: createOfferedOrder,
      state: 'accepted',
      timeField: 'acceptedAt',
    },
    {
      action: 'arrive',
      createOrder: createAcceptedOrder,
      state: 'arrived',
      timeField: 'arrivedAt',
    },
    {
      action: 'start',
      createOrder: createArrivedOrder,
      state: 'in_progress',
      timeField: 'startedAt',
    },
    {
      action: 'complete',
      createOrder: createStartedOrder,
      state: 'completed',
      timeField: 'endedAt',
    },
  ] as const)(
    'sets $state and $timeField on $action',
    async ({ action, createOrder, state, timeField }) => {
      const server = await createTestServer();
      const { driver, order } = await createOrder(server);
      server.clock.advanceTime({ seconds: 10 });

      const changedOrder = await driver.transitionOrder(order.id, action);

      expect(changedOrder).toMatchObject({ state, [timeField]: '2027-01-08T04:00:10.000Z' });
    },
  );

  it('increments the version', async () => {
    const server = await createTestServer();
    const { driver, order } = await createAcceptedOrder(server);

    const arrivedOrder = await driver.transitionOrder(order.id, 'arrive');

    expect(arrivedOrder.version).toBe(order.version + 1);
  });

  it.each([
    { action: 'start', state: 'accepted', createOrder: createAcceptedOrder },
    { action: 'release', state: 'accepted', createOrder: createAcceptedOrder },
    { action: 'reportNoShow', state: 'accepted', createOrder: createAcceptedOrder },
    { action: 'arrive', state: 'arrived', createOrder: createArrivedOrder },
    { action: 'complete', state: 'arrived', createOrder: createArrivedOrder },
    { action: 'cancel', state: 'in_progress', createOrder: createStartedOrder },
    { action: 'complete', state: 'completed', createOrder: createCompletedOrder },
  ] as const)('rejects $action by the driver in $state', async ({ action, createOrder }) => {
    const server = await createTestServer();
    const { driver, order } = await createOrder(server);

    await expect(driver.transitionOrder(order.id, action)).rejects.toMatchObject({
      status: 409,
      code: 'invalid_order_state',
    });
  });

  it('notifies the customer of each step', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const listPushTitles = await recordPushTitles(server, customer);

    await createCompletedOrder(server, { customer });

    expect(await listPushTitles()).toEqual(
      expect.arrayContaining([
        'Your driver is on the way',
        'Your driver has arrived',
        'Your order is under way',
        'Ride completed',
      ]),
    );
  });

  it('names the service in the completion notification', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);
    const driver = await createDriver(server, DELIVERY_DRIVER);
    const listPushTitles = await recordPushTitles(server, customer);

    await createCompletedOrder(server, { customer, driver, ...DELIVERY_BOOKING });

    expect(await listPushTitles()).toContain('Parcel delivered');
  });
});
