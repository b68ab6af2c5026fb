import type { SyncState } from '@mobility/domain';
import { describe, expect, it } from 'vitest';
import { createTestServer } from '../../../test/create-test-server.ts';
import {
  createAcceptedOrder,
  createClaimedOrder,
  createCompletedOrder,
  createDriver,
  createPendingDriver,
  createRentalBooking,
  createStartedOrder,
  driveDistance,
  RENTAL_DRIVER,
  reviewDriver,
  type UserClient,
} from '../../../test/index.ts';

const EARLIER_FIX = { lat: 47.92, lng: 106.91, recordedAt: '2027-01-08T04:00:03.000Z' };
const LATER_FIX = { lat: 47.93, lng: 106.92, recordedAt: '2027-01-08T04:00:06.000Z' };

async function listPositions(customer: UserClient) {
  const { driverPositions } = await customer.get<SyncState>('/sync');
  return driverPositions.map(({ position }) => position);
}

describe('POST /driver/locations', () => {
  it('keeps the newest fix of a report as the position', async () => {
    const server = await createTestServer();
    const { customer, driver } = await createAcceptedOrder(server);
    server.clock.advanceTime({ seconds: 10 });

    await driver.reportLocations([LATER_FIX, EARLIER_FIX]);

    expect(await listPositions(customer)).toEqual([LATER_FIX]);
  });

  it('does not overwrite the position with an older fix', async () => {
    const server = await createTestServer();
    const { customer, driver } = await createAcceptedOrder(server);
    server.clock.advanceTime({ seconds: 10 });
    await driver.reportLocations([LATER_FIX]);

    await driver.reportLocations([EARLIER_FIX]);

    expect(await listPositions(customer)).toEqual([LATER_FIX]);
  });

  it('does not let a fix from the future block later fixes', async () => {
    const server = await createTestServer();
    const { customer, driver } = await createAcceptedOrder(server);
    await driver.reportLocations([{ ...EARLIER_FIX, recordedAt: '2030-01-01T00:00:00Z' }]);
    server.clock.advanceTime({ seconds: 10 });

    await driver.reportLocations([LATER_FIX]);

    expect(await listPositions(customer)).toEqual([LATER_FIX]);
  });

  it('accepts a repeated report', async () => {
    const server = await createTestServer();
    const { driver } = await createStartedOrder(server);
    server.clock.advanceTime({ seconds: 10 });
    await driver.reportLocations([EARLIER_FIX, LATER_FIX]);

    await expect(driver.reportLocations([EARLIER_FIX, LATER_FIX])).resolves.toBeNull();
  });

  it('rejects a pending driver', async () => {
    const server = await createTestServer();
    const driver = await createPendingDriver(server);

    await expect(driver.reportLocations([EARLIER_FIX])).rejects.toMatchObject({
      code: 'driver_not_approved',
    });
  });

  it('meters the current order of a suspended driver', async () => {
    const server = await createTestServer();
    const { driver, order } = await createStartedOrder(server);
    await reviewDriver(server, driver.id, { status: 'suspended', reason: 'Licence expired' });

    await driveDistance(server, driver, { meters: 2000, minutes: 6 });

    expect(await driver.transitionOrder(order.id, 'complete')).toMatchObject({ distanceKm: 2 });
  });
});

describe('visibility of the position to the customer', () => {
  it.each([
    { state: 'scheduled', createOrder: createClaimedOrder },
    { state: 'completed', createOrder: createCompletedOrder },
  ])('hides it in $state', async ({ createOrder }) => {
    const server = await createTestServer();

    const { customer } = await createOrder(server);

    expect(await listPositions(customer)).toEqual([]);
  });

  it.each([
    { withDriver: true, positionCount: 1 },
    { withDriver: false, positionCount: 0 },
  ])(
    'shows $positionCount positions after a rental handover with withDriver=$withDriver',
    async ({ withDriver, positionCount }) => {
      const server = await createTestServer();
      const driver = await createDriver(server, RENTAL_DRIVER);

      const { customer } = await createStartedOrder(server, {
        ...createRentalBooking(server, { withDriver }),
        driver,
      });

      expect(await listPositions(customer)).toHaveLength(positionCount);
    },
  );
});
