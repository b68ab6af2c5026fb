import { STATE_DEPARTMENT_STORE } from '@mobility/domain/test';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createArrivedOrder,
  createClaimedOrder,
  createCompletedOrder,
  createDriver,
  createLateCancellation,
  createOfferedOrder,
  createStartedOrder,
  DELIVERY_BOOKING,
  DELIVERY_DRIVER,
  type OrderOptions,
  type TestServer,
} from '../../../test/index.ts';

const PRIVATE_TEXT_PATTERN = /Fragile|Door code|Болд|99112233/;

async function createDeliveryOptions(server: TestServer): Promise<OrderOptions> {
  const pickup = { ...STATE_DEPARTMENT_STORE, entranceNote: 'Door code 42' };
  return {
    ...DELIVERY_BOOKING,
    request: { ...DELIVERY_BOOKING.request, pickup },
    note: 'Fragile',
    driver: await createDriver(server, DELIVERY_DRIVER),
  };
}

describe('phone numbers', () => {
  it.each([
    { state: 'accepted', createOrder: createAcceptedOrder },
    { state: 'arrived', createOrder: createArrivedOrder },
    { state: 'in_progress', createOrder: createStartedOrder },
  ])('are visible to both parties in $state', async ({ createOrder }) => {
    const server = await createTestServer();

    const { customer, driver, order } = await createOrder(server);

    expect(await driver.getOrder(order.id)).toMatchObject({ customer: { phone: customer.phone } });
    expect(await customer.getOrder(order.id)).toMatchObject({ driver: { phone: driver.phone } });
  });

  it.each([
    { state: 'scheduled', createOrder: createClaimedOrder },
    { state: 'completed', createOrder: createCompletedOrder },
    { state: 'cancelled', createOrder: createLateCancellation },
  ])('are hidden from both parties in $state', async ({ createOrder }) => {
    const server = await createTestServer();

    const { customer, driver, order } = await createOrder(server);

    expect(await driver.getOrder(order.id)).toMatchObject({ customer: { phone: null } });
    expect(await customer.getOrder(order.id)).toMatchObject({ driver: { phone: null } });
  });
});

describe('notes and recipient', () => {
  it('are visible to the driver of an active order', async () => {
    const server = await createTestServer();

    const { order } = await createAcceptedOrder(server, await createDeliveryOptions(server));

    expect(order).toMatchObject({
      note: 'Fragile',
      pickup: { entranceNote: 'Door code 42' },
      details: { recipientName: 'Болд', recipientPhone: '99112233' },
    });
  });

  it('are absent from an offer', async () => {
    const server = await createTestServer();
    const { driver } = await createOfferedOrder(server, await createDeliveryOptions(server));

    const offers = await driver.listOffers();

    expect(offers).toHaveLength(1);
    expect(JSON.stringify(offers)).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  it.each([
    { state: 'scheduled', createOrder: createClaimedOrder },
    { state: 'completed', createOrder: createCompletedOrder },
    { state: 'cancelled', createOrder: createLateCancellation },
  ])('are hidden from the driver in $state', async ({ createOrder }) => {
    const server = await createTestServer();

    const { driver, order } = await createOrder(server, await createDeliveryOptions(server));

    expect(JSON.stringify(await driver.getOrder(order.id))).not.toMatch(PRIVATE_TEXT_PATTERN);
  });

  it('stay visible to the customer after completion', async () => {
    const server = await createTestServer();

    const { customer, order } = await createCompletedOrder(
      server,
      await createDeliveryOptions(server),
    );

    expect(await customer.getOrder(order.id)).toMatchObject({
      note: 'Fragile',
      details: { recipientName: 'Болд' },
    });
  });
});

describe('availableBonus', () => {
  it('is limited to the fare cap', async () => {
    const server = await createTestServer();

    const { order } = await createAcceptedOrder(server, {
      payment: 'bonus',
      rideClass: 'basic',
      driver: await createDriver(server, { classes: ['basic'] }),
    });

    expect(order.availableBonus).toBe(8200);
  });

  it('is 0 for a cash order', async () => {
    const server = await createTestServer();

    const { order } = await createAcceptedOrder(server, { payment: 'cash' });

    expect(order.availableBonus).toBe(0);
  });
});
