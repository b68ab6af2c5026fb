import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createCustomer,
  createDriver,
  createPendingDriver,
  createRentalBooking,
  createStartedOrder,
  RENTAL_DRIVER,
} from '../../test/index.ts';

const FIX = { lat: 47.92, lng: 106.91, heading: 90, recordedAt: '2027-01-08T04:00:00.000Z' };

describe('WebSocket connection', () => {
  it('starts with the server time', async () => {
    const server = await createTestServer();
    const customer = await createCustomer(server);

    const realtime = await customer.connectRealtime();

    expect(await realtime.waitForEvent('heartbeat')).toMatchObject({
      serverTime: '2027-01-08T04:00:00.000Z',
    });
  });

  it('forwards a position report to the customer', async () => {
    const server = await createTestServer();
    const { customer, driver, order } = await createAcceptedOrder(server);
    const customerRealtime = await customer.connectRealtime();
    const driverRealtime = await driver.connectRealtime();

    driverRealtime.sendMessage({ type: 'locations', locations: [FIX] });

    expect(await customerRealtime.waitForEvent('driverPosition')).toMatchObject({
      orderId: order.id,
      position: FIX,
    });
  });

  it('has stored a report when it acknowledges the requestId', async () => {
    const server = await createTestServer();
    const { customer, driver } = await createAcceptedOrder(server);
    const realtime = await driver.connectRealtime();

    realtime.sendMessage({ type: 'locations', requestId: 7, locations: [FIX] });
    await realtime.waitForEvent('ack', (event) => event.requestId === 7);

    expect(await customer.get('/sync')).toMatchObject({ driverPositions: [{ position: FIX }] });
  });

  it('answers the report of a pending driver with an error', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);
    const realtime = await driver.connectRealtime();

    realtime.sendMessage({ type: 'locations', requestId: 7, locations: [FIX] });

    expect(await realtime.waitForEvent('error')).toMatchObject({
      requestId: 7,
      code: 'driver_not_approved',
    });
  });

  it('sends no position after the handover of a self-drive rental', async () => {
    const server = await createTestServer();
    const driver = await createDriver(server, RENTAL_DRIVER);
    const { customer, order } = await createStartedOrder(server, {
      ...createRentalBooking(server),
      driver,
    });
    const realtime = await customer.connectRealtime();

    await driver.reportLocations([FIX]);
    // Events arrive in order, so a position event would precede this order event.
    await driver.transitionOrder(order.id, 'complete');
    await realtime.waitForEvent('order');

    expect(realtime.listEvents('driverPosition')).toEqual([]);
  });
});
